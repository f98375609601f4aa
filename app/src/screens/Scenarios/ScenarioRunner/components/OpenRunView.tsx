import type { OpenRun } from '@droplight/core/contract/scenarios';
import { useState, type ReactElement } from 'react';
import { Button, IconButton, Row } from '../../../../components/atoms';
import { TitleBar } from '../../../../components/molecules';
import { ScreenLayout } from '../../../../components/templates';
import { useAppSelector } from '../../../../store/hooks';
import { selectScenarioDraft } from '../../../../store/scenarios/scenarioDraftsSlice';
import { ScoringSheet } from '../../components/ScoringSheet';
import { usePendingStep } from '../hooks/usePendingStep';
import { listRemainingTests } from '../listRemainingTests';
import { CauseSheet } from './CauseSheet';
import { PendingStepControls } from './PendingStepControls';
import { RunStatusBar } from './RunStatusBar';
import { RunTimeline } from './RunTimeline';
import { TestSheet } from './TestSheet';

export function OpenRunView({ run, onBack }: { run: OpenRun; onBack: () => void }): ReactElement {
  const { crossedOffCauses } = useAppSelector((state) => selectScenarioDraft(state, run.id));
  const pendingStep = usePendingStep(run);
  const [openSheet, setOpenSheet] = useState<'tests' | 'cause' | 'scoring' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  const header = (
    <TitleBar
      title={run.scenario.title}
      onBack={onBack}
      action={
        <IconButton
          icon="info"
          label="How this is scored"
          onPress={() => setOpenSheet('scoring')}
        />
      }
    >
      <RunStatusBar run={run} crossedOffCount={crossedOffCauses.length} />
    </TitleBar>
  );

  const footer = pendingStep ? (
    <PendingStepControls runId={run.id} step={pendingStep} />
  ) : (
    <Row gap={8} align="stretch">
      <Button
        label="Name the cause"
        variant="outline"
        isFlexible
        onPress={() => setOpenSheet('cause')}
      />
      {listRemainingTests(run).length > 0 && (
        <Button
          label="Pick a test"
          icon="wrench"
          isFlexible
          onPress={() => setOpenSheet('tests')}
        />
      )}
    </Row>
  );

  return (
    <ScreenLayout header={header} footer={footer}>
      <RunTimeline run={run} pendingStep={pendingStep} crossedOffCauses={crossedOffCauses} />
      {openSheet === 'tests' && <TestSheet run={run} onClose={closeSheet} />}
      {openSheet === 'cause' && (
        <CauseSheet run={run} crossedOffCauses={crossedOffCauses} onClose={closeSheet} />
      )}
      {openSheet === 'scoring' && <ScoringSheet onClose={closeSheet} />}
    </ScreenLayout>
  );
}
