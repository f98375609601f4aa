import { useState, type ReactElement } from 'react';
import { LabeledControl, type FieldProps } from './LabeledControl';
import { useField } from './useField';

interface TextControlProps extends FieldProps {
  /** Makes it a text area of at least this many lines. */
  rows?: number;
  /** Stores null in place of empty text. */
  isOptional?: boolean;
  placeholder?: string;
}

export function TextControl({
  rows,
  isOptional,
  placeholder,
  ...fieldProps
}: TextControlProps): ReactElement {
  const [text, setText] = useField<string | null>(fieldProps.name);
  const Control = rows ? 'textarea' : 'input';
  return (
    <LabeledControl {...fieldProps}>
      {(controlProps) => (
        <Control
          {...controlProps}
          rows={rows}
          placeholder={placeholder}
          value={text ?? ''}
          onChange={({ target }) =>
            setText(isOptional && target.value === '' ? null : target.value)
          }
        />
      )}
    </LabeledControl>
  );
}

export function NumberControl(fieldProps: FieldProps): ReactElement {
  const [number, setNumber] = useField<number | null>(fieldProps.name);
  return (
    <LabeledControl {...fieldProps}>
      {(controlProps) => (
        <input
          {...controlProps}
          type="number"
          step="any"
          value={number ?? ''}
          onChange={({ target }) => setNumber(target.value === '' ? null : target.valueAsNumber)}
        />
      )}
    </LabeledControl>
  );
}

interface ParsedLinesControlProps<Item> extends FieldProps {
  parseLine: (line: string) => Item;
  formatLine: (item: Item) => string;
}

/** Edits a list as text, one item per line. */
export function ParsedLinesControl<Item>({
  parseLine,
  formatLine,
  ...fieldProps
}: ParsedLinesControlProps<Item>): ReactElement {
  const [items = [], setItems] = useField<Item[] | undefined>(fieldProps.name);
  const [typedText, setTypedText] = useState('');
  const parseText = (text: string): Item[] =>
    text
      .split('\n')
      .filter((line) => line.trim() !== '')
      .map(parseLine);
  // Typed text keeps its blank lines and spacing for as long as it describes the form's value.
  const isTypedTextCurrent = JSON.stringify(parseText(typedText)) === JSON.stringify(items);
  return (
    <LabeledControl {...fieldProps}>
      {(controlProps) => (
        <textarea
          {...controlProps}
          rows={3}
          value={isTypedTextCurrent ? typedText : items.map(formatLine).join('\n')}
          onChange={({ target }) => {
            setTypedText(target.value);
            setItems(parseText(target.value));
          }}
        />
      )}
    </LabeledControl>
  );
}

export function LinesControl(fieldProps: FieldProps): ReactElement {
  return (
    <ParsedLinesControl
      hint="One per line"
      parseLine={String}
      formatLine={String}
      {...fieldProps}
    />
  );
}
