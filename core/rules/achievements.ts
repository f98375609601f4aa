import type { Achievement } from '../contract/progress.ts';
import { AREA_CODES } from './areas.ts';

/** Each value only grows, so an evaluation at any later time still finds what was earned. */
export interface AchievementMetrics {
  attemptCount: number;
  correctAnswerCount: number;
  perfectWarmupCount: number;
  attemptedAreaCount: number;
  fullTestCount: number;
  passedAreaCount: number;
  bestFullScorePct: number;
  bestStreak: number;
  cardReviewCount: number;
  caseCount: number;
  bestCaseGrade: number;
  matchCount: number;
  matchWinCount: number;
}

type AchievementDefinition = readonly [
  id: string,
  metric: keyof AchievementMetrics,
  goalCount: number,
  title: string,
  rule: string,
];

// Ids are stored in the database: never rename or reuse one.
const DEFINITIONS = [
  ['first_test', 'attemptCount', 1, 'First Start', 'Finish any test.'],
  ['perfect_warmup', 'perfectWarmupCount', 1, 'Clean Sweep', 'Score 100% on a warm-up.'],
  ['tests_25', 'attemptCount', 25, 'Old Hand', 'Finish 25 tests.'],
  ['all_areas', 'attemptedAreaCount', AREA_CODES.length, 'Shop Tour', 'Take a test in every area.'],
  ['answers_100', 'correctAnswerCount', 100, 'Broken In', 'Get 100 test questions right.'],
  ['answers_1000', 'correctAnswerCount', 1000, 'High Mileage', 'Get 1,000 test questions right.'],
  ['first_full_test', 'fullTestCount', 1, 'Full Shift', 'Finish a full test.'],
  ['first_pass', 'passedAreaCount', 1, 'Signed Off', 'Pass a full test.'],
  ['score_90', 'bestFullScorePct', 90, 'Within Spec', 'Score 90% or more on a full test.'],
  ['all_passed', 'passedAreaCount', AREA_CODES.length, 'All Eight', 'Pass all eight full tests.'],
  ['streak_3', 'bestStreak', 3, 'Warmed Up', 'Study 3 days in a row.'],
  ['streak_7', 'bestStreak', 7, 'Full Week', 'Study 7 days in a row.'],
  ['streak_30', 'bestStreak', 30, 'Daily Driver', 'Study 30 days in a row.'],
  ['reviews_10', 'cardReviewCount', 10, 'Quick Study', 'Answer 10 flashcard quizzes.'],
  ['reviews_250', 'cardReviewCount', 250, 'By the Book', 'Answer 250 flashcard quizzes.'],
  ['first_case', 'caseCount', 1, 'First Ticket', 'Finish a diagnostic case.'],
  ['cases_10', 'caseCount', 10, 'Root Cause', 'Finish 10 diagnostic cases.'],
  ['grade_90', 'bestCaseGrade', 90, 'Fixed Right', 'Earn a grade of 90 or more on a case.'],
  ['first_match', 'matchCount', 1, 'Green Flag', 'Finish a head-to-head match.'],
  ['wins_5', 'matchWinCount', 5, 'Front Runner', 'Win 5 matches.'],
] as const satisfies readonly AchievementDefinition[];

export type AchievementId = (typeof DEFINITIONS)[number][0];

const PERSONAL_BEST_METRICS: readonly (keyof AchievementMetrics)[] = [
  'bestFullScorePct',
  'bestStreak',
  'bestCaseGrade',
];

/** Returns true if the achievement's progress is a maximum and not a running total. */
export function tracksPersonalBest(achievementId: string): boolean {
  return DEFINITIONS.some(
    ([id, metric]) => id === achievementId && PERSONAL_BEST_METRICS.includes(metric),
  );
}

export function listQualifiedAchievementIds(metrics: AchievementMetrics): AchievementId[] {
  return DEFINITIONS.filter(([, metric, goalCount]) => metrics[metric] >= goalCount).map(
    ([id]) => id,
  );
}

/** Returns every achievement with the learner's progress toward it. */
export function listAchievements(
  metrics: AchievementMetrics,
  earnedAtById: ReadonlyMap<string, Date>,
): Achievement[] {
  return DEFINITIONS.map(([id, metric, goalCount, title, rule]) => {
    const earnedAt = earnedAtById.get(id)?.toISOString() ?? null;
    const currentCount = earnedAt ? goalCount : Math.min(metrics[metric], goalCount);
    return { id, title, rule, goalCount, currentCount, earnedAt };
  });
}

export function listEarned(achievements: readonly Achievement[]): Achievement[] {
  return achievements.filter(({ earnedAt }) => earnedAt !== null);
}

/** Returns the achievements that `previous` lacked and that were earned at or after `since`. */
export function listNewlyEarned(
  previous: readonly Achievement[],
  current: readonly Achievement[],
  since: Date,
): Achievement[] {
  const knownIds = new Set(listEarned(previous).map(({ id }) => id));
  return current.filter(
    ({ id, earnedAt }) => earnedAt !== null && new Date(earnedAt) >= since && !knownIds.has(id),
  );
}
