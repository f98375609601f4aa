import type { Profile, ProfileUpdate } from '@droplight/core/contract/profile';
import { useState, type ReactElement } from 'react';
import { Card, Divider } from '../../../../components/atoms';
import { PickerField, SectionHeading } from '../../../../components/molecules';
import { changeSettings } from '../../../../store/api/settingsApi';
import { useAppDispatch } from '../../../../store/hooks';
import { ExamDateField } from '../../../shared/profileFields/ExamDateField';
import { ReminderFields } from '../../../shared/profileFields/ReminderFields';
import { TargetAreasSheet } from './TargetAreasSheet';

export function StudyPlanSection({ profile }: { profile: Profile }): ReactElement {
  const dispatch = useAppDispatch();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const saveChange = (change: ProfileUpdate): void => void dispatch(changeSettings(change));

  return (
    <>
      <SectionHeading title="Studying" />
      <Card gap={14}>
        <ReminderFields value={profile} onChange={saveChange} />
        <Divider />
        <PickerField
          label="Target areas"
          icon="target"
          valueText={profile.targetAreas.join(', ')}
          onPress={() => setIsSheetOpen(true)}
        />
        <ExamDateField value={profile.examDate} onChange={(examDate) => saveChange({ examDate })} />
      </Card>
      {isSheetOpen && (
        <TargetAreasSheet
          initialValue={profile.targetAreas}
          onSave={(targetAreas) => saveChange({ targetAreas })}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
