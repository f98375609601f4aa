import type { EditableProfile } from '@droplight/core/contract/profile';
import { useState, type ReactElement } from 'react';
import { Button, Column } from '../../../components/atoms';
import { MessageStrip, PickerField, SwitchRow } from '../../../components/molecules';
import { formatTimeOfDay } from '../../../formatting/dates';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useServices } from '../../../hooks/useServices';
import { useNotificationPermission } from './useNotificationPermission';

type ReminderSettings = Pick<EditableProfile, 'reminderOn' | 'reminderTime'>;

interface ReminderFieldsProps {
  value: ReminderSettings;
  onChange: (update: Partial<ReminderSettings>) => void;
}

/**
 * Turning reminders on asks for permission first, and reports the change only if it is granted.
 * The switch is on only while the account wants reminders and this device allows them.
 */
export function ReminderFields({ value, onChange }: ReminderFieldsProps): ReactElement {
  const { DateTimePicker } = useServices();
  const permission = useNotificationPermission();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [hasRequested, setHasRequested] = useState(false);
  const isBlocked = permission.isGranted === false;
  const isActive = value.reminderOn && !isBlocked;

  const enable = useAsyncAction(async () => {
    const isGranted = await permission.request();
    setHasRequested(true);
    if (isGranted) onChange({ reminderOn: true });
  });

  function handlePick(reminderTime: string): void {
    setIsPickerOpen(false);
    onChange({ reminderTime });
  }

  return (
    <Column gap={12}>
      <SwitchRow
        title="Daily reminder"
        detail="One nudge a day, at a time you pick."
        value={isActive || enable.isPending}
        onChange={(isOn) => (isOn ? enable.run() : onChange({ reminderOn: false }))}
      />
      {hasRequested && isBlocked && (
        <MessageStrip
          tone="warning"
          icon="bell"
          message="Notifications are off for Droplight. Allow them in your phone's settings, then turn this on."
        >
          <Button
            label="Open system settings"
            variant="outline"
            trailingIcon="external"
            onPress={() => void permission.openSystemSettings()}
          />
        </MessageStrip>
      )}
      {isActive && (
        <PickerField
          label="Reminder time"
          icon="clock"
          valueText={formatTimeOfDay(value.reminderTime)}
          onPress={() => setIsPickerOpen(true)}
        />
      )}
      {isPickerOpen && (
        <DateTimePicker
          mode="time"
          title="Reminder time"
          value={value.reminderTime}
          onPick={handlePick}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </Column>
  );
}
