import { TOOLS } from '@droplight/app/src/screens/Scenarios/tools';
import type { Hazard } from '@droplight/core/authoring/scenarioSchema';
import type { ReactElement } from 'react';
import {
  Checkbox,
  CheckboxControl,
  CheckboxGroupControl,
  SelectControl,
  toChoices,
} from '../../../forms/choiceControls';
import { GroupProblems } from '../../../forms/FieldProblems';
import { LinesControl, NumberControl, TextControl } from '../../../forms/textControls';
import { useField } from '../../../forms/useField';
import { FigureFields } from '../figures/FigureFields';
import type { ScenarioValues, StepValues } from './scenarioValues';
import { getStepTitle, ROLE_LABELS } from './stepLabels';

const TOOL_CHOICES = Object.entries(TOOLS).map(([value, { label }]) => ({ value, label }));
const SEVERITY_CHOICES = toChoices({
  careless: 'Careless: costs safety points',
  dangerous: 'Dangerous: also caps the grade',
});

interface StepFieldsProps {
  /** The dotted path of `step`. */
  name: string;
  step: StepValues;
  values: ScenarioValues;
}

function SafetyFields({ name, step, values }: StepFieldsProps): ReactElement {
  const [hazard, setHazard] = useField<Hazard | null | undefined>(`${name}.hazard`);
  const precautionChoices = values.steps
    .filter(({ testId }) => testId !== step.testId)
    .map((other) => ({ value: other.testId, label: getStepTitle(other) }));
  return (
    <>
      <Checkbox
        label="This test can be unsafe"
        isChecked={Boolean(hazard)}
        onChange={(isChecked) =>
          setHazard(isChecked ? { severity: 'careless', description: '' } : null)
        }
      />
      {hazard && (
        <>
          <SelectControl
            name={`${name}.hazard.severity`}
            label="Severity"
            choices={SEVERITY_CHOICES}
          />
          <TextControl
            name={`${name}.hazard.description`}
            label="Hazard"
            hint="With no precaution, it always applies"
            rows={2}
          />
        </>
      )}
      {(hazard || step.precautions.length > 0) && (
        <CheckboxGroupControl
          name={`${name}.precautions`}
          label="Must come first"
          choices={precautionChoices}
        />
      )}
    </>
  );
}

export function StepFields(props: StepFieldsProps): ReactElement {
  const { name, values } = props;
  const rivalChoices = values.causeOptions
    .map((cause, index) => ({ value: index, label: cause || `Cause ${index + 1}` }))
    .filter(({ value }) => value !== values.rootCause);
  return (
    <>
      <GroupProblems name={name} />
      <TextControl name={`${name}.label`} label="Label" hint="What the learner picks" rows={1} />
      <div className="field-row">
        <SelectControl name={`${name}.role`} label="Role" choices={toChoices(ROLE_LABELS)} />
        <SelectControl name={`${name}.tool`} label="Tool" choices={TOOL_CHOICES} />
        <NumberControl name={`${name}.minutes`} label="Minutes" />
      </div>
      <h3>What it shows</h3>
      <TextControl
        name={`${name}.finding`}
        label="Finding"
        hint="The reading and its specification, not a verdict"
        rows={2}
      />
      <TextControl
        name={`${name}.interpretation`}
        label="Interpretation"
        hint="For the debrief"
        rows={1}
      />
      <CheckboxGroupControl name={`${name}.rulesOut`} label="Rules out" choices={rivalChoices} />
      <CheckboxControl name={`${name}.confirms`} label="This finding confirms the root cause" />
      <FigureFields name={`${name}.figure`} />
      <h3>Why run it</h3>
      <TextControl name={`${name}.expertReason`} label="Expert's reason" rows={1} />
      <LinesControl name={`${name}.ideas`} label="Sound reasons" />
      <LinesControl name={`${name}.misconceptions`} label="Common mistakes" />
      <h3>Safety</h3>
      <SafetyFields {...props} />
    </>
  );
}
