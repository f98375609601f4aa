import type { ProviderName } from '@droplight/core/contract/identity';
import { and, eq, gt, lte } from 'drizzle-orm';
import type { Database } from '../../database/client.ts';
import type { AppleGrant } from './providers.ts';
import { appleNonces, providerIdentities } from './tables.ts';

export async function findIdentityOwner(
  db: Database,
  provider: ProviderName,
  subject: string,
): Promise<string | undefined> {
  const [row] = await db
    .select({ profileId: providerIdentities.profileId })
    .from(providerIdentities)
    .where(and(eq(providerIdentities.provider, provider), eq(providerIdentities.subject, subject)));
  return row?.profileId;
}

export async function upsertIdentity(
  db: Database,
  row: typeof providerIdentities.$inferSelect,
): Promise<void> {
  await db
    .insert(providerIdentities)
    .values(row)
    .onConflictDoUpdate({
      target: [providerIdentities.provider, providerIdentities.subject],
      set: { appleGrant: row.appleGrant },
    });
}

export async function listAppleGrants(db: Database, profileId: string): Promise<AppleGrant[]> {
  const rows = await db
    .select({ appleGrant: providerIdentities.appleGrant })
    .from(providerIdentities)
    .where(eq(providerIdentities.profileId, profileId));
  return rows.flatMap(({ appleGrant }) => appleGrant ?? []);
}

export async function insertNonce(
  db: Database,
  row: typeof appleNonces.$inferInsert,
): Promise<void> {
  await db.insert(appleNonces).values(row);
}

/** Returns false if the nonce is unknown, expired or already used. */
export async function deleteNonce(db: Database, nonceHash: string, now: Date): Promise<boolean> {
  const result = await db
    .delete(appleNonces)
    .where(and(eq(appleNonces.nonceHash, nonceHash), gt(appleNonces.expiresAt, now)));
  return result.rowCount === 1;
}

export async function deleteExpiredNonces(db: Database, now: Date): Promise<void> {
  await db.delete(appleNonces).where(lte(appleNonces.expiresAt, now));
}
