import { STEP_COUNT } from '@droplight/core/authoring/scenarioSchema';
import { useContext, type ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { Badge } from '../../../components/Badge';
import { ActionButton } from '../../../components/buttons';
import { Glyph } from '../../../components/Glyph';
import { Panel } from '../../../components/Panel';
import { FormChecksContext, GroupProblems } from '../../../forms/FieldProblems';
import { addStep, removeStep, type ScenarioValues } from './scenarioValues';
import { StepFields } from './StepFields';
import { getStepTitle, ROLE_LABELS } from './stepLabels';

interface StepsPanelProps {
  values: ScenarioValues;
  openTestId: string | null;
  onOpen: (testId: string | null) => void;
}

export function StepsPanel({ values, openTestId, onOpen }: StepsPanelProps): ReactElement {
  const { reset } = useFormContext<ScenarioValues>();
  const { problems } = useContext(FormChecksContext);
  const { steps } = values;

  function addAndOpenStep(): void {
    const nextValues = addStep(values);
    reset(nextValues);
    onOpen(nextValues.steps.at(-1)?.testId ?? null);
  }

  return (
    <Panel
      title="Tests"
      description={`${STEP_COUNT.min} to ${STEP_COUNT.max}, in an order that gives nothing away.`}
    >
      <ol className="stack compact">
        {steps.map((step, index) => {
          const isOpen = step.testId === openTestId;
          const hasProblem = problems.some(({ field }) =>
            `${field}.`.startsWith(`steps.${index}.`),
          );
          return (
            <li key={step.testId} className="step">
              <button
                type="button"
                className="row"
                aria-expanded={isOpen}
                onClick={() => onOpen(isOpen ? null : step.testId)}
              >
                <span className="disc">{index + 1}</span>
                <span className="grow">
                  <strong>{getStepTitle(step)}</strong>
                  <span className="caption">
                    {ROLE_LABELS[step.role]} · {step.minutes} min · {step.testId}
                  </span>
                </span>
                {hasProblem && <Badge tone="warning">Unfinished</Badge>}
                <Glyph name={isOpen ? 'chevronUp' : 'chevronDown'} size={16} />
              </button>
              {isOpen && (
                <div className="stack">
                  <StepFields name={`steps.${index}`} step={step} values={values} />
                  {steps.length > STEP_COUNT.min && (
                    <div className="row end">
                      <ActionButton
                        variant="danger"
                        icon="trash"
                        onClick={() => reset(removeStep(values, step.testId))}
                      >
                        Remove this test
                      </ActionButton>
                    </div>
                  )}
                </div>
              )}
            </li>
          );
        })}
      </ol>
      <GroupProblems name="steps" />
      {steps.length < STEP_COUNT.max && (
        <ActionButton variant="link" icon="plus" onClick={addAndOpenStep}>
          Add test
        </ActionButton>
      )}
    </Panel>
  );
}
