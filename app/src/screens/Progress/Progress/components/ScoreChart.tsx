import type { ScorePoint } from '@droplight/core/contract/progress';
import type { AreaCode } from '@droplight/core/rules/areas';
import { PASS_THRESHOLD_PCT } from '@droplight/core/rules/marking';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Line, Polygon, Polyline, Text } from 'react-native-svg';
import { AppText, Row } from '../../../../components/atoms';
import { formatCalendarDate } from '../../../../formatting/dates';
import { SVG_FONTS, useAppTheme } from '../../../../theme';
import { getDeviceDate } from '../../../../formatting/getDeviceDate';

const HEIGHT = 170;
const AXIS_LABEL_WIDTH = 38;
/** Keeps the markers at 0%, at 100% and at both ends inside the canvas. */
const INSET = 10;
const GRID_PERCENTS = [0, 35, PASS_THRESHOLD_PCT, 100];

function getY(scorePct: number): number {
  return INSET + ((100 - scorePct) / 100) * (HEIGHT - 2 * INSET);
}

/** Spaces tests evenly, so that several on one day stay apart. */
function getX(index: number, pointCount: number, width: number): number {
  const fraction = pointCount === 1 ? 0.5 : index / (pointCount - 1);
  return AXIS_LABEL_WIDTH + INSET + fraction * (width - AXIS_LABEL_WIDTH - 2 * INSET);
}

function formatSummary(areaCode: AreaCode, scores: ScorePoint[]): string {
  const values = scores.map(
    ({ kind, scorePct }) => `${scorePct}%${kind === 'full' ? ' on a full test' : ''}`,
  );
  return `${areaCode} scores, oldest first: ${values.join(', ')}. The target is ${PASS_THRESHOLD_PCT}%.`;
}

function GridLine({ percent, width }: { percent: number; width: number }): ReactElement {
  const { colors } = useAppTheme();
  const isTarget = percent === PASS_THRESHOLD_PCT;
  const y = getY(percent);
  return (
    <G>
      <Line
        x1={AXIS_LABEL_WIDTH}
        x2={width}
        y1={y}
        y2={y}
        stroke={isTarget ? colors.heading : colors.hairline}
        strokeDasharray={isTarget ? [5, 4] : undefined}
      />
      <Text
        x={AXIS_LABEL_WIDTH - 6}
        y={y + 4}
        textAnchor="end"
        fontSize={12}
        {...(isTarget ? SVG_FONTS.bold : SVG_FONTS.medium)}
        fill={isTarget ? colors.heading : colors.muted}
      >
        {`${percent}%`}
      </Text>
    </G>
  );
}

function DateAxis({ scores }: { scores: ScorePoint[] }): ReactElement {
  const endScores = scores.filter((_, index) => index === 0 || index === scores.length - 1);
  const dates = [...new Set(endScores.map(({ submittedAt }) => getDeviceDate(submittedAt)))];
  return (
    <Row justify={dates.length === 1 ? 'center' : 'space-between'} style={styles.dateAxis}>
      {dates.map((date) => (
        <AppText key={date} variant="caption">
          {formatCalendarDate(date, { month: 'short', day: 'numeric' })}
        </AppText>
      ))}
    </Row>
  );
}

/** `scores` must not be empty. Full tests get filled markers. */
export function ScoreChart({
  areaCode,
  scores,
}: {
  areaCode: AreaCode;
  scores: ScorePoint[];
}): ReactElement {
  const { colors, tones } = useAppTheme();
  const { ink, tint } = tones[areaCode];
  const [width, setWidth] = useState(0);
  const points = scores.map(({ kind, scorePct }, index) => ({
    x: getX(index, scores.length, width),
    y: getY(scorePct),
    isFullTest: kind === 'full',
  }));
  const line = points.map(({ x, y }) => `${x},${y}`).join(' ');
  const baseline = `${points.at(-1)?.x},${getY(0)} ${points[0]?.x},${getY(0)}`;

  return (
    <View
      accessible
      role="img"
      aria-label={formatSummary(areaCode, scores)}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={styles.chart}
    >
      <Svg width={width} height={HEIGHT}>
        <Polygon points={`${line} ${baseline}`} fill={tint} />
        {GRID_PERCENTS.map((percent) => (
          <GridLine key={percent} percent={percent} width={width} />
        ))}
        <Polyline points={line} fill="none" stroke={ink} strokeWidth={2} strokeLinejoin="round" />
        {points.map(({ x, y, isFullTest }, index) => (
          <Circle
            key={index}
            cx={x}
            cy={y}
            r={isFullTest ? 5 : 3.5}
            fill={isFullTest ? ink : colors.card}
            stroke={ink}
            strokeWidth={2}
          />
        ))}
      </Svg>
      <DateAxis scores={scores} />
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { overflow: 'hidden' },
  dateAxis: { marginLeft: AXIS_LABEL_WIDTH },
});
