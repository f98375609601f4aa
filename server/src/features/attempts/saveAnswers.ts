import type { SaveAnswersRequest } from '@droplight/core/contract/attempts';
import type { ServerContext } from '../../context.ts';
import { retryOnConflict } from '../../database/retryOnConflict.ts';
import { applyIncomingAnswers, serializeAnswers } from './answers.ts';
import { loadAttempt } from './loadAttempt.ts';
import { updateAnswers } from './writeQueries.ts';

/** Does nothing once the attempt is closed: the submit queued behind this save has every answer. */
export async function saveAnswers(
  context: ServerContext,
  profileId: string,
  id: string,
  request: SaveAnswersRequest,
): Promise<void> {
  await retryOnConflict(async () => {
    const attempt = await loadAttempt(context, profileId, id);
    if (attempt.status !== 'in_progress') return attempt;

    const mergedAnswers = applyIncomingAnswers(attempt, request.answers, context.clock.now());
    const changedAnswers = mergedAnswers.filter((answer) => !attempt.answers.includes(answer));
    const [updated] = await updateAnswers(context.db, {
      id,
      version: attempt.version,
      answersJson: serializeAnswers(attempt, changedAnswers),
      currentIndex: Math.min(request.currentIndex, attempt.questions.length - 1),
    });
    return updated ?? null;
  });
}
