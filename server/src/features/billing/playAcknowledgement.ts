import { enqueueJob } from '../../background/jobs.ts';
import type { ServerContext } from '../../context.ts';
import type { Database } from '../../database/client.ts';

export const PLAY_ACKNOWLEDGEMENT_JOB = 'acknowledgePlayPurchase';

export type AcknowledgementPayload = { purchaseToken: string };

// Google Play refunds a purchase left unacknowledged for 3 days. 25 attempts span about 4.
const MAX_ATTEMPTS = 25;

export async function queuePlayAcknowledgement(
  tx: Database,
  payload: AcknowledgementPayload,
): Promise<void> {
  await enqueueJob(tx, { name: PLAY_ACKNOWLEDGEMENT_JOB, payload, maxAttempts: MAX_ATTEMPTS });
}

export async function acknowledgePlayPurchase(
  { playStore }: ServerContext,
  { purchaseToken }: AcknowledgementPayload,
): Promise<void> {
  if (!playStore) throw new Error('Cannot acknowledge a purchase: playStore is not configured');
  // The phone or another job may have acknowledged it since this job was queued.
  const subscription = await playStore.readPurchase(purchaseToken);
  if (subscription?.needsAcknowledgement) await playStore.acknowledgePurchase(subscription);
}
