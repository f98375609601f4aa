import type { GradedRun } from '@droplight/core/contract/scenarios';
import { PASS_THRESHOLD_PCT } from '@droplight/core/rules/marking';
import type { ReactElement } from 'react';
import { AppText, Card, Column, Divider, Row, ScoreRing } from '../../../../components/atoms';
import { InsetPanel } from '../../../../components/molecules';
import { DifficultyMeter } from '../../components/DifficultyMeter';
import { RUBRIC_PARTS } from '../../rubricParts';
import { describeVerdict } from '../describeVerdict';
import { LedgerRow } from './LedgerRow';
import { RubricRow } from './RubricRow';

export function GradeCard({ run }: { run: GradedRun }): ReactElement {
  const { grade, scenario } = run;
  const capLine = run.ledger.find(({ part }) => part === 'cap');
  return (
    <Card>
      <Row gap={16}>
        <ScoreRing
          size={96}
          percent={grade}
          value={String(grade)}
          caption="of 100"
          accessibleLabel={`Grade ${grade} of 100`}
          color={grade >= PASS_THRESHOLD_PCT ? 'accent' : 'danger'}
        />
        <Column isFlexible gap={4}>
          <AppText role="heading" variant="title" maxFontSizeMultiplier={1.4}>
            {describeVerdict(run)}
          </AppText>
          <AppText>{scenario.title}</AppText>
          <DifficultyMeter difficulty={scenario.difficulty} />
        </Column>
      </Row>
      <Divider />
      <Column gap={6}>
        {RUBRIC_PARTS.map((info) => (
          <RubricRow key={info.part} run={run} info={info} />
        ))}
      </Column>
      {capLine && (
        <InsetPanel title="Grade cap" titleColor="danger">
          <LedgerRow line={capLine} />
        </InsetPanel>
      )}
      <AppText variant="caption">Tap a part to trace every point.</AppText>
    </Card>
  );
}
