import type { ReactElement } from 'react';
import { FocusAreaSelect } from '../../components/FocusAreaSelect';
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
        <FocusAreaSelect
          {...controlProps}
          emptyLabel="Choose one"
          value={code}
          onChange={({ target }) => setCode(target.value)}
        />
      )}
    </LabeledControl>
  );
}

export function DifficultyControl(): ReactElement {
  return <SelectControl name="difficulty" label="Difficulty" choices={DIFFICULTY_CHOICES} />;
}
