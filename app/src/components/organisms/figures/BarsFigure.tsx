import type { FigureOfKind } from '@droplight/core/contract/figures';
import type { ReactElement } from 'react';
import { Column, ProgressBar, Row } from '../../atoms';
import { FigureText } from './FigureText';
import { createAxis, formatReading } from './scales';

export function BarsFigure({
  figure,
  zoom,
}: {
  figure: FigureOfKind<'bars'>;
  zoom: number;
}): ReactElement {
  const { bars, limit, unit } = figure;
  const { max } = createAxis([0, limit?.value ?? 0, ...bars.map(({ value }) => value)]);
  return (
    <Column gap={8}>
      {bars.map(({ label, value }, index) => (
        <Column key={index} gap={3}>
          <Row gap={12}>
            <FigureText zoom={zoom} variant="caption" color="body" isFlexible>
              {label}
            </FigureText>
            <FigureText zoom={zoom} isTabular>{`${formatReading(value)} ${unit}`}</FigureText>
          </Row>
          <ProgressBar
            percent={(100 * value) / max}
            markPercent={limit && (100 * limit.value) / max}
            color="A1"
            height={10 * zoom}
          />
        </Column>
      ))}
      {limit && (
        <FigureText
          zoom={zoom}
          variant="caption"
        >{`Marker: ${limit.label}, ${formatReading(limit.value)} ${unit}`}</FigureText>
      )}
    </Column>
  );
}
