import type { ItemDetail, ItemReference, ItemVersion } from '@droplight/core/contract/admin/items';
import { indexBy } from '@droplight/core/rules/collections';
import type { Database } from '../../database/client.ts';
import { ApiError } from '../../http/apiError.ts';
import { getAuthorName } from '../editors/authors.ts';
import { toDraft, type ItemContent } from './draftConversion.ts';
import { loadAnswerStats } from './loadAnswerStats.ts';
import { findStoredItem, selectItemRevisions, type StoredItem } from './queries.ts';

export async function loadStoredItem(db: Database, reference: ItemReference): Promise<StoredItem> {
  const item = await findStoredItem(db, reference);
  if (!item) throw new ApiError(404, 'item_not_found', `Nothing has the ID ${reference.key}.`);
  return item;
}

/** Returns one version per save, oldest first. A flashcard's covers its quiz too. */
export async function loadHistory(db: Database, item: StoredItem): Promise<ItemVersion[]> {
  const revisions = await selectItemRevisions(db, item);
  const saves = [...indexBy(revisions, ({ version }) => version).values()];

  return saves
    .sort((left, right) => left.version - right.version)
    .flatMap((save) => {
      const earlier = revisions.filter(({ version }) => version <= save.version);
      const content = earlier.findLast(({ itemId }) => itemId === item.id)?.content;
      const quiz = earlier.findLast(({ itemId }) => itemId === item.quizId)?.content;
      // Content files can add a flashcard and its current quiz at different times.
      if (!content || (item.quizId && !quiz)) return [];
      return {
        draft: toDraft({ kind: item.kind, content, quiz } as ItemContent),
        author: getAuthorName(save),
        createdAt: save.createdAt.toISOString(),
      };
    });
}

export async function getItemDetail(db: Database, reference: ItemReference): Promise<ItemDetail> {
  const item = await loadStoredItem(db, reference);
  const history = await loadHistory(db, item);
  const [stats = null] = (await loadAnswerStats(db, [item.quizId ?? item.id])).values();
  return {
    key: item.key,
    isActive: item.isActive,
    version: history.length,
    // Taken from `history`, so that it matches `version` even if a save lands between the reads.
    draft: history.at(-1)?.draft ?? toDraft(item),
    history,
    stats,
  };
}
