import type { Attempt } from '@droplight/core/contract/attempts';
import type { ServerContext } from '../../context.ts';
import { retryOnConflict } from '../../database/retryOnConflict.ts';
import { toAbandonedAttempt, toOpenAttempt, toSubmittedAttempt } from './attemptViews.ts';
import { closeIfExpired } from './expireAttempts.ts';
import { loadAttempt } from './loadAttempt.ts';
import { recordResult } from './recordResult.ts';

export function getAttempt(
  context: ServerContext,
  profileId: string,
  id: string,
): Promise<Attempt> {
  return retryOnConflict(async () => {
    const attempt = await loadAttempt(context, profileId, id);
    if (await closeIfExpired(context, attempt)) return null;
    if (attempt.status === 'abandoned') return toAbandonedAttempt(attempt);

    const { submittedAt, isAmendable } = attempt;
    if (!submittedAt) return toOpenAttempt(attempt);
    // Serving the keys ends the learner's chance to amend an expired attempt.
    if (isAmendable) return recordResult(context.db, attempt, { submittedAt, isAmendable: false });
    return toSubmittedAttempt(attempt, submittedAt);
  });
}
