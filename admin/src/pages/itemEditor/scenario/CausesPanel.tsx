import { CAUSE_COUNT } from '@droplight/core/authoring/scenarioSchema';
import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { ActionButton, GlyphButton } from '../../../components/buttons';
import { Panel } from '../../../components/Panel';
import { IndexRadio } from '../../../forms/choiceControls';
import { GroupProblems } from '../../../forms/FieldProblems';
import { TextControl } from '../../../forms/textControls';
import { removeCause, type ScenarioValues } from './scenarioValues';

export function CausesPanel({ values }: { values: ScenarioValues }): ReactElement {
  const { reset, setValue } = useFormContext<ScenarioValues>();
  const { causeOptions } = values;
  return (
    <Panel
      title="Causes"
      description={`${CAUSE_COUNT.min} to ${CAUSE_COUNT.max} that fit the complaint. Click a number to make it the root cause.`}
    >
      <div className="stack compact">
        {causeOptions.map((_cause, index) => (
          <div key={index} className="row top">
            <IndexRadio
              name="rootCause"
              index={index}
              marker={String(index + 1)}
              label={`Cause ${index + 1} is the root cause`}
            />
            <div className="grow">
              <TextControl
                name={`causeOptions.${index}`}
                label={`Cause ${index + 1}`}
                isLabelHidden
              />
            </div>
            <GlyphButton
              icon="trash"
              label={`Remove cause ${index + 1}`}
              disabled={causeOptions.length <= CAUSE_COUNT.min}
              onClick={() => reset(removeCause(values, index))}
            />
          </div>
        ))}
        <GroupProblems name="causeOptions" />
        <GroupProblems name="rootCause" isTouched={false} />
        {causeOptions.length < CAUSE_COUNT.max && (
          <ActionButton
            variant="link"
            icon="plus"
            onClick={() => setValue('causeOptions', [...causeOptions, ''])}
          >
            Add cause
          </ActionButton>
        )}
      </div>
    </Panel>
  );
}
