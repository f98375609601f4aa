import { z } from 'zod';
import { enqueueJob } from '../../background/jobs.ts';
import type { ServerContext } from '../../context.ts';
import type { Database } from '../../database/client.ts';
import { gradeRun } from '../grading/gradeRun.ts';
import { attachRevision } from './loadRun.ts';
import { findRun } from './readQueries.ts';
import { runBeforeDeadline } from './runBeforeDeadline.ts';
import { failGradingAttempt, saveGradeResult } from './writeQueries.ts';

export const GRADING_JOB_NAME = 'gradeScenarioRun';

const payloadSchema = z.object({
  profileId: z.string(),
  runId: z.string(),
  gradingAttempt: z.int(),
});

export async function enqueueGradingJob(
  tx: Database,
  payload: z.infer<typeof payloadSchema>,
): Promise<void> {
  // Only the learner retries, because each attempt needs its own deadline.
  await enqueueJob(tx, { name: GRADING_JOB_NAME, payload, maxAttempts: 1 });
}

/** An attempt that is overdue, or whose process dies, is left to `failOverdueGradings`. */
export async function runGradingJob(
  context: ServerContext,
  payload: unknown,
  shutdownSignal: AbortSignal,
): Promise<void> {
  const { db, clock, judge, log } = context;
  const { gradingAttempt, ...key } = payloadSchema.parse(payload);
  const run = await findRun(db, key);
  if (run?.status !== 'grading' || run.gradingAttempt !== gradingAttempt) return;
  const { stepsTaken, chosenCause, gradingDeadlineAt } = run;
  if (!chosenCause || !gradingDeadlineAt || gradingDeadlineAt <= clock.now()) return;

  try {
    const { revision } = await attachRevision(context, run);
    const completedRun = { scenario: revision.content, stepsTaken, chosenCause };
    const result = await runBeforeDeadline(clock, gradingDeadlineAt, (deadlineSignal) =>
      gradeRun(judge, completedRun, AbortSignal.any([deadlineSignal, shutdownSignal])),
    );
    await saveGradeResult(db, run, result, clock.now());
  } catch (error) {
    log.warn({ err: error, runId: run.id, gradingAttempt }, 'Grading failed');
    await failGradingAttempt(db, run);
  }
}
