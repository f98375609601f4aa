import type { ScenarioRun, StepRequest } from '@droplight/core/contract/scenarios';
import type { ServerContext } from '../../context.ts';
import { runInTransaction } from '../../database/client.ts';
import { ApiError } from '../../http/apiError.ts';
import { loadRun } from './loadRun.ts';
import type { RunKey } from './readQueries.ts';
import { toScenarioRun } from './runViews.ts';
import { updateRun } from './writeQueries.ts';

/** Appends a step and reveals its finding. A repeated test keeps its first justification. */
export function recordStep(
  { pool, content }: ServerContext,
  key: RunKey,
  step: StepRequest,
): Promise<ScenarioRun> {
  const isRequestedTest = ({ testId }: { testId: string }): boolean => testId === step.testId;

  return runInTransaction(pool, async (tx) => {
    const { run, revision } = await loadRun({ db: tx, content }, key, { shouldLock: true });
    if (run.stepsTaken.some(isRequestedTest)) return toScenarioRun({ run, revision });
    if (run.status !== 'in_progress') {
      throw new ApiError(409, 'run_submitted', "You've already named the cause of this case.");
    }
    if (!revision.content.steps.some(isRequestedTest)) {
      throw new ApiError(400, 'unknown_test', "That test isn't part of this case.");
    }
    const updated = await updateRun(tx, run.id, { stepsTaken: [...run.stepsTaken, step] });
    return toScenarioRun({ run: updated, revision });
  });
}
