import type { AuthoredFigure } from '@droplight/core/contract/figures';
import type { ComponentType } from 'react';
import {
  BarsFields,
  EMPTY_BAR,
  EMPTY_GAUGE,
  EMPTY_READING,
  EMPTY_TRACE,
  GaugesFields,
  MeterFields,
  WaveformFields,
} from './dataFields';
import { DrawingFields } from './DrawingFields';
import { TableFields } from './TableFields';

interface FigureKind {
  kind: AuthoredFigure['kind'];
  label: string;
  /** `name` is the dotted path of the figure. */
  Fields: ComponentType<{ name: string }>;
  emptyFields: object;
}

export const FIGURE_KINDS: FigureKind[] = [
  {
    kind: 'meter',
    label: 'Meter',
    Fields: MeterFields,
    emptyFields: { readings: [EMPTY_READING] },
  },
  { kind: 'gauges', label: 'Gauges', Fields: GaugesFields, emptyFields: { gauges: [EMPTY_GAUGE] } },
  {
    kind: 'table',
    label: 'Table',
    Fields: TableFields,
    emptyFields: { columns: ['', ''], rows: [['', '']] },
  },
  {
    kind: 'bars',
    label: 'Bar chart',
    Fields: BarsFields,
    emptyFields: { unit: '', bars: [EMPTY_BAR] },
  },
  {
    kind: 'waveform',
    label: 'Waveform',
    Fields: WaveformFields,
    emptyFields: { xLabel: '', yLabel: '', traces: [EMPTY_TRACE] },
  },
  { kind: 'drawing', label: 'Drawing', Fields: DrawingFields, emptyFields: { drawingId: '' } },
];
