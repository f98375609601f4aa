import { useCallback, useEffect } from 'react';
import { attachBillingAccount } from '../store/billing/attachBillingAccount';
import { selectIsOnline } from '../store/connectionSlice';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { selectProfileId } from '../store/session/sessionSlice';
import { useForegroundListener } from './useForegroundListener';
import { usePlan } from './usePlan';
import { useServices } from './useServices';

/**
 * Delivers the purchases that complete outside the Paywall: an approved pending payment, a renewal
 * whose notification was lost, or a checkout interrupted by a crash or a lost signal.
 */
export function usePurchaseRecovery(): void {
  const dispatch = useAppDispatch();
  const { billing } = useServices();
  const profileId = useAppSelector(selectProfileId);
  const isOnline = useAppSelector(selectIsOnline);
  const plan = usePlan();

  useEffect(() => {
    if (profileId) return dispatch(attachBillingAccount(profileId));
  }, [dispatch, profileId]);

  const recoverPurchases = useCallback(() => {
    // A failure is silent here. Restore on the Paywall repeats the call and shows its error.
    if (profileId && isOnline && plan === 'free') billing.getEntitlement().catch(() => undefined);
  }, [billing, isOnline, plan, profileId]);

  useEffect(recoverPurchases, [recoverPurchases]);
  useForegroundListener(recoverPurchases);
}
