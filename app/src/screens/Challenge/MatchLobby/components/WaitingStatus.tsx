import { SECOND_MS } from '@droplight/core/rules/time';
import type { ReactElement } from 'react';
import { Animated } from 'react-native';
import { AppText, Column, IconTile, type IconName } from '../../../../components/atoms';
import { TimerBadge } from '../../../../components/molecules';
import { useLoopAnimation } from '../../../../hooks/useLoopAnimation';
import { createThemedStyles, RADII } from '../../../../theme';

const PULSE_DURATION_MS = 1500;
const URGENT_REMAINING_MS = 10 * SECOND_MS;
const DISC_SIZE = 72;
const RINGS = [
  { size: 96, opacity: 0.3, peakProgress: 0.3 },
  { size: 120, opacity: 0.18, peakProgress: 0.5 },
  { size: 144, opacity: 0.1, peakProgress: 0.7 },
];

interface WaitingStatusProps {
  icon: IconName;
  title: string;
  message: string;
  remainingMs: number;
}

export function WaitingStatus({
  icon,
  title,
  message,
  remainingMs,
}: WaitingStatusProps): ReactElement {
  const styles = useStyles();
  const progress = useLoopAnimation(PULSE_DURATION_MS);
  return (
    <Column align="center" gap={8} style={styles.container}>
      <Column aria-hidden align="center" justify="center" style={styles.artwork}>
        {RINGS.map(({ size, opacity, peakProgress }) => {
          const scale = progress.interpolate({
            inputRange: [0, peakProgress, 1],
            outputRange: [1, 1.1, 1],
          });
          return (
            <Animated.View
              key={size}
              style={[styles.ring, { width: size, height: size, opacity, transform: [{ scale }] }]}
            />
          );
        })}
        <IconTile icon={icon} tone="primary" size={DISC_SIZE} isRound />
      </Column>
      <AppText role="heading" variant="title" align="center">
        {title}
      </AppText>
      <AppText aria-live="polite" color="muted" align="center">
        {message}
      </AppText>
      <TimerBadge remainingMs={remainingMs} isUrgent={remainingMs <= URGENT_REMAINING_MS} />
    </Column>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { marginBottom: 8 },
  artwork: { width: 156, height: 156 },
  ring: { position: 'absolute', borderRadius: RADII.pill, backgroundColor: colors.lime },
}));
