import { formatCount } from '@droplight/core/rules/text';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import {
  AppText,
  Card,
  Column,
  Divider,
  Icon,
  Row,
  Touchable,
  type IconName,
} from '../../../../components/atoms';
import { formatCalendarDate } from '../../../../formatting/dates';
import { useStreak } from '../../../../hooks/useStreak';
import { MIN_TOUCH_TARGET } from '../../../../theme';
import { StreakSummary } from '../../../shared/StreakSummary';
import { getMonthStart } from '../calendarMonths';
import { MonthGrid } from './MonthGrid';

interface MonthButtonProps {
  icon: IconName;
  label: string;
  isDisabled: boolean;
  onPress: () => void;
}

function MonthButton({ icon, label, isDisabled, onPress }: MonthButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={styles.monthButton}
    >
      <Icon name={icon} size={18} color={isDisabled ? 'hairline' : 'heading'} />
    </Touchable>
  );
}

export function StreakCard(): ReactElement | null {
  const streak = useStreak();
  const [monthOffset, setMonthOffset] = useState(0);
  if (!streak) return null;
  const monthStart = getMonthStart(streak.today, monthOffset);
  const hasEarlierActivity = [...streak.activeDates].some((date) => date < monthStart);

  return (
    <Card>
      <StreakSummary streak={streak} />
      <Column>
        <Divider />
        <Row>
          <MonthButton
            icon="chevronLeft"
            label="Previous month"
            isDisabled={!hasEarlierActivity}
            onPress={() => setMonthOffset(monthOffset - 1)}
          />
          <AppText variant="strong" align="center" isFlexible>
            {formatCalendarDate(monthStart, { month: 'long', year: 'numeric' })}
          </AppText>
          <MonthButton
            icon="chevronRight"
            label="Next month"
            isDisabled={monthOffset === 0}
            onPress={() => setMonthOffset(monthOffset + 1)}
          />
        </Row>
        <MonthGrid monthStart={monthStart} streak={streak} />
      </Column>
      <Divider />
      <Row gap={8} justify="space-between" isWrapping>
        <AppText variant="captionStrong">{`Best streak: ${formatCount(streak.best, 'day')}`}</AppText>
        <AppText variant="caption">{`${formatCount(streak.activeDates.size, 'day')} studied`}</AppText>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  monthButton: { width: MIN_TOUCH_TARGET, alignItems: 'center', justifyContent: 'center' },
});
