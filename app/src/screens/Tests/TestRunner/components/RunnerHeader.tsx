import { LOW_TIME_WARNING_MS } from '@droplight/core/rules/testTiming';
import { MINUTE_MS } from '@droplight/core/rules/time';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  AppText,
  Icon,
  IconButton,
  ProgressBar,
  Row,
  Touchable,
} from '../../../../components/atoms';
import { TimerBadge, TitleBar } from '../../../../components/molecules';
import { useNotice } from '../../../../components/organisms';
import { formatAttemptTitle } from '../../../../formatting/attempts';
import { useRemainingMs } from '../../../../hooks/useRemainingMs';
import type { LocalAttempt } from '../../../../store/attempts/attemptsSlice';
import { GUTTER } from '../../../../theme';
import { countAnswers } from '../countAnswers';

interface RunnerHeaderProps {
  attempt: LocalAttempt;
  isFlagged: boolean;
  onToggleFlag: () => void;
  onOpenGrid: () => void;
  onLeave: () => void;
}

function TestClock({ deadlineAt }: { deadlineAt: string }): ReactElement {
  const showNotice = useNotice();
  const remainingMs = useRemainingMs(deadlineAt);
  const isUrgent = remainingMs <= LOW_TIME_WARNING_MS;

  useEffect(() => {
    const message = `Under ${LOW_TIME_WARNING_MS / MINUTE_MS} minutes left. Fill in any blanks.`;
    if (isUrgent) showNotice({ kind: 'info', message });
  }, [isUrgent, showNotice]);

  return <TimerBadge remainingMs={remainingMs} isUrgent={isUrgent} />;
}

export function RunnerHeader({
  attempt,
  isFlagged,
  onToggleFlag,
  onOpenGrid,
  onLeave,
}: RunnerHeaderProps): ReactElement {
  const { answeredCount } = countAnswers(attempt.answers);
  const questionCount = attempt.questions.length;
  return (
    <TitleBar
      title={formatAttemptTitle(attempt)}
      closeLabel="Leave test"
      onBack={onLeave}
      action={
        <IconButton
          icon="flag"
          label={isFlagged ? 'Remove flag' : 'Flag question'}
          color={isFlagged ? 'warning' : 'heading'}
          isFilled={isFlagged}
          onPress={onToggleFlag}
        />
      }
    >
      <View style={styles.progress}>
        <Row gap={8} justify="space-between" isWrapping>
          <Touchable
            accessibilityHint="Shows all questions"
            onPress={onOpenGrid}
            style={styles.position}
          >
            <Icon name="grid" size={18} color="link" />
            <AppText
              variant="strong"
              isTabular
            >{`Question ${attempt.currentIndex + 1} of ${questionCount}`}</AppText>
            <Icon name="chevronDown" size={14} color="muted" />
          </Touchable>
          {attempt.deadlineAt ? (
            <TestClock deadlineAt={attempt.deadlineAt} />
          ) : (
            <AppText variant="caption">{`${answeredCount} answered`}</AppText>
          )}
        </Row>
        <ProgressBar percent={(100 * answeredCount) / questionCount} height={6} />
      </View>
    </TitleBar>
  );
}

const styles = StyleSheet.create({
  progress: { marginTop: -6, paddingHorizontal: GUTTER, paddingBottom: 12 },
  position: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
