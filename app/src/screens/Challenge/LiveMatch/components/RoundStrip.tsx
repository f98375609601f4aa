import type { MatchRound } from '@droplight/core/contract/matches';
import { PHASE_DURATIONS_MS } from '@droplight/core/rules/matchState';
import { OPTION_LETTERS } from '@droplight/core/rules/questionFormat';
import { SECOND_MS } from '@droplight/core/rules/time';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText, Column, Icon, ProgressBar, Row } from '../../../../components/atoms';
import { TimerBadge } from '../../../../components/molecules';
import { useRemainingMs } from '../../../../hooks/useRemainingMs';
import { RADII, useAppTheme } from '../../../../theme';

const URGENT_REMAINING_MS = 5 * SECOND_MS;

function RoundTimer({ deadlineAt }: { deadlineAt: string }): ReactElement {
  const remainingMs = Math.min(useRemainingMs(deadlineAt), PHASE_DURATIONS_MS.question);
  const isUrgent = remainingMs <= URGENT_REMAINING_MS;
  return (
    <Row gap={10} style={styles.strip}>
      <TimerBadge remainingMs={remainingMs} isUrgent={isUrgent} />
      <Column isFlexible>
        <ProgressBar
          percent={(100 * remainingMs) / PHASE_DURATIONS_MS.question}
          color={isUrgent ? 'danger' : 'heading'}
          height={6}
        />
      </Column>
    </Row>
  );
}

/** The time left in an open round, or the verdict of a closed one. */
export function RoundStrip({
  round: { chosenIndex, correctIndex },
  deadlineAt,
}: {
  round: MatchRound;
  deadlineAt: string;
}): ReactElement {
  const { tones } = useAppTheme();
  if (correctIndex === null) return <RoundTimer deadlineAt={deadlineAt} />;

  const isCorrect = chosenIndex === correctIndex;
  const tone = isCorrect ? 'success' : 'danger';
  const missText = chosenIndex === null ? "Time's up." : 'Not this time.';
  return (
    <Row
      role="alert"
      gap={8}
      style={[styles.strip, styles.verdict, { backgroundColor: tones[tone].tint }]}
    >
      <Icon name={isCorrect ? 'check' : 'close'} size={16} color={tone} />
      <AppText variant="captionStrong" color={tone} isFlexible>
        {`${isCorrect ? 'Right!' : missText} The answer is ${OPTION_LETTERS[correctIndex]}.`}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  strip: { minHeight: 32 },
  verdict: { paddingHorizontal: 10, borderRadius: RADII.inset },
});
