import { defineStatement } from '../../database/statement.ts';
import type { AttemptRow } from './readQueries.ts';

// Each statement is atomic, and returns no row if it lost a race with another request.

export type NewAttempt = Pick<
  AttemptRow,
  | 'id'
  | 'profileId'
  | 'areaCode'
  | 'kind'
  | 'target'
  | 'revisionIds'
  | 'startedAt'
  | 'deadlineAt'
  | 'timeZone'
> & { freeTestNumber: number | null };

interface VersionedId {
  id: string;
  version: number;
}

/** Unique indexes admit one open full test per area and one use of each free test number. */
export const insertAttempt = defineStatement<NewAttempt, { id: string }>(
  'insert_attempt',
  `with inserted as (
     insert into attempts (id, profile_id, area_code, kind, target, revision_ids, started_at,
       deadline_at, time_zone, free_test_number)
     values ($id, $profileId, $areaCode, $kind, $target, $revisionIds, $startedAt,
       $deadlineAt, $timeZone, $freeTestNumber)
     on conflict do nothing returning id, kind
   ), replaced as (
     update attempts set status = 'abandoned', is_amendable = true, version = version + 1
     where profile_id = $profileId and kind <> 'full' and status = 'in_progress'
       and exists (select from inserted where kind <> 'full')
   )
   select id from inserted`,
);

const ANSWER_RECORDS = `json_to_recordset($answersJson::json) as answer("questionId" uuid,
  "revisionId" uuid, "chosenIndex" smallint, flagged boolean, "changedAt" timestamptz,
  correct boolean)`;

const UPSERT_ANSWERS = `insert into attempt_answers
    (attempt_id, question_id, revision_id, chosen_index, flagged, changed_at, correct)
  select attempt.id, "questionId", "revisionId", "chosenIndex", flagged, "changedAt", correct
  from attempt, answer
  on conflict (attempt_id, question_id) do update set chosen_index = excluded.chosen_index,
    flagged = excluded.flagged, changed_at = excluded.changed_at, correct = excluded.correct`;

export const updateAnswers = defineStatement<
  VersionedId & { answersJson: string; currentIndex: number },
  { id: string }
>(
  'update_attempt_answers',
  `with attempt as (
     update attempts set current_index = $currentIndex, version = version + 1
     where id = $id and version = $version returning id
   ), answer as (select * from ${ANSWER_RECORDS}
   ), saved_answers as (${UPSERT_ANSWERS})
   select id from attempt`,
);

interface ResultParams extends VersionedId {
  answersJson: string;
  focusStatsJson: string;
  submittedAt: Date;
  localDate: string;
  timeZone: string;
  scorePct: number;
  correctCount: number;
  isAmendable: boolean;
}

export const updateResult = defineStatement<ResultParams, { id: string }>(
  'update_attempt_result',
  `with attempt as (
     update attempts set status = 'submitted', submitted_at = $submittedAt, score_pct = $scorePct,
       correct_count = $correctCount, is_amendable = $isAmendable, version = version + 1
     where id = $id and version = $version returning id, profile_id, area_code
   ), answer as (select * from ${ANSWER_RECORDS}
   ), saved_answers as (${UPSERT_ANSWERS}
   ), saved_history as (
     -- An amendable result marks questions as seen only, because their keys are still secret.
     insert into question_history as history
       (profile_id, area_code, question_id, last_seen_at, marked_at, is_missed)
     select profile_id, area_code, "questionId", $submittedAt,
       case when not $isAmendable then $submittedAt end, not $isAmendable and not correct
     from attempt, answer order by "questionId"
     on conflict (profile_id, area_code, question_id) do update set
       last_seen_at = greatest(history.last_seen_at, excluded.last_seen_at),
       marked_at = greatest(history.marked_at, excluded.marked_at),
       is_missed = case when excluded.marked_at >= coalesce(history.marked_at, '-infinity')
         then excluded.is_missed else history.is_missed end
   ), saved_stats as (
     insert into attempt_focus_stats
       (attempt_id, focus_area_id, profile_id, submitted_at, answered_count, correct_count)
     select attempt.id, stats.key, profile_id, $submittedAt, "answeredCount", "correctCount"
     from attempt, json_to_recordset($focusStatsJson::json)
       as stats(key uuid, "answeredCount" smallint, "correctCount" smallint)
     on conflict (attempt_id, focus_area_id) do update set submitted_at = excluded.submitted_at,
       answered_count = excluded.answered_count, correct_count = excluded.correct_count
   ), saved_activity as (
     insert into activity_days (profile_id, local_date, time_zone)
     select profile_id, $localDate, $timeZone from attempt on conflict do nothing
   )
   select id from attempt`,
);

/** An abandoned full test counts as seen, so that the next one selects other questions. */
export const updateAbandoned = defineStatement<
  VersionedId & { seenIds: string[]; now: Date },
  { id: string }
>(
  'update_attempt_abandoned',
  `with attempt as (
     update attempts set status = 'abandoned', is_amendable = false, version = version + 1
     where id = $id and version = $version returning id, profile_id, area_code
   ), saved_history as (
     insert into question_history (profile_id, area_code, question_id, last_seen_at)
     select profile_id, area_code, question_id, $now
     from attempt, unnest($seenIds::uuid[]) as question_id order by question_id
     on conflict (profile_id, area_code, question_id)
       do update set last_seen_at = excluded.last_seen_at
   )
   select id from attempt`,
);
