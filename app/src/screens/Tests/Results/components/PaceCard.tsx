import type { SubmittedAttempt } from '@droplight/core/contract/attempts';
import { assessPace, type PaceVerdict } from '@droplight/core/rules/pace';
import { calculateExamPaceSec, calculateLearnerPaceSec } from '@droplight/core/rules/testTiming';
import { formatCount } from '@droplight/core/rules/text';
import type { ReactElement } from 'react';
import { AppText, Card, Column, IconTile, Row } from '../../../../components/atoms';
import { useArea } from '../../../../hooks/useAreas';

const ADVICE_BY_VERDICT: Record<PaceVerdict, string> = {
  timed_out: 'Time ran out. Guess, flag and move on.',
  slow: 'Flag the hard ones and move on.',
  rushed: 'Slow down and read all four options.',
  on_pace: 'You would finish in time.',
};

export function PaceCard({ attempt }: { attempt: SubmittedAttempt }): ReactElement | null {
  const area = useArea(attempt.areaCode);
  const learnerPaceSec = calculateLearnerPaceSec(attempt);
  if (!area || learnerPaceSec === null) return null;

  const examPaceSec = calculateExamPaceSec(area);
  const verdict = assessPace(attempt, { learnerPaceSec, examPaceSec });
  return (
    <Card>
      <Row gap={12}>
        <IconTile icon="clock" tone={verdict === 'on_pace' ? 'success' : 'warning'} size={40} />
        <Column isFlexible gap={2}>
          <AppText variant="strong">{`Pace: ${formatCount(learnerPaceSec, 'second')} a question`}</AppText>
          <AppText variant="caption">{`Test day allows ${examPaceSec} seconds. ${ADVICE_BY_VERDICT[verdict]}`}</AppText>
        </Column>
      </Row>
    </Card>
  );
}
