import type { AuthoredFigure } from '@droplight/core/contract/figures';
import { useState, type ReactElement } from 'react';
import { LabeledControl } from '../../../forms/LabeledControl';
import { TextControl } from '../../../forms/textControls';
import { useField } from '../../../forms/useField';
import { FIGURE_KINDS } from './figureKinds';

type FigureValues = Pick<AuthoredFigure, 'kind' | 'alt'>;

export function FigureFields({ name }: { name: string }): ReactElement {
  const [figure, setFigure] = useField<FigureValues | null | undefined>(name);
  // Switching back to a kind restores what was entered for it.
  const [figuresByKind, setFiguresByKind] = useState<Partial<Record<string, FigureValues>>>({});
  const currentKind = FIGURE_KINDS.find(({ kind }) => kind === figure?.kind);

  function selectKind(value: string): void {
    if (figure) setFiguresByKind({ ...figuresByKind, [figure.kind]: figure });
    const selected = FIGURE_KINDS.find(({ kind }) => kind === value);
    const emptyFigure = selected ? { kind: selected.kind, alt: '', ...selected.emptyFields } : null;
    setFigure(figuresByKind[value] ?? emptyFigure);
  }

  return (
    <>
      <LabeledControl
        name={name}
        label="Figure"
        hint="Optional. The preview shows it once it is complete"
      >
        {(controlProps) => (
          <select
            {...controlProps}
            value={figure?.kind ?? ''}
            onChange={({ target }) => selectKind(target.value)}
          >
            <option value="">None</option>
            {FIGURE_KINDS.map(({ kind, label }) => (
              <option key={kind} value={kind}>
                {label}
              </option>
            ))}
          </select>
        )}
      </LabeledControl>
      {currentKind && (
        <>
          <TextControl
            name={`${name}.alt`}
            label="Description"
            hint="For screen readers. Don't give the answer away"
            rows={2}
          />
          <currentKind.Fields name={name} />
          <TextControl name={`${name}.caption`} label="Caption" hint="Optional" isOptional />
        </>
      )}
    </>
  );
}
