import { formatCount } from '@droplight/core/rules/text';
import type { ReactElement } from 'react';
import { MenuRow } from '../../../../components/molecules';
import { useScenarioNavigation } from '../../../shared/scenarios/useScenarioNavigation';

export function AllowanceRow({ freeCasesLeft }: { freeCasesLeft: number }): ReactElement {
  const { openPaywall } = useScenarioNavigation();
  const isSpent = freeCasesLeft === 0;
  return (
    <MenuRow
      icon={isSpent ? 'lock' : 'wrench'}
      tone="warning"
      title={isSpent ? 'No free cases left' : `${formatCount(freeCasesLeft, 'free case')} left`}
      detail={`${isSpent ? 'The daily case stays free.' : 'Pick any.'} Pro has no limit.`}
      onPress={openPaywall}
    />
  );
}
