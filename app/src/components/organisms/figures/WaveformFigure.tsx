import type { FigureOfKind } from '@droplight/core/contract/figures';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Path, Polyline, Text as SvgText, type StrokeProps } from 'react-native-svg';
import { SVG_FONTS, useAppTheme } from '../../../theme';
import { Column, Row } from '../../atoms';
import { FigureText } from './FigureText';
import { createAxis, formatReading, getRangeFraction } from './scales';

const WIDTH = 300;
const HEIGHT = 180;
const PLOT = { left: 40, right: 284, top: 8, bottom: 158 };

export function WaveformFigure({
  figure,
  zoom,
}: {
  figure: FigureOfKind<'waveform'>;
  zoom: number;
}): ReactElement {
  const { colors, tones } = useAppTheme();
  const allPoints = figure.traces.flatMap(({ points }) => points);
  const xAxis = createAxis(allPoints.map(([x]) => x));
  const yAxis = createAxis(allPoints.map(([, y]) => y));
  const scaleX = (x: number): number =>
    PLOT.left + getRangeFraction(xAxis, x) * (PLOT.right - PLOT.left);
  const scaleY = (y: number): number =>
    PLOT.bottom - getRangeFraction(yAxis, y) * (PLOT.bottom - PLOT.top);

  const gridPath = [
    ...xAxis.ticks.map((tick) => `M${scaleX(tick)} ${PLOT.top}V${PLOT.bottom}`),
    ...yAxis.ticks.map((tick) => `M${PLOT.left} ${scaleY(tick)}H${PLOT.right}`),
  ].join('');
  const traceStrokes: StrokeProps[] = [
    { stroke: tones.A1.ink, strokeWidth: 2 },
    { stroke: tones.A6.ink, strokeWidth: 2, strokeDasharray: [6, 2] },
    { stroke: tones.success.ink, strokeWidth: 2, strokeDasharray: [2, 2] },
  ];

  return (
    <Column gap={2}>
      <FigureText zoom={zoom} variant="caption">
        {figure.yLabel}
      </FigureText>
      <View style={styles.plot}>
        <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
          <Path d={gridPath} stroke={colors.hairline} />
          <G fill={colors.muted} {...SVG_FONTS.medium} fontSize={12}>
            {xAxis.ticks.map((tick) => (
              <SvgText key={tick} x={scaleX(tick)} y={HEIGHT - 5} textAnchor="middle">
                {formatReading(tick)}
              </SvgText>
            ))}
            {yAxis.ticks.map((tick) => (
              <SvgText key={tick} x={PLOT.left - 6} y={scaleY(tick) + 4} textAnchor="end">
                {formatReading(tick)}
              </SvgText>
            ))}
          </G>
          {figure.traces.map(({ points }, index) => (
            <Polyline
              key={index}
              {...traceStrokes[index]}
              points={points.map(([x, y]) => `${scaleX(x)},${scaleY(y)}`).join(' ')}
              fill="none"
              strokeLinejoin="round"
            />
          ))}
        </Svg>
      </View>
      <FigureText zoom={zoom} variant="caption" align="center">
        {figure.xLabel}
      </FigureText>
      <Row justify="center" isWrapping style={styles.legend}>
        {figure.traces.map(({ label }, index) => (
          <Row key={index} gap={6} style={styles.legendItem}>
            <Svg width={22} height={4}>
              <Path d="M0 2H22" {...traceStrokes[index]} />
            </Svg>
            <FigureText zoom={zoom} style={styles.legendItem}>
              {label}
            </FigureText>
          </Row>
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  plot: { width: '100%', aspectRatio: WIDTH / HEIGHT },
  legend: { columnGap: 16, marginTop: 4 },
  legendItem: { flexShrink: 1 },
});
