import type { Figure } from '@droplight/core/contract/figures';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { BarsFigure } from './BarsFigure';
import { DrawingFigure } from './DrawingFigure';
import { GaugesFigure } from './GaugesFigure';
import { MeterFigure } from './MeterFigure';
import { TableFigure } from './TableFigure';
import { WaveformFigure } from './WaveformFigure';

function renderFigure(figure: Figure, zoom: number): ReactElement {
  switch (figure.kind) {
    case 'meter':
      return <MeterFigure figure={figure} zoom={zoom} />;
    case 'gauges':
      return <GaugesFigure figure={figure} zoom={zoom} />;
    case 'table':
      return <TableFigure figure={figure} zoom={zoom} />;
    case 'bars':
      return <BarsFigure figure={figure} zoom={zoom} />;
    case 'waveform':
      return <WaveformFigure figure={figure} zoom={zoom} />;
    case 'drawing':
      return <DrawingFigure figure={figure} />;
  }
}

export function FigureGraphic({
  figure,
  zoom = 1,
}: {
  figure: Figure;
  zoom?: number;
}): ReactElement {
  return (
    <View accessible role="figure" aria-label={figure.alt}>
      {renderFigure(figure, zoom)}
    </View>
  );
}
