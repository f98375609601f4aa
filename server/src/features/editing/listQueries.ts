import type { ItemListQuery, ItemSummary } from '@droplight/core/contract/admin/items';
import { defineStatement } from '../../database/statement.ts';
import { ITEM_SOURCE_SQL } from './queries.ts';

export type ItemMatch = Omit<ItemSummary, 'stats'> & {
  /** The item's own id, or for a flashcard the id of its quiz. */
  answeredItemId: string;
};

/** `words` must be JSON-escaped, as the strings in `search_text` are. */
export const selectItemMatches = defineStatement<ItemListQuery & { words: string[] }, ItemMatch>(
  'select_item_matches',
  `with open_reports as (
     select reported.item_id, count(*)::int as count
     from reports report join content_revisions reported on reported.id = report.revision_id
     where report.resolved_at is null group by reported.item_id
   )
   select item.key, item.active as "isActive", coalesce(quiz.id, item.id) as "answeredItemId",
     coalesce(revision.content->>'stem', revision.content->>'concept', revision.content->>'title') as title,
     revision.content->>'focusArea' as "focusArea", revision.content->>'pool' as pool,
     revision.content @> '{"isDaily": true}' as "isDaily",
     coalesce(open_reports.count, 0) as "openReportCount"
   from ${ITEM_SOURCE_SQL}
   left join open_reports on open_reports.item_id = coalesce(quiz.id, item.id)
   where item.kind = $kind and item.active = ($status::text <> 'retired')
     and ($status <> 'reported' or open_reports.count > 0)
     and ($area::text is null or revision.area_code = $area)
     and ($focusArea::text is null or revision.content->>'focusArea' = $focusArea)
     and ($pool::text is null or revision.content->>'pool' = $pool)
     and not exists (
       select from unnest($words::text[]) word
       where strpos(concat(revision.search_text, quiz_revision.search_text), lower(word)) = 0
     )
   order by revision.created_at desc, item.key`,
);

/**
 * Counts the choices made in submitted tests and card reviews. A revision counts while its
 * options equal the current ones, so a corrected key or a reworded stem keeps its history.
 */
export const selectChoiceCounts = defineStatement<
  { itemIds: string[] },
  { itemId: string; correctIndex: number; choiceCounts: number[] }
>(
  'select_choice_counts',
  `select item.id as "itemId", (latest.content->>'correctIndex')::int as "correctIndex",
     array[
       count(*) filter (where chosen_index = 0), count(*) filter (where chosen_index = 1),
       count(*) filter (where chosen_index = 2), count(*) filter (where chosen_index = 3)
     ]::int[] as "choiceCounts"
   from content_items item
   join content_revisions latest on latest.id = item.revision_id
   join content_revisions answered on answered.item_id = item.id
     and answered.content->'options' = latest.content->'options'
   cross join unnest(array(
     select chosen_index from attempt_answers
     where revision_id = answered.id and correct is not null and chosen_index is not null
     union all
     select chosen_index from review_events where quiz_revision_id = answered.id
   )) as chosen_index
   where item.id in (select unnest($itemIds::uuid[]))
   group by item.id, latest.id`,
);
