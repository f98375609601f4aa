import type { ReactElement } from 'react';
import { FocusAreaOptions } from '../../components/FocusAreaOptions';
import { SelectControl } from '../../forms/choiceControls';
import { LabeledControl } from '../../forms/LabeledControl';
import { useField } from '../../forms/useField';

const DIFFICULTY_CHOICES = ['1, easiest', '2', '3', '4', '5, hardest'].map((label, index) => ({
  value: index + 1,
  label,
}));

export function FocusAreaControl(): ReactElement {
  const [code, setCode] = useField<string>('focusArea');
  return (
    <LabeledControl name="focusArea" label="Focus area">
      {(controlProps) => (
        <select {...controlProps} value={code} onChange={({ target }) => setCode(target.value)}>
          <option value="" disabled>
            Choose one
          </option>
          <FocusAreaOptions />
        </select>
      )}
    </LabeledControl>
  );
}

export function DifficultyControl(): ReactElement {
  return <SelectControl name="difficulty" label="Difficulty" choices={DIFFICULTY_CHOICES} />;
}
