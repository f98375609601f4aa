import type { ItemKind } from '@droplight/core/authoring/drafts';
import type { ItemReference } from '@droplight/core/contract/admin/items';
import type { AreaCode } from '@droplight/core/rules/areas';
import { inArray } from 'drizzle-orm';
import type { Database } from '../../database/client.ts';
import { defineStatement } from '../../database/statement.ts';
import { contentItems } from '../content/tables.ts';
import type { StoredContent } from '../content/types.ts';
import type { Author } from '../editors/authors.ts';
import type { ItemContent } from './draftConversion.ts';

export type StoredItem = ItemContent & {
  id: string;
  key: string;
  areaCode: AreaCode;
  isActive: boolean;
  quizId: string | null;
  quizKey: string | null;
};

export interface StoredRevision extends Author {
  itemId: string;
  content: StoredContent[ItemKind];
  createdAt: Date;
  /** Counts from 1. Revisions that one transaction wrote share it. */
  version: number;
}

/** Joins each item to its current revision and a flashcard to its quiz. Quizzes get no own row. */
export const ITEM_SOURCE_SQL = `content_items item
   join content_revisions revision on revision.id = item.revision_id
     and revision.content->>'pool' is distinct from 'card'
   left join content_items quiz on quiz.kind = 'question'
     and quiz.key = revision.content->>'quizQuestionId'
   left join content_revisions quiz_revision on quiz_revision.id = quiz.revision_id`;

const STORED_ITEM_SQL = `select item.kind, item.id, item.key, item.active as "isActive",
     revision.area_code as "areaCode", revision.content,
     quiz.id as "quizId", quiz.key as "quizKey", quiz_revision.content as quiz
   from ${ITEM_SOURCE_SQL}`;

const selectStoredItem = defineStatement<ItemReference, StoredItem>(
  'select_stored_item',
  `${STORED_ITEM_SQL} where item.kind = $kind and item.key = $key`,
);

export async function findStoredItem(
  db: Database,
  reference: ItemReference,
): Promise<StoredItem | undefined> {
  const [item] = await selectStoredItem(db, reference);
  return item;
}

export const selectQuestionsAndCards = defineStatement<{ areaCode?: AreaCode }, StoredItem>(
  'select_questions_and_cards',
  `${STORED_ITEM_SQL} where item.kind <> 'scenario'
     and ($areaCode::text is null or revision.area_code = $areaCode)
   order by revision.content->>'focusArea', item.kind desc, item.key`,
);

export const selectItemRevisions = defineStatement<
  Pick<StoredItem, 'id' | 'quizId'>,
  StoredRevision
>(
  'select_item_revisions',
  `select revision.item_id as "itemId", revision.content, revision.created_at as "createdAt",
     revision.editor_id as "editorId", editor.email,
     dense_rank() over (order by revision.created_at)::int as version
   from content_revisions revision left join editors editor on editor.id = revision.editor_id
   where revision.item_id in ($id, $quizId) order by revision.revision_number`,
);

export async function updateItemActive(
  tx: Database,
  { id, quizId }: StoredItem,
  isActive: boolean,
): Promise<void> {
  await tx
    .update(contentItems)
    .set({ active: isActive, isEdited: true })
    .where(inArray(contentItems.id, quizId ? [id, quizId] : [id]));
}
