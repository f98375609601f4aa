import type { ReactElement } from 'react';
import { Animated, View, type DimensionValue } from 'react-native';
import { useLoopAnimation } from '../../hooks/useLoopAnimation';
import { createThemedStyles, RADII } from '../../theme';

const PULSE_DURATION_MS = 1200;

/** A loading placeholder. */
export function GhostBlock({
  width = '100%',
  height = 13,
}: {
  width?: DimensionValue;
  height?: number;
}): ReactElement {
  const styles = useStyles();
  const opacity = useLoopAnimation(PULSE_DURATION_MS).interpolate({
    inputRange: [0, 0.5, 1],
    outputRange: [0, 1, 0],
  });
  return (
    <View style={[styles.block, { width, height }]}>
      <Animated.View style={[styles.highlight, { opacity }]} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  block: { borderRadius: RADII.tag, overflow: 'hidden', backgroundColor: colors.loadingBlock },
  highlight: { flex: 1, backgroundColor: colors.loadingHighlight },
}));
