import type { ServerContext } from '../../context.ts';
import { runVerification, type VerificationRefusals } from '../../http/verification.ts';
import { recordSubscription } from './recordSubscription.ts';
import { STORE_UNREACHABLE } from './storeAccess.ts';
import type { StoreSubscription } from './stores.ts';

const REFUSALS: VerificationRefusals = {
  invalid: {
    statusCode: 401,
    code: 'invalid_notification',
    message: 'That notification could not be verified.',
  },
  unreachable: STORE_UNREACHABLE,
};

/** Resolves only after the state is stored: a store resends whatever is not answered with a 200. */
export async function applyNotification(
  context: ServerContext,
  readNotification: () => Promise<StoreSubscription | null>,
): Promise<void> {
  const checkedAt = context.clock.now();
  const subscription = await runVerification(REFUSALS, readNotification);
  if (subscription) await recordSubscription(context, subscription, { checkedAt });
}
