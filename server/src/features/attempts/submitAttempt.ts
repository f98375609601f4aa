import type { SubmitAttemptRequest, SubmittedAttempt } from '@droplight/core/contract/attempts';
import { clampTime } from '@droplight/core/rules/time';
import type { ServerContext } from '../../context.ts';
import { retryOnConflict } from '../../database/retryOnConflict.ts';
import { ApiError } from '../../http/apiError.ts';
import { applyIncomingAnswers } from './answers.ts';
import { toSubmittedAttempt } from './attemptViews.ts';
import { loadAttempt } from './loadAttempt.ts';
import { recordResult } from './recordResult.ts';

/** A repeated submit returns the stored result. */
export function submitAttempt(
  context: ServerContext,
  profileId: string,
  id: string,
  request: SubmitAttemptRequest,
): Promise<SubmittedAttempt> {
  return retryOnConflict(async () => {
    const attempt = await loadAttempt(context, profileId, id);
    if (attempt.status !== 'in_progress' && !attempt.isAmendable) {
      if (attempt.submittedAt) return toSubmittedAttempt(attempt, attempt.submittedAt);
      throw new ApiError(409, 'attempt_abandoned', "You quit this test, so it can't be submitted.");
    }

    const now = context.clock.now();
    const latest = attempt.deadlineAt && attempt.deadlineAt < now ? attempt.deadlineAt : now;
    const submittedAt = clampTime(new Date(request.submittedAt ?? now), attempt.startedAt, latest);
    const answers = applyIncomingAnswers(attempt, request.answers, now);
    const timeZone = request.timeZone ?? attempt.timeZone;
    return recordResult(
      context.db,
      { ...attempt, answers, timeZone },
      { submittedAt, isAmendable: false },
    );
  });
}
