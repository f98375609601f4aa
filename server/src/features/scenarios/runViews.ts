import type { RunSummary, ScenarioRun, TakenStep } from '@droplight/core/contract/scenarios';
import { buildDebrief } from './buildDebrief.ts';
import type { ContentSource, LoadedRun } from './loadRun.ts';
import type { RunSummaryRow } from './readQueries.ts';
import { toRepairOrder, toTestOption } from './scenarioViews.ts';

function listTakenSteps({ run, revision }: LoadedRun): TakenStep[] {
  return run.stepsTaken.map(({ testId, justification }) => {
    const step = revision.content.steps.find((candidate) => candidate.testId === testId);
    if (!step) throw new Error(`Run ${run.id} references unknown testId "${testId}"`);
    return { ...toTestOption(step), justification, finding: step.finding, figure: step.figure };
  });
}

/** Reveals only the findings of recorded steps, and the root cause only with the grade. */
export function toScenarioRun({ run, revision }: LoadedRun): ScenarioRun {
  const { status, stepsTaken, chosenCause, result } = run;
  const fields = {
    id: run.id,
    scenarioId: run.scenarioId,
    isDaily: run.isDaily,
    createdAt: run.createdAt.toISOString(),
    scenario: toRepairOrder(revision),
    tests: revision.content.steps.map(toTestOption),
    causeOptions: revision.content.causeOptions,
    stepsTaken: listTakenSteps({ run, revision }),
  };
  if (status === 'in_progress') return { ...fields, status };
  if (chosenCause === null) throw new Error(`Run ${run.id} is ${status} but has no chosenCause`);
  if (status !== 'graded') return { ...fields, status, chosenCause };
  if (result === null) throw new Error(`Run ${run.id} is graded but has no result`);

  const { grade, rubric, feedback, ledger, judge } = result;
  const debrief = buildDebrief({ scenario: revision.content, stepsTaken, chosenCause }, result);
  return { ...fields, status, chosenCause, grade, rubric, feedback, ledger, judge, debrief };
}

export async function summarizeRuns(
  { db, content }: ContentSource,
  rows: RunSummaryRow[],
): Promise<RunSummary[]> {
  const revisionIds = rows.map(({ revisionId }) => revisionId);
  const revisions = await content.getRevisions(db, 'scenario', revisionIds);
  return rows.map(({ revisionId, createdAt, ...fields }, index) => {
    const revision = revisions[index];
    if (!revision) throw new Error(`Run ${fields.id} references unknown revision ${revisionId}`);
    return {
      ...fields,
      createdAt: createdAt.toISOString(),
      areaCode: revision.areaCode,
      title: revision.content.title,
    };
  });
}
