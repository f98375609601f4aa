import type { Scenario } from '@droplight/core/contract/scenarios';
import { countFreeCasesLeft } from '@droplight/core/rules/allowances';
import type { ReactElement } from 'react';
import { Button } from '../../../../components/atoms';
import { InlineError, MessageStrip } from '../../../../components/molecules';
import { useAsyncAction } from '../../../../hooks/useAsyncAction';
import { useStackNavigation } from '../../../../hooks/useStackNavigation';
import { useGetEntitlementQuery } from '../../../../store/api/accountApi';
import { useStartRunMutation } from '../../../../store/api/scenariosApi';
import { generateId } from '../../../../store/deviceSlice';
import { useAppDispatch } from '../../../../store/hooks';
import { useScenarioNavigation } from '../../../shared/scenarios/useScenarioNavigation';

function AccessNotice({ scenario }: { scenario: Scenario }): ReactElement | null {
  const { data: entitlement } = useGetEntitlementQuery();
  const freeCasesLeft = countFreeCasesLeft(entitlement?.freeCasesUsed ?? 0);
  switch (scenario.access) {
    case 'pro':
      return null;
    case 'daily':
      return (
        <MessageStrip tone="success" icon="calendar" message="Today's Daily Diagnosis is free." />
      );
    case 'free_case': {
      const cost =
        freeCasesLeft > 1 ? `1 of your ${freeCasesLeft} free cases` : 'your last free case';
      return <MessageStrip tone="warning" message={`Starting uses ${cost}.`} />;
    }
    case 'locked': {
      const allowance = scenario.isDaily ? "today's Daily Diagnosis" : 'your free cases';
      return <MessageStrip tone="warning" icon="lock" message={`You've used ${allowance}.`} />;
    }
  }
}

export function StartControls({ scenario }: { scenario: Scenario }): ReactElement {
  const { id: scenarioId, access, openRunId } = scenario;
  const dispatch = useAppDispatch();
  const navigation = useStackNavigation();
  const { openPaywall } = useScenarioNavigation();
  const [startRun] = useStartRunMutation();

  function openRunner(runId: string): void {
    // The learner can leave while the request is pending.
    if (navigation.isFocused()) navigation.replace('ScenarioRunner', { runId });
  }

  const start = useAsyncAction(async () => {
    const request = { id: dispatch(generateId()), scenarioId, expectedAccess: access };
    openRunner((await startRun(request).unwrap()).id);
  });

  if (openRunId) return <Button label="Resume the case" onPress={() => openRunner(openRunId)} />;
  return (
    <>
      <AccessNotice scenario={scenario} />
      {start.error && access !== 'locked' && <InlineError message={start.error.message} />}
      {access === 'locked' ? (
        <Button label="Unlock with Pro" icon="crown" onPress={openPaywall} />
      ) : (
        <Button
          label={start.canRetry ? 'Retry' : 'Start the case'}
          icon="wrench"
          isLoading={start.isPending}
          onPress={() => start.run()}
        />
      )}
    </>
  );
}
