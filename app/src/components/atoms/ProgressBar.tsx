import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles, useInk, type InkName } from '../../theme';

interface ProgressBarProps {
  percent: number;
  color?: InkName;
  /** Draws a target mark at this percentage. */
  markPercent?: number;
  height?: number;
}

/** Decorative: always state the value in text beside it. */
export function ProgressBar({
  percent,
  color = 'accent',
  markPercent,
  height = 8,
}: ProgressBarProps): ReactElement {
  const styles = useStyles();
  const backgroundColor = useInk(color);
  return (
    <View aria-hidden style={[styles.track, { height }]}>
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor }]} />
      {markPercent !== undefined && <View style={[styles.mark, { left: `${markPercent}%` }]} />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: { borderRadius: 4, backgroundColor: colors.track },
  fill: { height: '100%', borderRadius: 4 },
  mark: {
    position: 'absolute',
    top: -3,
    bottom: -3,
    width: 2,
    marginLeft: -1,
    borderRadius: 1,
    backgroundColor: colors.heading,
  },
}));
