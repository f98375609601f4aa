import { AREA_CODES, type AreaCode } from '@droplight/core/rules/areas';
import { getTargetAreasError } from '@droplight/core/rules/inputs';
import { useState, type ReactElement } from 'react';
import { Button } from '../../../../components/atoms';
import { BottomSheet } from '../../../../components/organisms';
import { TargetAreasField } from '../../../shared/profileFields/TargetAreasField';

interface TargetAreasSheetProps {
  initialValue: AreaCode[];
  onSave: (targetAreas: AreaCode[]) => void;
  onClose: () => void;
}

export function TargetAreasSheet({
  initialValue,
  onSave,
  onClose,
}: TargetAreasSheetProps): ReactElement {
  const [draft, setDraft] = useState(initialValue);
  const error = getTargetAreasError(draft);

  function handleSave(): void {
    onSave(AREA_CODES.filter((code) => draft.includes(code)));
    onClose();
  }

  return (
    <BottomSheet
      title="Target areas"
      subtitle="These go on your Home. All eight stay open."
      icon="target"
      onClose={onClose}
      footer={<Button label="Save" isDisabled={error !== null} onPress={handleSave} />}
    >
      <TargetAreasField value={draft} error={error} onChange={setDraft} />
    </BottomSheet>
  );
}
