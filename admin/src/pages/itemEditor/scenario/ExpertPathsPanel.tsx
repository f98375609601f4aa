import type { ReactElement } from 'react';
import { GlyphButton } from '../../../components/buttons';
import { Panel } from '../../../components/Panel';
import { ListControl } from '../../../forms/ListControl';
import { useField } from '../../../forms/useField';
import type { ScenarioValues, StepValues } from './scenarioValues';
import { getStepTitle } from './stepLabels';

function PathFields({ name, steps }: { name: string; steps: StepValues[] }): ReactElement {
  const [path = [], setPath] = useField<string[] | undefined>(name);
  const pathSteps = path.flatMap((testId) => steps.find((step) => step.testId === testId) ?? []);
  return (
    <div className="stack compact">
      {pathSteps.map((step, index) => (
        <div key={step.testId} className="row compact">
          <span className="disc">{index + 1}</span>
          <span className="grow">{getStepTitle(step)}</span>
          <GlyphButton
            icon="chevronUp"
            label={`Move ${step.testId} earlier`}
            disabled={index === 0}
            onClick={() => setPath(path.toSpliced(index, 1).toSpliced(index - 1, 0, step.testId))}
          />
          <GlyphButton
            icon="close"
            label={`Take ${step.testId} off the path`}
            onClick={() => setPath(path.toSpliced(index, 1))}
          />
        </div>
      ))}
      <select
        aria-label="Add the next test"
        value=""
        onChange={({ target }) => setPath([...path, target.value])}
      >
        <option value="" disabled>
          Add the next test
        </option>
        {steps
          .filter(({ testId }) => !path.includes(testId))
          .map((step) => (
            <option key={step.testId} value={step.testId}>
              {getStepTitle(step)}
            </option>
          ))}
      </select>
    </div>
  );
}

export function ExpertPathsPanel({ values }: { values: ScenarioValues }): ReactElement {
  return (
    <Panel
      title="Expert paths"
      description="Each one safely proves the root cause. Efficiency is graded against the nearest."
    >
      <ListControl name="expertPaths" noun="path" emptyItem={[]}>
        {(name) => <PathFields name={name} steps={values.steps} />}
      </ListControl>
    </Panel>
  );
}
