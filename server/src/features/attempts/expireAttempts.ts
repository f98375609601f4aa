import { isPastGracePeriod, SUBMIT_GRACE_MS } from '@droplight/core/rules/testTiming';
import type { ServerContext } from '../../context.ts';
import { loadAttempt, type LoadedAttempt } from './loadAttempt.ts';
import { selectExpiredAttempts } from './readQueries.ts';
import { recordResult } from './recordResult.ts';

/** Submits an open attempt that is past its grace period. Returns true if `attempt` is now stale. */
export async function closeIfExpired(
  { db, clock }: ServerContext,
  attempt: LoadedAttempt,
): Promise<boolean> {
  const { status, deadlineAt } = attempt;
  if (status !== 'in_progress' || !deadlineAt || !isPastGracePeriod(deadlineAt, clock.now()))
    return false;
  await recordResult(db, attempt, { submittedAt: deadlineAt, isAmendable: true });
  return true;
}

export async function closeExpiredAttempts(context: ServerContext): Promise<void> {
  const cutoff = new Date(context.clock.now().getTime() - SUBMIT_GRACE_MS);
  for (const { id, profileId } of await selectExpiredAttempts(context.db, { cutoff })) {
    await closeIfExpired(context, await loadAttempt(context, profileId, id));
  }
}
