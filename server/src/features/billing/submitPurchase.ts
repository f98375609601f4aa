import type { PurchaseRequest } from '@droplight/core/contract/billing';
import type { Entitlement } from '@droplight/core/contract/entitlement';
import type { ServerContext } from '../../context.ts';
import { ApiError } from '../../http/apiError.ts';
import {
  runVerification,
  VerificationError,
  type VerificationRefusals,
} from '../../http/verification.ts';
import { getEntitlement } from '../entitlements/queries.ts';
import { recordSubscription } from './recordSubscription.ts';
import { requireStore, STORE_UNREACHABLE } from './storeAccess.ts';

const REFUSALS: VerificationRefusals = {
  invalid: {
    statusCode: 400,
    code: 'invalid_purchase',
    message: "The store didn't confirm that purchase.",
  },
  unreachable: STORE_UNREACHABLE,
};

/** Idempotent. A pending, expired or refunded purchase is accepted and grants nothing. */
export async function submitPurchase(
  context: ServerContext,
  profileId: string,
  { store, purchaseToken }: PurchaseRequest,
): Promise<Entitlement> {
  const adapter = requireStore(context[store]);
  const checkedAt = context.clock.now();
  const subscription = await runVerification(REFUSALS, async () => {
    const current = await adapter.readPurchase(purchaseToken);
    if (!current) throw new VerificationError('purchaseToken matches no subscription');
    return current;
  });

  const ownerId = await recordSubscription(context, subscription, {
    checkedAt,
    claimantId: profileId,
  });
  if (ownerId !== profileId) {
    throw new ApiError(
      409,
      'purchase_owned',
      'That subscription belongs to another Droplight account. Sign in to that one to use Pro.',
    );
  }
  return getEntitlement(context.db, profileId, context.clock.now());
}
