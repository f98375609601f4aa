import NativeDateTimePicker from '@react-native-community/datetimepicker';
import { useState, type ReactElement } from 'react';
import { Button, Column } from '../../../components/atoms';
import { BottomSheet } from '../../../components/organisms';
import type { DateTimePickerProps } from '../../dateTimePicker';
import { createPickerOptions, formatPickedValue } from './pickerValues';

/** Shows the system wheels in a sheet. iOS has no dialog for them and reports every movement. */
export function IosDateTimePicker(props: DateTimePickerProps): ReactElement {
  const { mode, title, value, minDate, onPick, onCancel } = props;
  const [draft, setDraft] = useState(value);
  return (
    <BottomSheet
      title={title}
      icon={mode === 'date' ? 'calendar' : 'clock'}
      onClose={onCancel}
      footer={<Button label="Done" onPress={() => onPick(draft)} />}
    >
      <Column align="center">
        <NativeDateTimePicker
          {...createPickerOptions(mode, draft, minDate)}
          accessibilityLabel={title}
          display="spinner"
          onValueChange={(_event, picked) => setDraft(formatPickedValue(mode, picked))}
        />
      </Column>
    </BottomSheet>
  );
}
