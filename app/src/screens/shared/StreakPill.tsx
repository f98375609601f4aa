import { formatCount } from '@droplight/core/rules/text';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText, Icon, Row, Touchable } from '../../components/atoms';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { useStreak } from '../../hooks/useStreak';
import { MIN_TOUCH_TARGET, RADII, useAppTheme } from '../../theme';

/** Opens Progress. The flame is filled once the learner has studied today. */
export function StreakPill(): ReactElement {
  const navigation = useStackNavigation();
  const streak = useStreak();
  const tone = streak?.isActiveToday ? 'A6' : 'neutral';
  const { tint } = useAppTheme().tones[tone];
  return (
    <Touchable
      aria-label={streak ? `Progress. Streak: ${formatCount(streak.current, 'day')}` : 'Progress'}
      onPress={() => navigation.navigate('Progress')}
      style={styles.target}
    >
      <Row gap={4} justify="center" style={[styles.pill, { backgroundColor: tint }]}>
        <Icon name="flame" size={18} color={tone} isFilled={streak?.isActiveToday} />
        {streak && (
          <AppText variant="strong" color={tone} isTabular maxFontSizeMultiplier={1.2}>
            {streak.current}
          </AppText>
        )}
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center' },
  pill: { minWidth: MIN_TOUCH_TARGET, height: 38, paddingHorizontal: 12, borderRadius: RADII.pill },
});
