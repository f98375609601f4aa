import type { ServerContext } from '../../context.ts';
import { retryOnConflict } from '../../database/retryOnConflict.ts';
import { closeIfExpired } from './expireAttempts.ts';
import { loadAttempt } from './loadAttempt.ts';
import { updateAbandoned } from './writeQueries.ts';

/** Quits an open attempt. Does nothing if it is already closed or has expired. */
export async function abandonAttempt(
  context: ServerContext,
  profileId: string,
  id: string,
): Promise<void> {
  await retryOnConflict(async () => {
    const attempt = await loadAttempt(context, profileId, id);
    if (attempt.status !== 'in_progress' || (await closeIfExpired(context, attempt)))
      return attempt;

    const [updated] = await updateAbandoned(context.db, {
      id,
      version: attempt.version,
      seenIds: attempt.kind === 'full' ? attempt.questions.map((question) => question.id) : [],
      now: context.clock.now(),
    });
    return updated ?? null;
  });
}
