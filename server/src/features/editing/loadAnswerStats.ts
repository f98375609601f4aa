import { summarizeAnswers } from '@droplight/core/authoring/answerStats';
import type { AnswerStats } from '@droplight/core/contract/admin/items';
import type { Database } from '../../database/client.ts';
import { selectChoiceCounts } from './listQueries.ts';

/** Returns statistics by item id, for the questions among `itemIds` that have been answered. */
export async function loadAnswerStats(
  db: Database,
  itemIds: string[],
): Promise<Map<string, AnswerStats>> {
  const rows = await selectChoiceCounts(db, { itemIds });
  return new Map(
    rows.map((row) => [row.itemId, summarizeAnswers(row.choiceCounts, row.correctIndex)]),
  );
}
