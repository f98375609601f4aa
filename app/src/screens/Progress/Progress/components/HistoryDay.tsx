import type { HistoryEntry } from '@droplight/core/contract/progress';
import { calculateScore } from '@droplight/core/rules/marking';
import { addDays } from '@droplight/core/rules/time';
import { Fragment, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import {
  AppText,
  Card,
  Column,
  Divider,
  Icon,
  IconTile,
  Tag,
  Touchable,
} from '../../../../components/atoms';
import { formatAttemptTitle } from '../../../../formatting/attempts';
import { formatCalendarDate } from '../../../../formatting/dates';
import { useStackNavigation } from '../../../../hooks/useStackNavigation';

interface HistoryDayProps {
  date: string;
  today: string;
  attempts: HistoryEntry[];
}

function formatDayHeading(date: string, today: string): string {
  if (date === today) return 'Today';
  return date === addDays(today, -1) ? 'Yesterday' : formatCalendarDate(date);
}

function HistoryRow({ attempt }: { attempt: HistoryEntry }): ReactElement {
  const { id, areaCode, scorePct, correctCount, questionCount } = attempt;
  const navigation = useStackNavigation();
  const { isPassed } = calculateScore(correctCount, questionCount);
  return (
    <Touchable
      accessibilityHint="Opens the results"
      onPress={() => navigation.navigate('Results', { attemptId: id })}
      style={styles.row}
    >
      <IconTile icon={areaCode} tone={areaCode} />
      <Column isFlexible gap={2}>
        <AppText variant="strong">{formatAttemptTitle(attempt)}</AppText>
        <AppText variant="caption">{`${correctCount} of ${questionCount} · ${isPassed ? 'Pass' : 'Fail'}`}</AppText>
      </Column>
      <Tag label={`${scorePct}%`} tone={isPassed ? 'success' : 'danger'} />
      <Icon name="chevronRight" size={16} color="muted" />
    </Touchable>
  );
}

export function HistoryDay({ date, today, attempts }: HistoryDayProps): ReactElement {
  return (
    <Column gap={6}>
      <AppText role="heading" variant="label">
        {formatDayHeading(date, today)}
      </AppText>
      <Card padding={0} gap={0}>
        {attempts.map((attempt, index) => (
          <Fragment key={attempt.id}>
            {index > 0 && <Divider />}
            <HistoryRow attempt={attempt} />
          </Fragment>
        ))}
      </Card>
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 10, padding: 12 },
});
