import type { HistoryPage } from '@droplight/core/contract/progress';
import type { Database } from '../../database/client.ts';
import { ApiError } from '../../http/apiError.ts';
import { selectHistory, selectHistoryCursor } from './queries.ts';

const PAGE_SIZE = 20;

/** `cursor` is the id of the previous page's last attempt. */
export async function getHistoryPage(
  db: Database,
  profileId: string,
  cursor: string | undefined,
): Promise<HistoryPage> {
  const [before] = cursor ? await selectHistoryCursor(db, { profileId, id: cursor }) : [];
  if (cursor && !before)
    throw new ApiError(404, 'history_page_not_found', "That part of your history wasn't found.");

  const rows = await selectHistory(db, {
    profileId,
    beforeSubmittedAt: before?.submittedAt ?? null,
    beforeId: before?.id ?? null,
    limit: PAGE_SIZE + 1,
  });
  const attempts = rows
    .slice(0, PAGE_SIZE)
    .map((row) => ({ ...row, submittedAt: row.submittedAt.toISOString() }));
  const lastId = attempts.at(-1)?.id ?? null;
  return { attempts, nextCursor: rows.length > PAGE_SIZE ? lastId : null };
}
