import { expect, test } from 'vitest';
import {
  listAchievements,
  listNewlyEarned,
  listQualifiedAchievementIds,
  tracksPersonalBest,
} from './achievements.ts';

const SINCE = new Date('2027-05-10T12:00:00.000Z');
const UNEARNED = { id: 'first_test', earnedAt: null };
const RECENT = { id: 'first_test', earnedAt: '2027-05-10T12:05:00.000Z' };
const OLD = { id: 'first_test', earnedAt: '2027-05-01T12:00:00.000Z' };

test('a metric one below the goal does not qualify', () => {
  expect(listQualifiedAchievementIds({ bestStreak: 6 })).toEqual(['streak_3']);
});

test('an earned achievement stays complete if its metric is below the goal', () => {
  const [firstTest] = listAchievements({ attemptCount: 0 }, new Map([['first_test', SINCE]]));
  expect(firstTest).toMatchObject({ currentCount: 1, earnedAt: SINCE.toISOString() });
});

test('an achievement earned since the previous list is new', () => {
  expect(listNewlyEarned([UNEARNED], [RECENT], SINCE)).toEqual([RECENT]);
});

test('an achievement that the previous list had is not new', () => {
  expect(listNewlyEarned([RECENT], [RECENT], SINCE)).toEqual([]);
});

test('an achievement earned before the cutoff is not new', () => {
  expect(listNewlyEarned([UNEARNED], [OLD], SINCE)).toEqual([]);
});

test('a streak tracks a personal best, and a test count does not', () => {
  expect(['streak_3', 'tests_25'].map(tracksPersonalBest)).toEqual([true, false]);
});
