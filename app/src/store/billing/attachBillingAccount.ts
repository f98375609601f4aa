import type { PurchaseRequest } from '@droplight/core/contract/billing';
import type { Entitlement } from '@droplight/core/contract/entitlement';
import { isRetryable, toRequestError } from '../../services/requestError';
import { ServiceError } from '../../services/serviceError';
import { accountApi } from '../api/accountApi';
import { billingApi } from '../api/billingApi';
import type { AppThunk } from '../types';

export const PURCHASE_UNCONFIRMED = 'purchase_unconfirmed';

function submitPurchase(request: PurchaseRequest): AppThunk<Promise<Entitlement>> {
  return async (dispatch) => {
    try {
      const entitlement = await dispatch(
        billingApi.endpoints.submitPurchase.initiate(request, { track: false }),
      ).unwrap();
      dispatch(accountApi.util.updateQueryData('getEntitlement', undefined, () => entitlement));
      return entitlement;
    } catch (cause) {
      if (!isRetryable(toRequestError(cause))) throw cause;
      // The store has already charged the learner, so a plain network error would mislead.
      const message = "Your purchase is safe, but we couldn't confirm it yet.";
      throw new ServiceError(PURCHASE_UNCONFIRMED, message, { cause });
    }
  };
}

/** Connects the store to the learner's account. Returns a function that disconnects it. */
export function attachBillingAccount(profileId: string): AppThunk<() => void> {
  return (dispatch, _getState, { services }) =>
    services.billing.attachAccount({
      profileId,
      submitPurchase: (request) => dispatch(submitPurchase(request)),
      fetchEntitlement: () =>
        dispatch(
          accountApi.endpoints.getEntitlement.initiate(undefined, {
            subscribe: false,
            forceRefetch: true,
          }),
        ).unwrap(),
    });
}
