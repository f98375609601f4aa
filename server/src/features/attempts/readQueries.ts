import type { AnswerInput } from '@droplight/core/contract/attempts';
import type { Plan } from '@droplight/core/rules/allowances';
import type { AreaCode } from '@droplight/core/rules/areas';
import { defineStatement } from '../../database/statement.ts';
import type { attempts } from './tables.ts';

export type AttemptRow = Omit<
  typeof attempts.$inferSelect,
  'scorePct' | 'correctCount' | 'freeTestNumber'
> & {
  answers: AnswerInput[];
};

export const selectAttempt = defineStatement<{ id: string; profileId: string }, AttemptRow>(
  'select_attempt',
  `select id, profile_id as "profileId", area_code as "areaCode", kind, target, status, version,
     to_json(revision_ids) as "revisionIds", started_at as "startedAt",
     deadline_at as "deadlineAt", submitted_at as "submittedAt", time_zone as "timeZone",
     current_index as "currentIndex", is_amendable as "isAmendable",
     (select coalesce(json_agg(json_build_object(
         'questionId', question_id, 'chosenIndex', chosen_index, 'flagged', flagged,
         'changedAt', to_char(changed_at at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')
       )), '[]')
      from attempt_answers where attempt_id = $id and changed_at is not null) as answers
   from attempts where id = $id and profile_id = $profileId`,
);

interface FullTestState {
  plan: Plan;
  expiresAt: Date | null;
  contentVersion: number;
  isIdTaken: boolean;
  openAttemptId: string | null;
  freeTestsUsed: number;
  lastSeenAtById: Record<string, number>;
}

export const selectFullTestState = defineStatement<
  { id: string; profileId: string; areaCode: AreaCode },
  FullTestState
>(
  'select_full_test_state',
  `select plan, expires_at as "expiresAt",
     (select content_version from areas where code = $areaCode) as "contentVersion",
     exists (select from attempts where id = $id) as "isIdTaken",
     (select id from attempts where profile_id = $profileId and area_code = $areaCode
        and kind = 'full' and status = 'in_progress') as "openAttemptId",
     (select count(*)::int from attempts where profile_id = $profileId and area_code = $areaCode
        and free_test_number is not null) as "freeTestsUsed",
     (select coalesce(json_object_agg(question_id, date_part('epoch', last_seen_at) * 1000), '{}')
      from question_history where profile_id = $profileId and area_code = $areaCode
        and last_seen_at is not null) as "lastSeenAtById"
   from entitlements where profile_id = $profileId`,
);

export const selectExpiredAttempts = defineStatement<
  { cutoff: Date },
  { id: string; profileId: string }
>(
  'select_expired_attempts',
  `select id, profile_id as "profileId" from attempts
   where status = 'in_progress' and deadline_at < $cutoff order by deadline_at limit 500`,
);

interface AreaSummaryRow {
  areaCode: AreaCode;
  bestFullScorePct: number | null;
  bestWarmupScorePct: number | null;
  freeTestsUsed: number;
  openAttemptId: string | null;
  openDeadlineAt: Date | null;
  contentVersion: number;
  seenIds: string[];
}

export const selectAreaSummaries = defineStatement<{ profileId: string }, AreaSummaryRow>(
  'select_area_summaries',
  `select area.code as "areaCode", area.content_version as "contentVersion",
     totals.best_full as "bestFullScorePct", totals.best_warmup as "bestWarmupScorePct",
     coalesce(totals.free_tests_used, 0) as "freeTestsUsed",
     open_test.id as "openAttemptId", open_test.deadline_at as "openDeadlineAt",
     (select coalesce(json_agg(question_id), '[]') from question_history
      where profile_id = $profileId and area_code = area.code
        and last_seen_at is not null) as "seenIds"
   from areas area
   left join (
     select area_code, max(score_pct) filter (where kind = 'full') as best_full,
       max(score_pct) filter (where kind = 'warmup') as best_warmup,
       count(free_test_number)::int as free_tests_used
     from attempts where profile_id = $profileId group by area_code
   ) totals on totals.area_code = area.code
   left join attempts open_test on open_test.profile_id = $profileId
     and open_test.area_code = area.code and open_test.kind = 'full'
     and open_test.status = 'in_progress'
   order by area.code`,
);
