import type { AuthoredStep } from '@droplight/core/authoring/scenarioSchema';
import type { StepRequest } from '@droplight/core/contract/scenarios';
import { MAX_JUSTIFICATION_LENGTH } from '@droplight/core/rules/scenarioRuns';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { ActionButton } from '../../../components/buttons';

export function NextTestForm({
  steps,
  onRun,
}: {
  steps: AuthoredStep[];
  onRun: (choice: StepRequest) => void;
}): ReactElement {
  const { register, handleSubmit } = useForm<StepRequest>({
    defaultValues: { testId: '', justification: '' },
  });
  return (
    <form className="card stack compact" onSubmit={handleSubmit((choice) => onRun(choice))}>
      <h2>Run a test</h2>
      <select aria-label="Test to run" required {...register('testId')}>
        <option value="">Choose a test</option>
        {steps.map(({ testId, label }) => (
          <option key={testId} value={testId}>
            {label}
          </option>
        ))}
      </select>
      <textarea
        aria-label="Your reason"
        placeholder="Why this test?"
        rows={2}
        maxLength={MAX_JUSTIFICATION_LENGTH}
        {...register('justification')}
      />
      <ActionButton type="submit" variant="strong" icon="play">
        Run the test
      </ActionButton>
    </form>
  );
}

interface CauseFormProps {
  causes: string[];
  isBusy: boolean;
  onGrade: (chosenCause: string) => void;
}

export function CauseForm({ causes, isBusy, onGrade }: CauseFormProps): ReactElement {
  const { register, handleSubmit } = useForm({ defaultValues: { chosenCause: '' } });
  return (
    <form
      className="card stack compact"
      onSubmit={handleSubmit(({ chosenCause }) => onGrade(chosenCause))}
    >
      <h2>Name the cause</h2>
      <select aria-label="Your diagnosis" required {...register('chosenCause')}>
        <option value="">Choose a cause</option>
        {causes.map((cause) => (
          <option key={cause} value={cause}>
            {cause}
          </option>
        ))}
      </select>
      <ActionButton type="submit" icon="sparkle" isBusy={isBusy}>
        Grade this run
      </ActionButton>
    </form>
  );
}
