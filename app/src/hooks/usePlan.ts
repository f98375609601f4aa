import { getEffectivePlan, type Plan } from '@droplight/core/rules/allowances';
import { useGetEntitlementQuery } from '../store/api/accountApi';
import { getServerNow } from '../store/deviceSlice';
import { useAppSelector } from '../store/hooks';

/** Returns the plan for display. The server enforces the limits. */
export function usePlan(): Plan {
  const { data: entitlement } = useGetEntitlementQuery();
  return useAppSelector((state) =>
    entitlement ? getEffectivePlan(entitlement, getServerNow(state)) : 'free',
  );
}
