import { useFormContext, useWatch } from 'react-hook-form';

/** Reads and writes the form value at the dotted path `name`. An absent optional value is null. */
export function useField<Value>(name: string): [Value, (value: Value) => void] {
  const { setValue } = useFormContext();
  const value: Value = useWatch({ name });
  return [value, (nextValue) => setValue(name, nextValue)];
}

export function hasContent(value: unknown): boolean {
  return Array.isArray(value) ? value.length > 0 : Boolean(value);
}
