import type { Progress } from '@droplight/core/contract/progress';
import { listEarned } from '@droplight/core/rules/achievements';
import { addDays } from '@droplight/core/rules/time';
import type { ReactElement } from 'react';
import { AppText, Card, Column, Divider, Icon, Row, Touchable } from '../../../../components/atoms';
import { formatCalendarDate } from '../../../../formatting/dates';
import { useStackNavigation } from '../../../../hooks/useStackNavigation';
import { useStreak, type LocalStreak } from '../../../../hooks/useStreak';
import { createThemedStyles } from '../../../../theme';
import { StreakSummary } from '../../../shared/StreakSummary';

const DAY_OFFSETS = [-6, -5, -4, -3, -2, -1, 0];

function DayMarker({ date, streak }: { date: string; streak: LocalStreak }): ReactElement {
  const styles = useStyles();
  const isActive = streak.activeDates.has(date);
  const isToday = date === streak.today;
  return (
    <Column align="center" gap={4}>
      <Column
        align="center"
        justify="center"
        style={[styles.marker, isToday && styles.todayMarker, isActive && styles.activeMarker]}
      >
        {isActive && <Icon name="check" size={16} color="primary" />}
      </Column>
      <AppText variant="tag" color={isToday ? 'heading' : 'muted'} maxFontSizeMultiplier={1.2}>
        {formatCalendarDate(date, { weekday: 'short' })}
      </AppText>
    </Column>
  );
}

function TotalsStrip({ progress }: { progress: Progress }): ReactElement {
  const styles = useStyles();
  const { totals, achievements } = progress;
  const figures = [
    { label: 'Tests', value: totals.attemptCount.toLocaleString('en-US') },
    { label: 'Cards', value: totals.cardReviewCount.toLocaleString('en-US') },
    { label: 'Badges', value: `${listEarned(achievements).length}/${achievements.length}` },
  ];
  return (
    <Row>
      {figures.map(({ label, value }, index) => (
        <Column key={label} align="center" isFlexible style={index > 0 && styles.dividedFigure}>
          <AppText variant="screenTitle" maxFontSizeMultiplier={1.4}>
            {value}
          </AppText>
          <AppText variant="caption" maxFontSizeMultiplier={1.4}>
            {label}
          </AppText>
        </Column>
      ))}
    </Row>
  );
}

/** The streak, the last seven days and the totals. The whole card opens Progress. */
export function WeekCard({ progress }: { progress: Progress }): ReactElement | null {
  const styles = useStyles();
  const navigation = useStackNavigation();
  const streak = useStreak();
  if (!streak) return null;

  return (
    <Card padding={0}>
      <Touchable
        accessibilityHint="Opens Progress"
        onPress={() => navigation.navigate('Progress')}
        style={styles.content}
      >
        <StreakSummary
          streak={streak}
          trailing={<Icon name="chevronRight" size={16} color="muted" />}
        />
        <Row aria-hidden justify="space-between">
          {DAY_OFFSETS.map((offset) => (
            <DayMarker key={offset} date={addDays(streak.today, offset)} streak={streak} />
          ))}
        </Row>
        {streak.lastActiveDate !== null && (
          <>
            <Divider />
            <TotalsStrip progress={progress} />
          </>
        )}
      </Touchable>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors, tones }) => ({
  content: { padding: 16, gap: 12 },
  marker: { width: 30, height: 30, borderRadius: 15, backgroundColor: colors.inset },
  todayMarker: { borderWidth: 2, borderColor: colors.accent, backgroundColor: tones.selected.tint },
  activeMarker: { borderWidth: 0, backgroundColor: tones.primary.tint },
  dividedFigure: { borderLeftWidth: 1, borderColor: colors.hairline },
}));
