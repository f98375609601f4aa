import { countFreeCasesLeft, countFreeTestsLeft } from '@droplight/core/rules/allowances';
import type { AreaCode } from '@droplight/core/rules/areas';
import { sumBy } from '@droplight/core/rules/collections';
import { formatCount } from '@droplight/core/rules/text';
import type { ReactElement } from 'react';
import { MenuRow } from '../../../../components/molecules';
import { usePlan } from '../../../../hooks/usePlan';
import { useStackNavigation } from '../../../../hooks/useStackNavigation';
import { useGetEntitlementQuery } from '../../../../store/api/accountApi';
import { useGetTestSummaryQuery } from '../../../../store/api/testsApi';

export function PlanRow({ targetAreas }: { targetAreas: AreaCode[] }): ReactElement | null {
  const navigation = useStackNavigation();
  const isPro = usePlan() === 'pro';
  const { data: entitlement } = useGetEntitlementQuery();
  const { data: summary } = useGetTestSummaryQuery();
  if (!entitlement || !summary) return null;

  const freeTestCount = sumBy(
    summary.areas.filter(({ areaCode }) => targetAreas.includes(areaCode)),
    ({ freeTestsUsed }) => countFreeTestsLeft(freeTestsUsed),
  );
  const testsLeft = `${formatCount(freeTestCount, 'full test')} left in ${targetAreas.length === 1 ? targetAreas[0] : 'your areas'}`;
  const casesLeft = formatCount(countFreeCasesLeft(entitlement.freeCasesUsed), 'case');
  return (
    <MenuRow
      icon="crown"
      tone={isPro ? 'primary' : 'warning'}
      title={isPro ? 'Pro plan' : 'Free plan'}
      detail={
        isPro
          ? 'Unlimited full tests and cases'
          : `${testsLeft}, and ${casesLeft}. Pro has no limits.`
      }
      onPress={() => navigation.navigate('Paywall', {})}
    />
  );
}
