import type { ReactElement } from 'react';
import type { Choice } from '../components/Segments';
import { GroupProblems } from './FieldProblems';
import { LabeledControl, type FieldProps } from './LabeledControl';
import { useField } from './useField';

interface ChoiceControlProps<Value> extends FieldProps {
  choices: readonly Choice<Value>[];
}

export function toChoices(labelsByValue: Record<string, string>): Choice<string>[] {
  return Object.entries(labelsByValue).map(([value, label]) => ({ value, label }));
}

export function SelectControl<Value extends string | number>({
  choices,
  onChange,
  ...fieldProps
}: ChoiceControlProps<Value> & { onChange?: (value: Value) => void }): ReactElement {
  const [value, setValue] = useField<Value>(fieldProps.name);

  function selectChoice(index: number): void {
    const choice = choices[index];
    if (!choice) return;
    setValue(choice.value);
    onChange?.(choice.value);
  }

  return (
    <LabeledControl {...fieldProps}>
      {(controlProps) => (
        <select
          {...controlProps}
          value={value}
          onChange={({ target }) => selectChoice(target.selectedIndex)}
        >
          {choices.map((choice) => (
            <option key={choice.value} value={choice.value}>
              {choice.label}
            </option>
          ))}
        </select>
      )}
    </LabeledControl>
  );
}

interface CheckboxProps {
  label: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

export function Checkbox({ label, isChecked, onChange }: CheckboxProps): ReactElement {
  return (
    <label className="check">
      <input
        type="checkbox"
        checked={isChecked}
        onChange={({ target }) => onChange(target.checked)}
      />
      {label}
    </label>
  );
}

export function CheckboxControl({ name, label }: FieldProps): ReactElement {
  const [isChecked, setIsChecked] = useField<boolean>(name);
  return <Checkbox label={label} isChecked={isChecked} onChange={setIsChecked} />;
}

export function CheckboxGroupControl<Value extends string | number>({
  name,
  label,
  choices,
}: ChoiceControlProps<Value>): ReactElement {
  const [values = [], setValues] = useField<Value[] | undefined>(name);
  return (
    <fieldset className="field">
      <legend className="field-label">{label}</legend>
      <div className="check-grid">
        {choices.map((choice) => (
          <Checkbox
            key={choice.value}
            label={choice.label}
            isChecked={values.includes(choice.value)}
            onChange={(isChecked) =>
              setValues(
                isChecked
                  ? [...values, choice.value]
                  : values.filter((value) => value !== choice.value),
              )
            }
          />
        ))}
      </div>
      <GroupProblems name={name} />
    </fieldset>
  );
}

interface IndexRadioProps extends FieldProps {
  index: number;
  /** Shown in the disc. */
  marker: string;
}

/** A disc that selects one row of a list, such as the right answer. */
export function IndexRadio({ name, label, index, marker }: IndexRadioProps): ReactElement {
  const [selectedIndex, setSelectedIndex] = useField<number | null>(name);
  return (
    <label className="disc-radio" title={label}>
      <input
        type="radio"
        name={name}
        aria-label={label}
        checked={index === selectedIndex}
        onChange={() => setSelectedIndex(index)}
      />
      {marker}
    </label>
  );
}
