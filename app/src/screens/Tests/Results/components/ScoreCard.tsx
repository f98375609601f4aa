import type { SubmittedAttempt } from '@droplight/core/contract/attempts';
import { countWhere } from '@droplight/core/rules/collections';
import { PASS_THRESHOLD_PCT, scoreAnswers } from '@droplight/core/rules/marking';
import { formatCount } from '@droplight/core/rules/text';
import type { ReactElement } from 'react';
import {
  AppText,
  Button,
  Card,
  Column,
  Divider,
  Row,
  ScoreRing,
  Tag,
} from '../../../../components/atoms';
import { formatAttemptTitle } from '../../../../formatting/attempts';

interface ScoreCardProps {
  attempt: SubmittedAttempt;
  onReviewMisses: () => void;
}

export function ScoreCard({ attempt, onReviewMisses }: ScoreCardProps): ReactElement {
  const { scorePct, correctCount, totalCount, isPassed, shortfallCount } = scoreAnswers(
    attempt.answers,
  );
  const blankCount = countWhere(attempt.answers, ({ chosenIndex }) => chosenIndex === null);
  const missedCount = totalCount - correctCount;
  return (
    <Card>
      <Row gap={16}>
        <ScoreRing
          percent={scorePct}
          value={`${scorePct}%`}
          caption={`${correctCount} of ${totalCount}`}
          accessibleLabel={`Score ${scorePct}%, ${correctCount} of ${totalCount} correct`}
          color={isPassed ? 'accent' : 'danger'}
        />
        <Column isFlexible gap={6} align="flex-start">
          {isPassed ? (
            <Tag label="Pass" tone="success" icon="check" />
          ) : (
            <Tag label="Fail" tone="danger" icon="close" />
          )}
          <AppText role="heading" variant="title">
            {formatAttemptTitle(attempt)}
          </AppText>
          <AppText>
            {isPassed
              ? `You cleared the ${PASS_THRESHOLD_PCT}% target.`
              : `${shortfallCount} more right would have passed.`}
          </AppText>
          {attempt.target?.type === 'missed' && correctCount > 0 && (
            <AppText variant="captionStrong" color="success">
              {`${formatCount(correctCount, 'miss', 'misses')} fixed`}
            </AppText>
          )}
          {blankCount > 0 && (
            <AppText
              variant="captionStrong"
              color="danger"
            >{`${formatCount(blankCount, 'blank')} counted as wrong`}</AppText>
          )}
        </Column>
      </Row>
      {missedCount > 0 ? (
        <Button
          label={`See why I missed ${missedCount}`}
          variant="neutral"
          trailingIcon="chevronDown"
          onPress={onReviewMisses}
        />
      ) : (
        <Divider />
      )}
      <AppText variant="caption">{`${PASS_THRESHOLD_PCT}% is this app's target, the line on each bar. ASE sets its own passing mark for each test.`}</AppText>
    </Card>
  );
}
