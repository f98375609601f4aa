import type { ItemListQuery, ItemSummary } from '@droplight/core/contract/admin/items';
import { slicePage, type RowPage } from '@droplight/core/contract/admin/paging';
import type { Database } from '../../database/client.ts';
import { selectItemMatches, type ItemMatch } from './listQueries.ts';
import { loadAnswerStats } from './loadAnswerStats.ts';

async function attachStats(db: Database, matches: ItemMatch[]): Promise<ItemSummary[]> {
  const statsById = await loadAnswerStats(
    db,
    matches.map(({ answeredItemId }) => answeredItemId),
  );
  return matches.map(({ answeredItemId, ...match }) => ({
    ...match,
    stats: statsById.get(answeredItemId) ?? null,
  }));
}

function getWrongOptionLead({ stats }: ItemSummary): number {
  return stats?.wrongOptionLead ?? 0;
}

/** Lists the most recently changed items first, or for `flagged` the most doubtful first. */
export async function listItems(db: Database, query: ItemListQuery): Promise<RowPage<ItemSummary>> {
  const words = query.search
    .split(/\s+/)
    .filter(Boolean)
    .map((word) => JSON.stringify(word).slice(1, -1));
  const matches = await selectItemMatches(db, { ...query, words });

  if (query.status === 'flagged') {
    const flagged = (await attachStats(db, matches))
      .filter((item) => getWrongOptionLead(item) > 0)
      .sort((left, right) => getWrongOptionLead(right) - getWrongOptionLead(left));
    return slicePage(flagged, query.page);
  }
  const { rows, totalCount } = slicePage(matches, query.page);
  return { rows: await attachStats(db, rows), totalCount };
}
