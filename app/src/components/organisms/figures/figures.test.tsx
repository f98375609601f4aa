import { render, screen } from '@testing-library/react-native';
import { FigureGraphic } from './FigureGraphic';
import { createAxis } from './scales';

test.each([
  { kind: 'meter', readings: [{ label: 'Ground side', value: '1.4', unit: 'V' }] },
  {
    kind: 'gauges',
    gauges: [{ label: 'Ground side', value: 8, swingTo: 12, min: 0, max: 20, unit: 'V' }],
  },
  { kind: 'table', columns: ['Test', 'Volts'], rows: [['Ground side', '1.4']] },
  {
    kind: 'bars',
    unit: 'V',
    bars: [
      { label: 'Ground side', value: 1.4 },
      { label: 'Feed', value: 0 },
    ],
  },
  {
    kind: 'waveform',
    xLabel: 'ms',
    yLabel: 'V',
    traces: [
      {
        label: 'Ground side',
        points: [
          [0, 1],
          [5, 1],
        ],
      },
    ],
  },
  {
    kind: 'drawing',
    svg: '<svg viewBox="0 0 320 200"><text x="1" y="20" fill="#1A2151">Ground side</text></svg>',
  },
])('a $kind figure renders its label with the native renderer', (figure) => {
  render(<FigureGraphic figure={{ ...figure, alt: 'A reading' }} />);
  expect(JSON.stringify(screen.toJSON())).toContain('Ground side');
});

test('an axis covers its values with round ticks', () => {
  expect(createAxis([-3, 14]).ticks).toEqual([-5, 0, 5, 10, 15]);
});

test('an axis for a constant trace has a nonzero range', () => {
  expect(createAxis([2, 2])).toMatchObject({ min: 1, max: 3 });
});
