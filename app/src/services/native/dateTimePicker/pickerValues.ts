import { padTwoDigits } from '../../../formatting/durations';
import type { DateTimePickerProps } from '../../dateTimePicker';

// The native pickers exchange instants, while Hermes keeps the time zone that it had at launch.
// Times therefore use GMT on both sides. Dates use local noon, which is the same calendar day in
// nearby zones; Android applies `minimumDate` in the device's zone regardless of `timeZoneName`.

type PickerMode = DateTimePickerProps['mode'];

interface NativePickerOptions {
  mode: PickerMode;
  value: Date;
  minimumDate?: Date;
  timeZoneName?: string;
}

function toLocalNoon(calendarDate: string): Date {
  const [year = 0, month = 1, day = 1] = calendarDate.split('-').map(Number);
  return new Date(year, month - 1, day, 12);
}

export function createPickerOptions(
  mode: PickerMode,
  value: string,
  minDate?: string,
): NativePickerOptions {
  return mode === 'time'
    ? { mode, value: new Date(`2000-01-01T${value}:00Z`), timeZoneName: 'GMT' }
    : { mode, value: toLocalNoon(value), minimumDate: minDate ? toLocalNoon(minDate) : undefined };
}

/** Converts the result of a picker opened with `createPickerOptions` to `YYYY-MM-DD` or `HH:mm`. */
export function formatPickedValue(mode: PickerMode, picked: Date): string {
  return mode === 'time'
    ? `${padTwoDigits(picked.getUTCHours())}:${padTwoDigits(picked.getUTCMinutes())}`
    : `${picked.getFullYear()}-${padTwoDigits(picked.getMonth() + 1)}-${padTwoDigits(picked.getDate())}`;
}
