import type { AchievementMetrics } from '@droplight/core/rules/achievements';
import { eq } from 'drizzle-orm';
import type { Database } from '../../database/client.ts';
import { defineStatement } from '../../database/statement.ts';
import { userAchievements } from './tables.ts';

export const selectMetrics = defineStatement<
  { profileId: string; passThresholdPct: number },
  Omit<AchievementMetrics, 'bestStreak'>
>(
  'select_achievement_metrics',
  `with attempt_groups as (
     select area_code, kind, count(*) as attempt_count, sum(correct_count) as correct_count,
       count(*) filter (where score_pct = 100) as perfect_count, max(score_pct) as best_score
     from attempts where profile_id = $profileId and status = 'submitted' group by area_code, kind
   ), test_metrics as (
     select coalesce(sum(attempt_count), 0)::int as "attemptCount",
       coalesce(sum(correct_count), 0)::int as "correctAnswerCount",
       coalesce(sum(perfect_count) filter (where kind = 'warmup'), 0)::int as "perfectWarmupCount",
       count(distinct area_code)::int as "attemptedAreaCount"
     from attempt_groups
   ), full_test_metrics as (
     select coalesce(sum(attempt_count), 0)::int as "fullTestCount",
       coalesce(max(best_score), 0) as "bestFullScorePct",
       count(*) filter (where best_score >= $passThresholdPct)::int as "passedAreaCount"
     from attempt_groups where kind = 'full'
   ), card_metrics as (
     select count(*)::int as "cardReviewCount" from review_events where profile_id = $profileId
   ), case_metrics as (
     select count(*)::int as "caseCount", coalesce(max(grade), 0) as "bestCaseGrade"
     from scenario_runs where profile_id = $profileId and submitted_at is not null
   ), match_results as (
     select end_reason, winner_seat = case when host_id = $profileId then 0 else 1 end as is_won
     from matches where status = 'finished' and (host_id = $profileId or guest_id = $profileId)
   ), match_metrics as (
     select count(*) filter (where is_won or end_reason = 'completed')::int as "matchCount",
       count(*) filter (where is_won)::int as "matchWinCount"
     from match_results
   )
   select * from test_metrics, full_test_metrics, card_metrics, case_metrics, match_metrics`,
);

/** Skips ids that are already stored. Inserts nothing if the profile was deleted meanwhile. */
export const insertAchievements = defineStatement<{
  profileId: string;
  achievementIds: string[];
  earnedAt: Date;
}>(
  'insert_achievements',
  `with owner as (select id from profiles where id = $profileId for key share)
   insert into user_achievements (profile_id, achievement_id, earned_at)
   select owner.id, achievement_id, $earnedAt
   from owner, unnest($achievementIds::text[]) as achievement_id
   on conflict do nothing`,
);

export async function getEarnedAtById(db: Database, profileId: string): Promise<Map<string, Date>> {
  const rows = await db
    .select()
    .from(userAchievements)
    .where(eq(userAchievements.profileId, profileId));
  return new Map(rows.map(({ achievementId, earnedAt }) => [achievementId, earnedAt]));
}
