import type { Profile } from '@droplight/core/contract/profile';
import type { ReactElement } from 'react';
import { AppText, Column, Icon, Row, Touchable } from '../../../../components/atoms';
import { formatCalendarDate } from '../../../../formatting/dates';
import { useStackNavigation } from '../../../../hooks/useStackNavigation';
import { useToday } from '../../../../hooks/useToday';
import { createThemedStyles, RADII } from '../../../../theme';
import { formatExamCountdown } from '../formatExamCountdown';

function ExamDateButton({ date }: { date: string | null }): ReactElement {
  const styles = useStyles();
  const navigation = useStackNavigation();
  return (
    <Touchable
      aria-label={date ? `Exam on ${formatCalendarDate(date)}. Change it` : 'Add your exam date'}
      onPress={() => navigation.navigate('Settings')}
      style={styles.dateButton}
    >
      <AppText
        variant="label"
        color="strong"
        align="center"
        maxFontSizeMultiplier={1.2}
        style={styles.month}
      >
        {date ? formatCalendarDate(date, { month: 'short' }) : 'Exam'}
      </AppText>
      <Column align="center" justify="center" style={styles.day}>
        {date ? (
          <AppText variant="title" maxFontSizeMultiplier={1.2}>
            {formatCalendarDate(date, { day: 'numeric' })}
          </AppText>
        ) : (
          <Icon name="plus" />
        )}
      </Column>
    </Touchable>
  );
}

export function Greeting({ profile }: { profile: Profile }): ReactElement {
  const { displayName, examDate } = profile;
  const today = useToday();
  return (
    <Row gap={12}>
      <Column isFlexible gap={2}>
        <AppText role="heading" variant="title">{`Hi, ${displayName}`}</AppText>
        <AppText color="muted">{formatExamCountdown(examDate, today)}</AppText>
      </Column>
      <ExamDateButton date={examDate !== null && examDate >= today ? examDate : null} />
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors, tones }) => ({
  dateButton: {
    minWidth: 56,
    borderRadius: RADII.button,
    overflow: 'hidden',
    backgroundColor: colors.inset,
  },
  month: { paddingVertical: 3, backgroundColor: tones.strong.tint },
  day: { minHeight: 36 },
}));
