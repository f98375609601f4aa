import type { FigureOfKind } from '@droplight/core/contract/figures';
import type { ReactElement } from 'react';
import Svg, { Circle, Path, Text as SvgText } from 'react-native-svg';
import { SVG_FONTS, useAppTheme } from '../../../theme';
import { Column, Row } from '../../atoms';
import { FigureText } from './FigureText';
import { formatReading, getRangeFraction } from './scales';

type Gauge = FigureOfKind<'gauges'>['gauges'][number];

const DIAL_SIZE = 124;
const CENTER = DIAL_SIZE / 2;
const NEEDLE_LENGTH = 48;
const START_ANGLE_DEG = 135;
const SWEEP_ANGLE_DEG = 270;
const LABEL_FRACTIONS = [0, 0.25, 0.5, 0.75, 1];
const TICK_INTERVAL_COUNT = 20;

function getDialPoint(fraction: number, radius: number): { x: number; y: number } {
  const angle = ((START_ANGLE_DEG + SWEEP_ANGLE_DEG * fraction) * Math.PI) / 180;
  return { x: CENTER + radius * Math.cos(angle), y: CENTER + radius * Math.sin(angle) };
}

function createRadialPath(fraction: number, innerRadius: number, outerRadius: number): string {
  const start = getDialPoint(fraction, innerRadius);
  const end = getDialPoint(fraction, outerRadius);
  return `M${start.x} ${start.y}L${end.x} ${end.y}`;
}

const TICKS_PATH = Array.from({ length: TICK_INTERVAL_COUNT + 1 }, (_, index) => {
  const fraction = index / TICK_INTERVAL_COUNT;
  return createRadialPath(fraction, LABEL_FRACTIONS.includes(fraction) ? 50 : 54, 58);
}).join('');

function Dial({ gauge, zoom }: { gauge: Gauge; zoom: number }): ReactElement {
  const { colors, tones } = useAppTheme();
  const needle = { stroke: tones.danger.ink, strokeWidth: 2.5, strokeLinecap: 'round' } as const;
  return (
    <Svg
      width={DIAL_SIZE * zoom}
      height={DIAL_SIZE * zoom}
      viewBox={`0 0 ${DIAL_SIZE} ${DIAL_SIZE}`}
    >
      <Circle
        cx={CENTER}
        cy={CENTER}
        r={60}
        fill={colors.page}
        stroke={colors.heading}
        strokeWidth={3}
      />
      <Path d={TICKS_PATH} stroke={colors.muted} strokeWidth={1.5} />
      {gauge.swingTo !== undefined && (
        <Path
          {...needle}
          d={createRadialPath(getRangeFraction(gauge, gauge.swingTo), 0, NEEDLE_LENGTH)}
          strokeDasharray={[2, 5]}
        />
      )}
      <Path
        {...needle}
        d={createRadialPath(getRangeFraction(gauge, gauge.value), -8, NEEDLE_LENGTH)}
      />
      <Circle cx={CENTER} cy={CENTER} r={5} fill={colors.heading} />
      {LABEL_FRACTIONS.map((fraction) => (
        <SvgText
          key={fraction}
          {...getDialPoint(fraction, 36)}
          dy={4}
          fill={colors.heading}
          {...SVG_FONTS.medium}
          fontSize={12}
          textAnchor="middle"
        >
          {formatReading(gauge.min + fraction * (gauge.max - gauge.min))}
        </SvgText>
      ))}
    </Svg>
  );
}

function describeReading({ value, swingTo, unit }: Gauge): string {
  const values = swingTo === undefined ? [value] : [value, swingTo];
  return `${values.map(formatReading).join(' to ')} ${unit}`;
}

export function GaugesFigure({
  figure,
  zoom,
}: {
  figure: FigureOfKind<'gauges'>;
  zoom: number;
}): ReactElement {
  return (
    <Row gap={6} align="flex-start" justify="space-evenly" isWrapping>
      {figure.gauges.map((gauge, index) => (
        <Column key={index} gap={2} style={{ width: DIAL_SIZE * zoom }}>
          <Dial gauge={gauge} zoom={zoom} />
          <FigureText zoom={zoom} variant="strong" align="center">
            {describeReading(gauge)}
          </FigureText>
          <FigureText zoom={zoom} variant="caption" align="center">
            {gauge.label}
          </FigureText>
        </Column>
      ))}
    </Row>
  );
}
