import type { ServerContext } from '../../context.ts';
import type { Database } from '../../database/client.ts';
import { retryOnConflict } from '../../database/retryOnConflict.ts';
import { saveQuit } from './leaveMatch.ts';
import { loadActiveMatch } from './loadMatch.ts';
import { requireSeat } from './matchRecord.ts';
import { listChangeNotifications, sendNotifications } from './realtime/notifications.ts';
import { lockLearner } from './writeQueries.ts';

/**
 * Forfeits or withdraws the learner's active match. Call it in the transaction that deletes the
 * profile; the foreign keys then set the learner's id to null in every match.
 */
export async function releaseLearnerFromMatches(
  context: ServerContext,
  tx: Database,
  profileId: string,
): Promise<void> {
  await lockLearner(tx, { profileId });
  const txContext = { ...context, db: tx };
  const endedMatch = await retryOnConflict(async () => {
    const match = await loadActiveMatch(txContext, profileId);
    return match && saveQuit(txContext, requireSeat(match, profileId));
  });
  // PostgreSQL delivers these only if the transaction commits.
  if (endedMatch) await sendNotifications(tx, listChangeNotifications(endedMatch));
}
