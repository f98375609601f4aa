import type { ServerContext } from '../../context.ts';
import { acquireKeyLock } from '../../database/acquireKeyLock.ts';
import { runInTransaction, type Database } from '../../database/client.ts';
import { updateProExpiry } from '../entitlements/queries.ts';
import { queuePlayAcknowledgement } from './playAcknowledgement.ts';
import {
  findActiveSubscription,
  findSubscription,
  lockExistingProfiles,
  markSubscriptionReplaced,
  upsertSubscription,
} from './queries.ts';
import type { StoreSubscription } from './stores.ts';

interface RecordOptions {
  /** When the read from the store began. The result of an earlier read is discarded. */
  checkedAt: Date;
  /** The learner who submitted the purchase. Omitted for a notification. */
  claimantId?: string;
}

async function refreshEntitlement(tx: Database, profileId: string, now: Date): Promise<void> {
  const active = await findActiveSubscription(tx, profileId, now);
  await updateProExpiry(tx, profileId, active?.expiresAt ?? null);
}

/**
 * Stores a subscription's state, updates the entitlements that it affects and returns its owner:
 * the first existing profile among its buyer, its current owner, the owner of the subscription
 * that it replaces, and the claimant. If none exists, nothing is stored.
 */
export function recordSubscription(
  { pool, clock }: ServerContext,
  { buyerId, replacedId, needsAcknowledgement, ...state }: StoreSubscription,
  { checkedAt, claimantId }: RecordOptions,
): Promise<string | null> {
  return runInTransaction(pool, async (tx) => {
    await acquireKeyLock(tx, { key: `subscription:${state.store}:${state.id}` });
    const stored = await findSubscription(tx, state.store, state.id);
    if (stored && stored.checkedAt > checkedAt) return stored.profileId;

    const replaced = replacedId ? await findSubscription(tx, state.store, replacedId) : undefined;
    const candidateIds = [buyerId, stored?.profileId, replaced?.profileId, claimantId].filter(
      (profileId) => typeof profileId === 'string',
    );
    const existingIds = await lockExistingProfiles(tx, candidateIds);
    const ownerId = candidateIds.find((profileId) => existingIds.includes(profileId));
    if (!ownerId) return null;

    await upsertSubscription(tx, { ...state, profileId: ownerId, checkedAt });
    // A plan change whose payment is pending leaves the old subscription in force.
    if (replaced && state.expiresAt) await markSubscriptionReplaced(tx, replaced);
    if (needsAcknowledgement) await queuePlayAcknowledgement(tx, { purchaseToken: state.id });
    for (const profileId of existingIds) await refreshEntitlement(tx, profileId, clock.now());
    return ownerId;
  });
}
