import { useState, type ReactElement } from 'react';
import { Button } from '../../../app/src/components/atoms';
import { BottomSheet } from '../../../app/src/components/organisms';
import type { DateTimePickerProps } from '../../../app/src/services/dateTimePicker';
import { FONT_FAMILIES, RADII, useAppTheme } from '../../../app/src/theme';

export function BrowserDateTimePicker({
  mode,
  title,
  value,
  minDate = '',
  onPick,
  onCancel,
}: DateTimePickerProps): ReactElement {
  const { colors } = useAppTheme();
  const [draft, setDraft] = useState(value);
  const style = {
    padding: 14,
    border: `1px solid ${colors.controlOutline}`,
    borderRadius: RADII.inset,
    font: `17px ${FONT_FAMILIES.medium}`,
    color: colors.heading,
    background: colors.card,
  };
  return (
    <BottomSheet
      title={title}
      icon={mode === 'date' ? 'calendar' : 'clock'}
      onClose={onCancel}
      footer={
        <Button
          label="Done"
          isDisabled={draft === '' || draft < minDate}
          onPress={() => onPick(draft)}
        />
      }
    >
      <input
        aria-label={title}
        type={mode}
        min={minDate}
        max="2999-12-31"
        value={draft}
        onChange={(event) => setDraft(event.target.value)}
        style={style}
      />
    </BottomSheet>
  );
}
