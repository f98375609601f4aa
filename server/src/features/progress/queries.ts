import type { ActivityDay, HistoryEntry, ScorePoint } from '@droplight/core/contract/progress';
import type { AreaCode } from '@droplight/core/rules/areas';
import { defineStatement } from '../../database/statement.ts';

type WithSubmitDate<View> = Omit<View, 'submittedAt'> & { submittedAt: Date };

export const selectActivityDays = defineStatement<{ profileId: string }, ActivityDay>(
  'select_activity_days',
  `select to_char(local_date, 'YYYY-MM-DD') as "localDate", time_zone as "timeZone"
   from activity_days where profile_id = $profileId order by local_date, time_zone`,
);

/** Returns each area's latest `limit` full tests and latest `limit` untimed tests, oldest first. */
export const selectLatestScores = defineStatement<
  { profileId: string; limit: number },
  WithSubmitDate<ScorePoint> & { areaCode: AreaCode }
>(
  'select_latest_scores',
  `with ranked as (
     select latest.*, row_number() over (
       partition by area_code, kind = 'full' order by submitted_at desc) as recency
     from areas, unnest(array['warmup', 'targeted', 'full']) as attempt_kind, lateral (
       select area_code, kind, submitted_at, score_pct from attempts
       where profile_id = $profileId and area_code = areas.code and kind = attempt_kind
         and status = 'submitted'
       order by submitted_at desc limit $limit
     ) latest
   )
   select area_code as "areaCode", kind, submitted_at as "submittedAt", score_pct as "scorePct"
   from ranked where recency <= $limit order by submitted_at`,
);

export const selectMasteredCardIds = defineStatement<
  { profileId: string; minBox: number },
  { flashcardId: string }
>(
  'select_mastered_card_ids',
  `select flashcard_id as "flashcardId" from card_reviews
   where profile_id = $profileId and box >= $minBox`,
);

export const selectHistoryCursor = defineStatement<
  { profileId: string; id: string },
  { id: string; submittedAt: Date }
>(
  'select_history_cursor',
  `select id, submitted_at as "submittedAt" from attempts
   where id = $id and profile_id = $profileId and status = 'submitted'`,
);

/** Keyset pagination. A null `beforeSubmittedAt` starts at the newest attempt. */
export const selectHistory = defineStatement<
  { profileId: string; beforeSubmittedAt: Date | null; beforeId: string | null; limit: number },
  WithSubmitDate<HistoryEntry>
>(
  'select_attempt_history',
  `select id, area_code as "areaCode", kind, target, submitted_at as "submittedAt",
     score_pct as "scorePct", correct_count as "correctCount",
     cardinality(revision_ids) as "questionCount"
   from attempts
   where profile_id = $profileId and status = 'submitted'
     and (submitted_at, id) < (coalesce($beforeSubmittedAt::timestamptz, 'infinity'), $beforeId::uuid)
   order by submitted_at desc, id desc limit $limit`,
);
