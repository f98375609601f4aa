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

/** Grants pro until `expiresAt`. A null `expiresAt` returns the learner to the free plan. */
export async function updateProExpiry(
  db: Database,
  profileId: string,
  expiresAt: Date | null,
): Promise<void> {
  await db
    .update(entitlements)
    .set({ plan: expiresAt ? 'pro' : 'free', expiresAt })
    .where(eq(entitlements.profileId, profileId));
}
