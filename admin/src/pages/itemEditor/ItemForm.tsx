import type { ItemKind } from '@droplight/core/authoring/drafts';
import type { ItemDetail } from '@droplight/core/contract/admin/items';
import { useState, type ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { Navigate } from 'react-router';
import { Banner } from '../../components/Banner';
import { ActionButton } from '../../components/buttons';
import { FormChecksContext } from '../../forms/FieldProblems';
import { getItemPath } from '../../itemSections';
import { AnswerStatsPanel } from './AnswerStatsPanel';
import { toFormValues } from './formValues';
import { HistoryPanel } from './HistoryPanel';
import { ItemHeading } from './ItemHeading';
import { ItemReports } from './ItemReports';
import { LeaveGuard } from './LeaveGuard';
import { MultipleChoiceWorkspace } from './multipleChoice/MultipleChoiceWorkspace';
import { SaveBar } from './SaveBar';
import { ScenarioWorkspace } from './scenario/ScenarioWorkspace';
import { useItemEditor } from './useItemEditor';
import type { SideTabs } from './Workspace';

export function ItemForm({ kind, item }: { kind: ItemKind; item?: ItemDetail }): ReactElement {
  const editor = useItemEditor(kind, item);
  const { form, values, draft, problems, save } = editor;
  const [isSubmitted, setIsSubmitted] = useState(false);

  if (!item && save.data)
    return <Navigate to={getItemPath({ kind, key: save.data.key })} replace />;

  function submitDraft(baseVersion: number): void {
    setIsSubmitted(!draft);
    if (draft) save.mutate({ draft, baseVersion });
  }

  const tabs: SideTabs = {};
  if (item && item.draft.kind !== 'scenario')
    tabs.Answers = <AnswerStatsPanel question={item.draft} stats={item.stats} />;
  if (item)
    tabs.History = (
      <HistoryPanel
        history={item.history}
        onLoad={(version) => form.reset(toFormValues(version))}
      />
    );

  return (
    <FormProvider {...form}>
      <FormChecksContext value={{ problems, isSubmitted }}>
        <ItemHeading kind={kind} item={item} />
        {editor.isRecovered && (
          <Banner
            tone="info"
            actions={<ActionButton onClick={editor.discardChanges}>Discard them</ActionButton>}
          >
            Your unsaved changes from earlier are back in the form.
          </Banner>
        )}
        {item && <ItemReports reference={{ kind, key: item.key }} />}
        {values.kind === 'scenario' ? (
          <ScenarioWorkspace
            values={values}
            draft={draft?.kind === 'scenario' ? draft : null}
            tabs={tabs}
          />
        ) : (
          <MultipleChoiceWorkspace values={values} tabs={tabs} />
        )}
        <SaveBar editor={editor} item={item} onSave={submitDraft} />
        {editor.isDirty && <LeaveGuard onDiscard={editor.discardChanges} />}
      </FormChecksContext>
    </FormProvider>
  );
}
