import type { RunHistory } from '@droplight/core/contract/scenarios';
import type { ServerContext } from '../../context.ts';
import { listGradedRuns } from './readQueries.ts';
import { summarizeRuns } from './runViews.ts';

export const HISTORY_PAGE_SIZE = 20;

export async function getRunHistory(
  context: ServerContext,
  profileId: string,
  cursor: string | undefined,
): Promise<RunHistory> {
  const rows = await listGradedRuns(context.db, profileId, {
    cursor,
    limit: HISTORY_PAGE_SIZE + 1,
  });
  const runs = await summarizeRuns(context, rows.slice(0, HISTORY_PAGE_SIZE));
  const lastRun = runs.at(-1);
  return { runs, nextCursor: lastRun && rows.length > HISTORY_PAGE_SIZE ? lastRun.id : null };
}
