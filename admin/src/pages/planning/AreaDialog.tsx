import { parseWithProblems } from '@droplight/core/authoring/checkDraft';
import {
  MAX_FOCUS_AREA_COUNT,
  saveAreaRequestSchema,
  type AreaPlan,
  type SaveAreaRequest,
} from '@droplight/core/contract/admin/planning';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { FormProvider, useForm, useWatch } from 'react-hook-form';
import { requestApi } from '../../api/requestApi';
import { AreaBadge } from '../../components/Badge';
import { FailureBanner } from '../../components/Banner';
import { ActionButton } from '../../components/buttons';
import { ModalDialog } from '../../components/ModalDialog';
import { FormChecksContext, GroupProblems } from '../../forms/FieldProblems';
import { NumberControl, TextControl } from '../../forms/textControls';
import { useField } from '../../forms/useField';

function FocusAreaFields({ area }: { area: AreaPlan }): ReactElement {
  const [focusAreas, setFocusAreas] = useField<SaveAreaRequest['focusAreas']>('focusAreas');

  function addFocusArea(): void {
    const letter = String.fromCharCode('A'.charCodeAt(0) + focusAreas.length);
    setFocusAreas([...focusAreas, { code: `${area.code}.${letter}`, name: '', questionCount: 0 }]);
  }

  return (
    <fieldset className="stack compact">
      <legend className="field-label">Focus areas, and their questions per full test</legend>
      {focusAreas.map(({ code }, index) => (
        <div key={code} className="focus-area-row">
          <AreaBadge code={code} />
          <TextControl name={`focusAreas.${index}.name`} label={`${code} name`} isLabelHidden />
          <NumberControl
            name={`focusAreas.${index}.questionCount`}
            label={`${code} count`}
            isLabelHidden
          />
        </div>
      ))}
      <GroupProblems name="focusAreas" />
      <div className="row">
        {focusAreas.length < MAX_FOCUS_AREA_COUNT && (
          <ActionButton variant="link" icon="plus" onClick={addFocusArea}>
            Add focus area
          </ActionButton>
        )}
        {focusAreas.length > area.focusAreas.length && (
          <ActionButton
            variant="link"
            icon="minus"
            onClick={() => setFocusAreas(focusAreas.slice(0, -1))}
          >
            Remove the last one
          </ActionButton>
        )}
      </div>
    </fieldset>
  );
}

export function AreaDialog({
  area,
  onClose,
}: {
  area: AreaPlan;
  onClose: () => void;
}): ReactElement {
  const form = useForm<SaveAreaRequest>({ defaultValues: area });
  const { value: request, problems } = parseWithProblems(
    saveAreaRequestSchema,
    useWatch({ control: form.control }),
  );
  const save = useMutation({
    mutationFn: (body: SaveAreaRequest) => requestApi('PUT', `/areas/${area.code}`, body),
    onSuccess: onClose,
  });

  return (
    <ModalDialog title={`Edit area ${area.code}`} isWide onClose={onClose}>
      <FormProvider {...form}>
        <FormChecksContext value={{ problems, isSubmitted: form.formState.isSubmitted }}>
          <form
            className="stack"
            onSubmit={form.handleSubmit(() => request && save.mutate(request))}
          >
            <TextControl name="name" label="Name" />
            <div className="field-row">
              <NumberControl name="fullTestLength" label="Questions in a full test" />
              <NumberControl name="timeLimitMin" label="Time limit in minutes" />
              <TextControl name="blueprintEdition" label="Blueprint edition" />
            </div>
            <FocusAreaFields area={area} />
            <FailureBanner error={save.error} />
            <footer className="row">
              <p className="caption grow">
                Tests that have started keep their questions and deadline.
              </p>
              <ActionButton onClick={onClose}>Cancel</ActionButton>
              <ActionButton type="submit" variant="primary" isBusy={save.isPending}>
                Save area
              </ActionButton>
            </footer>
          </form>
        </FormChecksContext>
      </FormProvider>
    </ModalDialog>
  );
}
