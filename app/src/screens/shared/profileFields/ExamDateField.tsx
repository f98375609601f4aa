import { useState, type ReactElement } from 'react';
import { PickerField } from '../../../components/molecules';
import { formatCalendarDate } from '../../../formatting/dates';
import { useServices } from '../../../hooks/useServices';
import { useToday } from '../../../hooks/useToday';

export function ExamDateField({
  value,
  onChange,
}: {
  value: string | null;
  onChange: (examDate: string | null) => void;
}): ReactElement {
  const { DateTimePicker } = useServices();
  const today = useToday();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function handlePick(examDate: string): void {
    setIsPickerOpen(false);
    onChange(examDate);
  }

  return (
    <>
      <PickerField
        label="Exam date"
        icon="calendar"
        valueText={value ? formatCalendarDate(value) : 'Not booked yet'}
        onPress={() => setIsPickerOpen(true)}
        onClear={value ? () => onChange(null) : undefined}
      />
      {isPickerOpen && (
        <DateTimePicker
          mode="date"
          title="Exam date"
          value={value && value > today ? value : today}
          minDate={today}
          onPick={handlePick}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
