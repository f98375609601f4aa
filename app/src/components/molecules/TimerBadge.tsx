import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { formatCountdown } from '../../formatting/durations';
import { RADII, useAppTheme } from '../../theme';
import { AppText, Icon, Row } from '../atoms';

export function TimerBadge({
  remainingMs,
  isUrgent,
}: {
  remainingMs: number;
  isUrgent: boolean;
}): ReactElement {
  const tone = isUrgent ? 'danger' : 'neutral';
  const { tint } = useAppTheme().tones[tone];
  const countdown = formatCountdown(remainingMs);
  return (
    <Row
      accessible
      role="timer"
      aria-label={`Time left ${countdown}`}
      gap={6}
      style={[styles.badge, { backgroundColor: tint }]}
    >
      <Icon name={isUrgent ? 'alert' : 'clock'} size={16} color={tone} />
      <AppText variant="strong" color={tone} isTabular>
        {countdown}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: { paddingVertical: 5, paddingHorizontal: 10, borderRadius: RADII.inset },
});
