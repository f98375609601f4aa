import type { Progress } from '@droplight/core/contract/progress';
import { PASS_THRESHOLD_PCT } from '@droplight/core/rules/marking';
import { calculateStreak } from '@droplight/core/rules/streak';
import { getLocalDate } from '@droplight/core/rules/time';
import type { ServerContext } from '../../context.ts';
import { getFirstRow } from '../../database/client.ts';
import { selectMetrics } from './achievementQueries.ts';
import { awardAchievements } from './awardAchievements.ts';
import { listAreaProgress } from './listAreaProgress.ts';
import { selectActivityDays } from './queries.ts';

/** Also awards achievements, which keeps their evaluation out of every submit path. */
export async function getProgress(
  context: ServerContext,
  profileId: string,
  timeZone: string,
): Promise<Progress> {
  const { db, clock } = context;
  const [activityDays, areas, metrics] = await Promise.all([
    selectActivityDays(db, { profileId }),
    listAreaProgress(context, profileId),
    selectMetrics(db, { profileId, passThresholdPct: PASS_THRESHOLD_PCT }).then(getFirstRow),
  ]);
  const today = { localDate: getLocalDate(clock.now(), timeZone), timeZone };
  const streak = calculateStreak(activityDays, today);
  const achievements = await awardAchievements(context, profileId, {
    ...metrics,
    bestStreak: streak.best,
  });

  const { attemptCount, correctAnswerCount, cardReviewCount, caseCount } = metrics;
  const totals = { attemptCount, correctAnswerCount, cardReviewCount, caseCount };
  return { streak, activityDays, areas, totals, achievements };
}
