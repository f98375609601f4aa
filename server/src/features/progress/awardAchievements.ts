import type { Achievement } from '@droplight/core/contract/progress';
import {
  listAchievements,
  listQualifiedAchievementIds,
  type AchievementMetrics,
} from '@droplight/core/rules/achievements';
import type { ServerContext } from '../../context.ts';
import { getEarnedAtById, insertAchievements } from './achievementQueries.ts';

/** Stores the achievements that `metrics` newly qualify for, and returns all achievements. */
export async function awardAchievements(
  { db, clock }: ServerContext,
  profileId: string,
  metrics: AchievementMetrics,
): Promise<Achievement[]> {
  const earnedAtById = await getEarnedAtById(db, profileId);
  const achievementIds = listQualifiedAchievementIds(metrics).filter((id) => !earnedAtById.has(id));
  if (achievementIds.length === 0) return listAchievements(metrics, earnedAtById);

  await insertAchievements(db, { profileId, achievementIds, earnedAt: clock.now() });
  // A concurrent request may have stored an earlier `earnedAt`.
  return listAchievements(metrics, await getEarnedAtById(db, profileId));
}
