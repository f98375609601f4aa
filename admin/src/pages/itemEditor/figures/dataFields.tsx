import type { ReactElement } from 'react';
import { Checkbox } from '../../../forms/choiceControls';
import { ListControl } from '../../../forms/ListControl';
import { NumberControl, ParsedLinesControl, TextControl } from '../../../forms/textControls';
import { useField } from '../../../forms/useField';

export const EMPTY_READING = { label: '', value: '', unit: '' };
export const EMPTY_GAUGE = { label: '', value: null, min: 0, max: 100, unit: '' };
export const EMPTY_BAR = { label: '', value: null };
export const EMPTY_TRACE = { label: '', points: [] };

function parsePoint(line: string): number[] {
  return line
    .split(/[\s,]+/)
    .filter(Boolean)
    .map(Number);
}

export function MeterFields({ name }: { name: string }): ReactElement {
  return (
    <ListControl name={`${name}.readings`} noun="reading" emptyItem={EMPTY_READING}>
      {(reading) => (
        <>
          <TextControl name={`${reading}.label`} label="Label" />
          <TextControl name={`${reading}.value`} label="Display" />
          <TextControl name={`${reading}.unit`} label="Unit" />
        </>
      )}
    </ListControl>
  );
}

export function GaugesFields({ name }: { name: string }): ReactElement {
  return (
    <ListControl name={`${name}.gauges`} noun="gauge" emptyItem={EMPTY_GAUGE}>
      {(gauge) => (
        <>
          <TextControl name={`${gauge}.label`} label="Label" />
          <NumberControl name={`${gauge}.value`} label="Reading" />
          <TextControl name={`${gauge}.unit`} label="Unit" />
          <NumberControl name={`${gauge}.min`} label="Minimum" />
          <NumberControl name={`${gauge}.max`} label="Maximum" />
          <NumberControl name={`${gauge}.swingTo`} label="Swings to" hint="Optional" />
        </>
      )}
    </ListControl>
  );
}

function BarFields({ name }: { name: string }): ReactElement {
  return (
    <>
      <TextControl name={`${name}.label`} label="Label" />
      <NumberControl name={`${name}.value`} label="Value" />
    </>
  );
}

export function BarsFields({ name }: { name: string }): ReactElement {
  const [limit, setLimit] = useField<object | null | undefined>(`${name}.limit`);
  return (
    <>
      <TextControl name={`${name}.unit`} label="Unit" />
      <ListControl name={`${name}.bars`} noun="bar" emptyItem={EMPTY_BAR}>
        {(bar) => <BarFields name={bar} />}
      </ListControl>
      <Checkbox
        label="Draw a limit line"
        isChecked={Boolean(limit)}
        onChange={(isChecked) => setLimit(isChecked ? EMPTY_BAR : null)}
      />
      {limit && (
        <div className="inset field-row" role="group" aria-label="Limit line">
          <BarFields name={`${name}.limit`} />
        </div>
      )}
    </>
  );
}

export function WaveformFields({ name }: { name: string }): ReactElement {
  return (
    <>
      <div className="field-row">
        <TextControl name={`${name}.xLabel`} label="Horizontal axis" />
        <TextControl name={`${name}.yLabel`} label="Vertical axis" />
      </div>
      <ListControl name={`${name}.traces`} noun="trace" emptyItem={EMPTY_TRACE}>
        {(trace) => (
          <>
            <TextControl name={`${trace}.label`} label="Label" />
            <ParsedLinesControl
              name={`${trace}.points`}
              label="Points"
              hint="x, y on each line"
              parseLine={parsePoint}
              formatLine={(point) => point.join(', ')}
            />
          </>
        )}
      </ListControl>
    </>
  );
}
