import { TECHNICIAN_OPTIONS, type QuestionFormat } from '@droplight/core/rules/questionFormat';
import type { ReactElement } from 'react';
import { Panel } from '../../../components/Panel';
import { SelectControl, toChoices } from '../../../forms/choiceControls';
import { TextControl } from '../../../forms/textControls';
import { useField } from '../../../forms/useField';
import { FigureFields } from '../figures/FigureFields';
import type { MultipleChoiceValues } from '../formValues';
import { DifficultyControl, FocusAreaControl } from '../placementControls';
import { Workspace, type SideTabs } from '../Workspace';
import { MultipleChoicePreview } from './MultipleChoicePreview';
import { OptionFields } from './OptionFields';

const POOL_CHOICES = toChoices({ practice: 'Practice', exam: 'Exam' });

const FORMAT_CHOICES = toChoices({
  direct: 'Direct',
  completion: 'Completion',
  technicians: 'Technicians',
  except: 'EXCEPT',
  least: 'LEAST likely',
} satisfies Record<QuestionFormat, string>);

function FormatControl(): ReactElement {
  const [options, setOptions] = useField<string[]>('options');

  function fillTechnicianOptions(format: string): void {
    if (format === 'technicians' && options.every((option) => option === ''))
      setOptions([...TECHNICIAN_OPTIONS]);
  }

  return (
    <SelectControl
      name="format"
      label="Format"
      choices={FORMAT_CHOICES}
      onChange={fillTechnicianOptions}
    />
  );
}

export function MultipleChoiceWorkspace({
  values,
  tabs,
}: {
  values: MultipleChoiceValues;
  tabs: SideTabs;
}): ReactElement {
  const isCard = values.kind === 'flashcard';
  return (
    <Workspace tabs={{ Preview: <MultipleChoicePreview values={values} />, ...tabs }}>
      <Panel title="Where it belongs">
        <FocusAreaControl />
        <div className="field-row">
          {!isCard && <SelectControl name="pool" label="Pool" choices={POOL_CHOICES} />}
          <FormatControl />
          <DifficultyControl />
        </div>
        <TextControl name="topic" label="Topic" hint="Optional" />
      </Panel>
      {isCard && (
        <Panel title="The card">
          <TextControl name="concept" label="Concept" />
          <TextControl name="cardExplanation" label="Card explanation" rows={5} />
        </Panel>
      )}
      <Panel title={isCard ? 'The quiz' : 'The question'}>
        <TextControl name="stem" label="Question" rows={3} />
        <OptionFields correctIndex={values.correctIndex} />
        <TextControl
          name="explanation"
          label="Explanation"
          hint="Why the answer is right"
          rows={3}
        />
        <TextControl name="takeaway" label="Takeaway" rows={1} isOptional />
      </Panel>
      <div className="card stack">
        <FigureFields name="figure" />
      </div>
    </Workspace>
  );
}
