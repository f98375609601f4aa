import type { StoreName } from '@droplight/core/rules/subscriptions';
import { and, desc, eq, gt, inArray, not, type SQL } from 'drizzle-orm';
import type { Database } from '../../database/client.ts';
import { profiles } from '../profiles/tables.ts';
import { subscriptions } from './tables.ts';

type SubscriptionRow = typeof subscriptions.$inferSelect;

function matchSubscription(store: StoreName, id: string): SQL | undefined {
  return and(eq(subscriptions.store, store), eq(subscriptions.id, id));
}

export async function findSubscription(
  db: Database,
  store: StoreName,
  id: string,
): Promise<SubscriptionRow | undefined> {
  const [row] = await db.select().from(subscriptions).where(matchSubscription(store, id));
  return row;
}

/** Of the learner's subscriptions in force at `now`, returns the one that lasts longest. */
export async function findActiveSubscription(
  db: Database,
  profileId: string,
  now: Date,
): Promise<SubscriptionRow | undefined> {
  const [row] = await db
    .select()
    .from(subscriptions)
    .where(
      and(
        eq(subscriptions.profileId, profileId),
        gt(subscriptions.expiresAt, now),
        not(subscriptions.isReplaced),
      ),
    )
    .orderBy(desc(subscriptions.expiresAt))
    .limit(1);
  return row;
}

export async function upsertSubscription(
  db: Database,
  row: Omit<SubscriptionRow, 'isReplaced'>,
): Promise<void> {
  await db
    .insert(subscriptions)
    .values(row)
    .onConflictDoUpdate({ target: [subscriptions.store, subscriptions.id], set: row });
}

export async function markSubscriptionReplaced(
  db: Database,
  { store, id }: SubscriptionRow,
): Promise<void> {
  await db.update(subscriptions).set({ isReplaced: true }).where(matchSubscription(store, id));
}

/** Returns those of `profileIds` that exist. Locking in id order prevents deadlocks. */
export async function lockExistingProfiles(tx: Database, profileIds: string[]): Promise<string[]> {
  const rows = await tx
    .select({ id: profiles.id })
    .from(profiles)
    .where(inArray(profiles.id, profileIds))
    .orderBy(profiles.id)
    .for('no key update');
  return rows.map(({ id }) => id);
}
