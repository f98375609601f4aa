import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText, Column, Row } from '../../../../components/atoms';
import { formatCalendarDate } from '../../../../formatting/dates';
import type { LocalStreak } from '../../../../hooks/useStreak';
import { createThemedStyles } from '../../../../theme';
import { listMonthWeeks } from '../calendarMonths';

const WEEKDAY_INITIALS = ['S', 'M', 'T', 'W', 'T', 'F', 'S'];
const DAY_SIZE = 32;

function getDayOfMonth(date: string): number {
  return new Date(date).getUTCDate();
}

/** Marks the days studied, and joins consecutive ones with a band. */
export function MonthGrid({
  monthStart,
  streak,
}: {
  monthStart: string;
  streak: LocalStreak;
}): ReactElement {
  const styles = useStyles();
  const weeks = listMonthWeeks(monthStart);
  const isActive = (date?: string | null): date is string =>
    typeof date === 'string' && streak.activeDates.has(date);
  const activeDayList = weeks.flat().filter(isActive).map(getDayOfMonth).join(', ');
  const monthName = formatCalendarDate(monthStart, { month: 'long' });

  return (
    <Column
      accessible
      role="img"
      aria-label={`Days studied in ${monthName}: ${activeDayList || 'none'}`}
      gap={4}
    >
      <Row>
        {WEEKDAY_INITIALS.map((initial, index) => (
          <AppText
            key={index}
            variant="label"
            align="center"
            maxFontSizeMultiplier={1.3}
            isFlexible
          >
            {initial}
          </AppText>
        ))}
      </Row>
      {weeks.map((week, weekIndex) => (
        <Row key={weekIndex}>
          {week.map((date, index) => (
            <Column key={index} align="center" isFlexible>
              {isActive(date) && (
                <View
                  style={[
                    styles.band,
                    isActive(week[index - 1]) && styles.bandToLeft,
                    isActive(week[index + 1]) && styles.bandToRight,
                  ]}
                />
              )}
              {date !== null && (
                <View
                  style={[
                    styles.day,
                    isActive(date) && styles.activeDay,
                    date === streak.today && styles.today,
                  ]}
                >
                  <AppText
                    variant={isActive(date) ? 'captionStrong' : 'caption'}
                    color={isActive(date) ? 'primary' : 'muted'}
                    maxFontSizeMultiplier={1.3}
                  >
                    {getDayOfMonth(date)}
                  </AppText>
                </View>
              )}
            </Column>
          ))}
        </Row>
      ))}
    </Column>
  );
}

const useStyles = createThemedStyles(({ colors, tones }) => ({
  band: {
    position: 'absolute',
    left: '50%',
    right: '50%',
    height: DAY_SIZE,
    backgroundColor: tones.soft.tint,
  },
  bandToLeft: { left: 0 },
  bandToRight: { right: 0 },
  day: {
    width: DAY_SIZE,
    height: DAY_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: DAY_SIZE / 2,
  },
  activeDay: { backgroundColor: tones.primary.tint },
  today: { borderWidth: 2, borderColor: colors.heading },
}));
