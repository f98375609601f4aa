import type { ReactElement } from 'react';
import { usePlan } from '../../../hooks/usePlan';
import type { ScreenProps } from '../../../navigation/routes';
import { useGetEntitlementQuery } from '../../../store/api/accountApi';
import { ProOffer } from './components/ProOffer';
import { ProSummary } from './components/ProSummary';

export function PaywallScreen({ navigation, route }: ScreenProps<'Paywall'>): ReactElement {
  // The cached plan misses a refund, or a purchase made on another phone.
  useGetEntitlementQuery(undefined, { refetchOnMountOrArgChange: true });
  const plan = usePlan();

  return plan === 'pro' ? (
    <ProSummary onClose={navigation.goBack} />
  ) : (
    <ProOffer reason={route.params.reason} onClose={navigation.goBack} />
  );
}
