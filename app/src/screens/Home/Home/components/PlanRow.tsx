import { countFreeCasesLeft } from '@droplight/core/rules/allowances';
import { formatCount } from '@droplight/core/rules/text';
import type { ReactElement } from 'react';
import { MenuRow } from '../../../../components/molecules';
import { usePlan } from '../../../../hooks/usePlan';
import { useStackNavigation } from '../../../../hooks/useStackNavigation';
import { useGetEntitlementQuery } from '../../../../store/api/accountApi';

export function PlanRow(): ReactElement | null {
  const navigation = useStackNavigation();
  const isPro = usePlan() === 'pro';
  const { data: entitlement } = useGetEntitlementQuery();
  if (!entitlement) return null;

  const casesLeft = formatCount(countFreeCasesLeft(entitlement.freeCasesUsed), 'case');
  return (
    <MenuRow
      icon="crown"
      tone={isPro ? 'primary' : 'warning'}
      title={isPro ? 'Pro plan' : 'Free plan'}
      detail={isPro ? 'Unlimited full tests and cases' : `${casesLeft} left. Pro has no limits.`}
      onPress={() => navigation.navigate('Paywall', {})}
    />
  );
}
