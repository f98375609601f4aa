import type { Entitlement } from '@droplight/core/contract/entitlement';
import { getEffectivePlan } from '@droplight/core/rules/allowances';
import { eq } from 'drizzle-orm';
import { getFirstRow, type Database } from '../../database/client.ts';
import { entitlements } from './tables.ts';

export async function getEntitlement(
  db: Database,
  profileId: string,
  now: Date,
): Promise<Entitlement> {
  const row = getFirstRow(
    await db.select().from(entitlements).where(eq(entitlements.profileId, profileId)),
  );
  return {
    plan: getEffectivePlan(row, now),
    freeCasesUsed: row.freeCasesUsed,
    expiresAt: row.expiresAt?.toISOString() ?? null,
  };
}
