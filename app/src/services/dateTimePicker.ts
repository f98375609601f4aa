/** The picker is open while mounted. Dates are `YYYY-MM-DD` and times are `HH:mm`. */
export interface DateTimePickerProps {
  mode: 'date' | 'time';
  title: string;
  value: string;
  minDate?: string;
  onPick: (value: string) => void;
  onCancel: () => void;
}
