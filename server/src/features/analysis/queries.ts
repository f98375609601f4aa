import type { AreaCode } from '@droplight/core/rules/areas';
import type { FocusAreaStats } from '@droplight/core/rules/focusAccuracy';
import { defineStatement } from '../../database/statement.ts';

export const selectFocusAreaStats = defineStatement<
  { profileId: string; since: Date; now: Date },
  FocusAreaStats & { areaCode: AreaCode }
>(
  'select_focus_area_stats',
  `with totals as (
     select focus_area_id, sum(answered_count)::int as answered, sum(correct_count)::int as correct
     from attempt_focus_stats where profile_id = $profileId and submitted_at >= $since
     group by focus_area_id
   ), cards_to_study as (
     select revision.focus_area_id
     from content_items card join content_revisions revision on revision.id = card.revision_id
     where card.kind = 'flashcard' and card.active and card.id not in (
       select flashcard_id from card_reviews where profile_id = $profileId and due_at > $now
     )
   )
   select focus.id as "focusAreaId", focus.area_code as "areaCode", focus.name,
     coalesce(totals.answered, 0) as "attemptCount", coalesce(totals.correct, 0) as "correctCount",
     focus.id in (select focus_area_id from cards_to_study) as "hasCardsToStudy"
   from focus_areas focus left join totals on totals.focus_area_id = focus.id
   order by focus.code`,
);
