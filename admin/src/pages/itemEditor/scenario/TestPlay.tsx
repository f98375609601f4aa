import { Button } from '@droplight/app/src/components/atoms';
import { EmptyState } from '@droplight/app/src/components/molecules';
import { FindingCard } from '@droplight/app/src/screens/Scenarios/ScenarioRunner/components/FindingCard';
import type { ScenarioDraft } from '@droplight/core/authoring/drafts';
import type { TestPlayRequest } from '@droplight/core/contract/admin/items';
import type { GradeResult } from '@droplight/core/contract/grading';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { requestApi } from '../../../api/requestApi';
import { FailureBanner } from '../../../components/Banner';
import { GradeBreakdown } from '../../../components/GradeBreakdown';
import { useFigureResolver } from '../figures/useFigureResolver';
import { PhoneScreen } from '../PhoneScreen';
import { CauseForm, NextTestForm } from './testPlayForms';

function scrollIntoView(element: HTMLElement | null): void {
  element?.scrollIntoView({ block: 'nearest' });
}

/** Plays the case as it stands in the form, saved or not. */
export function TestPlay({ draft }: { draft: ScenarioDraft | null }): ReactElement {
  const resolveFigure = useFigureResolver();
  const [choices, setChoices] = useState<TestPlayRequest['stepsTaken']>([]);
  const grading = useMutation({
    mutationFn: (request: TestPlayRequest) =>
      requestApi<GradeResult>('POST', '/test-plays', request),
  });

  if (!draft) {
    return (
      <PhoneScreen>
        <EmptyState
          icon="play"
          title="Not ready to play"
          message="Clear the errors in the form. Then you can play the case and get a grade before you publish it."
        />
      </PhoneScreen>
    );
  }

  // A test that was run may since have been removed from the form.
  const takenSteps = choices.flatMap((choice) =>
    draft.steps
      .filter(({ testId }) => testId === choice.testId)
      .map((step) => ({ ...step, ...choice })),
  );
  const stepsTaken = takenSteps.map(({ testId, justification }) => ({ testId, justification }));
  const remainingSteps = draft.steps.filter(
    (step) => !choices.some(({ testId }) => testId === step.testId),
  );

  function updateChoices(nextChoices: typeof choices): void {
    setChoices(nextChoices);
    grading.reset();
  }

  return (
    <PhoneScreen>
      {takenSteps.map((step, index) => (
        <FindingCard
          key={step.testId}
          index={index}
          step={{ ...step, figure: resolveFigure(step.figure) }}
        />
      ))}
      {remainingSteps.length > 0 && (
        <NextTestForm
          key={choices.length}
          steps={remainingSteps}
          onRun={(choice) => updateChoices([...choices, choice])}
        />
      )}
      <CauseForm
        causes={draft.causeOptions}
        isBusy={grading.isPending}
        onGrade={(chosenCause) => grading.mutate({ draft, stepsTaken, chosenCause })}
      />
      <FailureBanner error={grading.error} />
      {grading.data && (
        <div ref={scrollIntoView}>
          <GradeBreakdown result={grading.data} />
        </div>
      )}
      {choices.length > 0 && (
        <Button
          label="Start over"
          variant="neutral"
          icon="refresh"
          onPress={() => updateChoices([])}
        />
      )}
    </PhoneScreen>
  );
}
