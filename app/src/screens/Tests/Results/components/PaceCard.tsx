import type { SubmittedAttempt } from '@droplight/core/contract/attempts';
import { calculateExamPaceSec, calculateLearnerPaceSec } from '@droplight/core/rules/testTiming';
import { formatCount } from '@droplight/core/rules/text';
import type { ReactElement } from 'react';
import { AppText, Card, Column, IconTile, Row } from '../../../../components/atoms';
import { useArea } from '../../../../hooks/useAreas';

export function PaceCard({ attempt }: { attempt: SubmittedAttempt }): ReactElement | null {
  const area = useArea(attempt.areaCode);
  const learnerPaceSec = calculateLearnerPaceSec(attempt);
  if (!area || learnerPaceSec === null) return null;

  const examPaceSec = calculateExamPaceSec(area);
  const isOnPace = learnerPaceSec <= examPaceSec;
  return (
    <Card>
      <Row gap={12}>
        <IconTile icon="clock" tone={isOnPace ? 'success' : 'warning'} size={40} />
        <Column isFlexible gap={2}>
          <AppText variant="strong">{`Pace: ${formatCount(learnerPaceSec, 'second')} a question`}</AppText>
          <AppText variant="caption">{`Test day allows ${examPaceSec}. ${isOnPace ? 'You would finish in time.' : 'Flag the hard ones and move on.'}`}</AppText>
        </Column>
      </Row>
    </Card>
  );
}
