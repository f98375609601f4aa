import type { EditableProfile } from '@droplight/core/contract/profile';
import { getDisplayNameError, getTargetAreasError } from '@droplight/core/rules/inputs';
import { useState, type ReactElement } from 'react';
import { Button, DoubleTapGuard } from '../../../components/atoms';
import { InlineError, LabeledBar } from '../../../components/molecules';
import { EntryLayout } from '../../../components/templates';
import { useAndroidBack } from '../../../hooks/useAndroidBack';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useGetProfileQuery, useUpdateProfileMutation } from '../../../store/api/accountApi';
import { useAppDispatch } from '../../../store/hooks';
import { signOut } from '../../../store/session/sessionThunks';
import { DisplayNameField } from '../../shared/profileFields/DisplayNameField';
import { ExamDateField } from '../../shared/profileFields/ExamDateField';
import { ReminderFields } from '../../shared/profileFields/ReminderFields';
import { RoleField } from '../../shared/profileFields/RoleField';
import { TargetAreasField } from '../../shared/profileFields/TargetAreasField';

const STEPS = [
  {
    title: 'About you',
    subtitle: "Three quick steps and you're in.",
    getError: ({ displayName }: EditableProfile) => getDisplayNameError(displayName),
  },
  {
    title: 'Your tests',
    subtitle: 'Pick the ones to track. All eight stay open.',
    getError: ({ targetAreas }: EditableProfile) => getTargetAreasError(targetAreas),
  },
  {
    title: 'Your schedule',
    subtitle: 'Both are optional. Change them in Settings.',
    getError: () => null,
  },
];

export function StudySetupScreen(): ReactElement | null {
  const dispatch = useAppDispatch();
  const { data: profile } = useGetProfileQuery();
  const [updateProfile] = useUpdateProfileMutation();
  const [changes, setChanges] = useState<Partial<EditableProfile>>({});
  const [stepIndex, setStepIndex] = useState(0);
  const [isErrorVisible, setIsErrorVisible] = useState(false);
  const save = useAsyncAction(() => updateProfile(changes).unwrap());
  const leave = useAsyncAction(() => dispatch(signOut()));
  const handleBack = stepIndex > 0 ? () => setStepIndex(stepIndex - 1) : undefined;
  useAndroidBack(handleBack);

  const step = STEPS[stepIndex];
  if (!profile || !step) return null;
  const draft = { ...profile, ...changes };
  const stepError = step.getError(draft);
  const visibleError = isErrorVisible ? stepError : null;
  const isLastStep = stepIndex === STEPS.length - 1;

  function applyChange(update: Partial<EditableProfile>): void {
    setChanges((previous) => ({ ...previous, ...update }));
  }

  function handleContinue(): void {
    setIsErrorVisible(stepError !== null);
    if (stepError) return;
    if (isLastStep) save.run();
    else setStepIndex(stepIndex + 1);
  }

  const finishLabel = save.canRetry ? 'Retry' : 'Start studying';
  const footer = (
    <>
      {save.error && <InlineError message={save.error.message} />}
      <DoubleTapGuard>
        <Button
          label={isLastStep ? finishLabel : 'Continue'}
          variant="strong"
          shape="capsule"
          isLoading={save.isPending}
          onPress={handleContinue}
        />
      </DoubleTapGuard>
    </>
  );
  return (
    <EntryLayout
      key={stepIndex}
      title={step.title}
      subtitle={step.subtitle}
      footer={footer}
      onBack={handleBack}
    >
      <LabeledBar
        label="Setup"
        valueText={`Step ${stepIndex + 1} of ${STEPS.length}`}
        percent={(100 * (stepIndex + 1)) / STEPS.length}
      />
      {stepIndex === 0 && (
        <>
          <DisplayNameField
            value={draft.displayName}
            error={visibleError}
            onChange={(displayName) => applyChange({ displayName })}
          />
          <RoleField value={draft.role} onChange={(role) => applyChange({ role })} />
          <Button
            label="Use another account"
            variant="link"
            isLoading={leave.isPending}
            onPress={() => leave.run()}
          />
        </>
      )}
      {stepIndex === 1 && (
        <TargetAreasField
          value={draft.targetAreas}
          error={visibleError}
          onChange={(targetAreas) => applyChange({ targetAreas })}
        />
      )}
      {isLastStep && (
        <>
          <ExamDateField
            value={draft.examDate}
            onChange={(examDate) => applyChange({ examDate })}
          />
          <ReminderFields value={draft} onChange={applyChange} />
        </>
      )}
    </EntryLayout>
  );
}
