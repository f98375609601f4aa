import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { useInk, type InkName } from '../../theme';
import { AppText } from './AppText';
import { Column } from './Flex';

interface ScoreRingProps {
  percent: number;
  value: string;
  caption?: string;
  accessibleLabel: string;
  color?: InkName;
  size?: number;
}

const STROKE_RATIO = 1 / 11;

export function ScoreRing({
  percent,
  value,
  caption,
  accessibleLabel,
  color = 'accent',
  size = 110,
}: ScoreRingProps): ReactElement {
  const arcColor = useInk(color);
  const trackColor = useInk('track');
  const strokeWidth = size * STROKE_RATIO;
  const center = size / 2;
  const circle = { cx: center, cy: center, r: center - strokeWidth / 2, strokeWidth, fill: 'none' };
  const circumference = 2 * Math.PI * circle.r;

  return (
    <Column
      accessible
      role="img"
      aria-label={accessibleLabel}
      align="center"
      justify="center"
      style={{ width: size, height: size }}
    >
      <Svg width={size} height={size} style={styles.ring}>
        <Circle {...circle} stroke={trackColor} />
        {percent > 0 && (
          <Circle
            {...circle}
            stroke={arcColor}
            strokeLinecap="round"
            strokeDasharray={[(circumference * percent) / 100, circumference]}
            transform={`rotate(-90 ${center} ${center})`}
          />
        )}
      </Svg>
      <AppText variant="title" isTabular maxFontSizeMultiplier={1.2}>
        {value}
      </AppText>
      {caption !== undefined && (
        <AppText variant="caption" maxFontSizeMultiplier={1.1}>
          {caption}
        </AppText>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ ring: { position: 'absolute' } });
