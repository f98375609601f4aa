import { AppText, Card, Column, Row, ScoreRing } from '@droplight/app/src/components/atoms';
import { LabeledBar } from '@droplight/app/src/components/molecules';
import { RUBRIC_PARTS } from '@droplight/app/src/screens/Scenarios/rubricParts';
import { LedgerRow } from '@droplight/app/src/screens/Scenarios/ScenarioFeedback/components/LedgerRow';
import type { GradeResult } from '@droplight/core/contract/grading';
import { PASS_THRESHOLD_PCT } from '@droplight/core/rules/marking';
import type { ReactElement } from 'react';

export function GradeBreakdown({ result }: { result: GradeResult }): ReactElement {
  const { grade, rubric, feedback, ledger } = result;
  return (
    <Column gap={12}>
      <Card>
        <Row gap={20}>
          <ScoreRing
            percent={grade}
            value={String(grade)}
            caption="of 100"
            color={grade >= PASS_THRESHOLD_PCT ? 'accent' : 'danger'}
            accessibleLabel={`Grade ${grade} of 100`}
          />
          <Column isFlexible gap={8}>
            {RUBRIC_PARTS.map(({ part, label }) => (
              <LabeledBar
                key={part}
                label={label}
                percent={rubric[part]}
                valueText={String(rubric[part])}
              />
            ))}
          </Column>
        </Row>
      </Card>
      <Card>
        <AppText variant="label" color="ai">
          AI feedback
        </AppText>
        <AppText>{feedback}</AppText>
      </Card>
      <Card>
        <AppText variant="label">Where each point came from</AppText>
        {ledger.map((line, index) => (
          <LedgerRow key={index} line={line} />
        ))}
      </Card>
    </Column>
  );
}
