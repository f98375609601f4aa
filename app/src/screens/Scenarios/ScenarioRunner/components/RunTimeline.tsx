import type { OpenRun } from '@droplight/core/contract/scenarios';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { SectionHeading } from '../../../../components/molecules';
import { ScreenScroll } from '../../../../components/templates';
import { RepairOrderCard } from '../../components/RepairOrderCard';
import type { PendingStep } from '../hooks/usePendingStep';
import { useScrollToStep } from '../hooks/useScrollToStep';
import { FindingCard } from './FindingCard';
import { PendingStepCard } from './PendingStepCard';
import { SuspectList } from './SuspectList';

interface RunTimelineProps {
  run: OpenRun;
  pendingStep: PendingStep | null;
  crossedOffCauses: string[];
}

/** The repair order, each step in order, and the suspects directly below the current step. */
export function RunTimeline({
  run,
  pendingStep,
  crossedOffCauses,
}: RunTimelineProps): ReactElement {
  const stepCount = run.stepsTaken.length;
  const currentStepKey = `${stepCount}:${pendingStep?.test.testId ?? ''}`;
  const { scrollRef, handleStepLayout } = useScrollToStep(currentStepKey);

  const cards = run.stepsTaken.map((step, index) => (
    <FindingCard key={step.testId} index={index} step={step} />
  ));
  if (pendingStep) cards.push(<PendingStepCard index={stepCount} step={pendingStep} />);

  return (
    <ScreenScroll ref={scrollRef}>
      <RepairOrderCard order={run.scenario} />
      {cards.length > 0 && (
        <>
          <SectionHeading title="Evidence" />
          {cards.slice(0, -1)}
          <View key={currentStepKey} onLayout={handleStepLayout}>
            {cards.at(-1)}
          </View>
        </>
      )}
      <SuspectList runId={run.id} causes={run.causeOptions} crossedOffCauses={crossedOffCauses} />
    </ScreenScroll>
  );
}
