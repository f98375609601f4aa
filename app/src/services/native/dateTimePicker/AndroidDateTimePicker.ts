import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import type { DateTimePickerProps } from '../../dateTimePicker';
import { createPickerOptions, formatPickedValue } from './pickerValues';

/** Shows the system dialog. The library's component would reset it on every parent render. */
export function AndroidDateTimePicker({
  mode,
  value,
  minDate,
  onPick,
  onCancel,
}: DateTimePickerProps): null {
  const handlePick = useEffectEvent((picked: Date) => onPick(formatPickedValue(mode, picked)));
  const handleCancel = useEffectEvent(() => onCancel());

  useEffect(() => {
    DateTimePickerAndroid.open({
      ...createPickerOptions(mode, value, minDate),
      onValueChange: (_event, picked) => handlePick(picked),
      onDismiss: () => handleCancel(),
      onError: () => handleCancel(),
    });
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode, value, minDate]);

  return null;
}
