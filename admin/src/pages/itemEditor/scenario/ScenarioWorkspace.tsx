import type { ScenarioDraft } from '@droplight/core/authoring/drafts';
import { useState, type ReactElement } from 'react';
import { Panel } from '../../../components/Panel';
import { CheckboxControl } from '../../../forms/choiceControls';
import { LinesControl, TextControl } from '../../../forms/textControls';
import { DifficultyControl, FocusAreaControl } from '../placementControls';
import { Workspace, type SideTabs } from '../Workspace';
import { CausesPanel } from './CausesPanel';
import { ExpertPathsPanel } from './ExpertPathsPanel';
import { ScenarioPreview } from './ScenarioPreview';
import type { ScenarioValues } from './scenarioValues';
import { StepsPanel } from './StepsPanel';
import { TestPlay } from './TestPlay';

interface ScenarioWorkspaceProps {
  values: ScenarioValues;
  /** Null while the form has errors. */
  draft: ScenarioDraft | null;
  tabs: SideTabs;
}

export function ScenarioWorkspace({ values, draft, tabs }: ScenarioWorkspaceProps): ReactElement {
  const [openTestId, setOpenTestId] = useState<string | null>(null);
  return (
    <Workspace
      tabs={{
        Preview: <ScenarioPreview values={values} openTestId={openTestId} />,
        'Test-play': <TestPlay draft={draft} />,
        ...tabs,
      }}
    >
      <Panel title="Where it belongs">
        <TextControl name="title" label="Title" hint="Name the complaint, never the fault" />
        <div className="field-row">
          <FocusAreaControl />
          <DifficultyControl />
        </div>
        <CheckboxControl
          name="isDaily"
          label="In the Daily Diagnosis pool, and hidden until its first day"
        />
      </Panel>
      <Panel title="The repair order">
        <TextControl name="vehicle" label="Vehicle" hint="Year, type, engine, mileage" rows={1} />
        <TextControl name="complaint" label="Complaint" hint="In the customer's words" rows={2} />
        <LinesControl name="symptoms" label="Symptoms" />
        <TextControl name="recentWork" label="Recent work" rows={1} />
      </Panel>
      <CausesPanel values={values} />
      <StepsPanel values={values} openTestId={openTestId} onOpen={setOpenTestId} />
      <ExpertPathsPanel values={values} />
      <Panel title="Grading and debrief">
        <TextControl
          name="rubricNotes"
          label="Rubric notes"
          hint="For the grader. Learners never see them"
          rows={3}
        />
        <TextControl name="repair" label="Repair" rows={2} />
        <TextControl name="verification" label="Verification" rows={2} />
        <TextControl name="lesson" label="Lesson" rows={1} />
      </Panel>
    </Workspace>
  );
}
