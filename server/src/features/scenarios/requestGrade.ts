import type { GradeRequest, ScenarioRun } from '@droplight/core/contract/scenarios';
import { GRADING_TIMEOUT_MS } from '@droplight/core/rules/scenarioRuns';
import type { ServerContext } from '../../context.ts';
import { runInTransaction } from '../../database/client.ts';
import { ApiError } from '../../http/apiError.ts';
import type { Requester } from '../../http/requester.ts';
import { recordActivity } from '../progress/recordActivity.ts';
import { enqueueGradingJob } from './gradingJob.ts';
import { loadRun } from './loadRun.ts';
import { toScenarioRun } from './runViews.ts';
import { updateRun } from './writeQueries.ts';

/**
 * Queues grading and returns at once. The first call freezes the steps and `chosenCause`. A later
 * call queues it again only if the run is `grade_failed`.
 */
export function requestGrade(
  { pool, content, clock }: ServerContext,
  { profileId, timeZone }: Requester,
  runId: string,
  { chosenCause }: GradeRequest,
): Promise<ScenarioRun> {
  return runInTransaction(pool, async (tx) => {
    const key = { profileId, runId };
    const { run, revision } = await loadRun({ db: tx, content }, key, { shouldLock: true });
    if (run.status === 'grading' || run.status === 'graded')
      return toScenarioRun({ run, revision });

    const now = clock.now();
    if (run.status === 'in_progress') {
      if (!revision.content.causeOptions.some((cause) => cause === chosenCause)) {
        throw new ApiError(400, 'unknown_cause', 'Pick one of the listed causes.');
      }
      await recordActivity(tx, profileId, [{ occurredAt: now, timeZone }]);
    }

    const updated = await updateRun(tx, runId, {
      status: 'grading',
      chosenCause: run.chosenCause ?? chosenCause,
      submittedAt: run.submittedAt ?? now,
      gradingAttempt: run.gradingAttempt + 1,
      gradingDeadlineAt: new Date(now.getTime() + GRADING_TIMEOUT_MS),
    });
    await enqueueGradingJob(tx, { ...key, gradingAttempt: updated.gradingAttempt });
    return toScenarioRun({ run: updated, revision });
  });
}
