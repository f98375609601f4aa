import type { AreaCode } from '@droplight/core/rules/areas';
import { DAY_MS, SECOND_MS } from '@droplight/core/rules/time';
import type { ServerContext } from '@droplight/server/context';
import { completeTest } from './completeTest.ts';
import type { SeedLearners } from './seedLogins.ts';
import { shiftClock } from './shiftClock.ts';

type PastTest = [daysAgo: number, areaCode: AreaCode, kind: 'warmup' | 'full', accuracy: number];

const REGULAR_TESTS: PastTest[] = [
  [24, 'A5', 'warmup', 0.4],
  [23, 'A5', 'full', 0.58],
  [22, 'A6', 'warmup', 0.6],
  [18, 'A5', 'warmup', 0.6],
  [17, 'A4', 'warmup', 0.8],
  [12, 'A6', 'full', 0.62],
  [11, 'A6', 'warmup', 0.6],
  [5, 'A5', 'warmup', 0.8],
  [4, 'A4', 'warmup', 0.6],
  [3, 'A5', 'full', 0.76],
  [2, 'A6', 'warmup', 0.8],
  [1, 'A5', 'warmup', 1],
];

const PRO_TESTS: PastTest[] = [
  [27, 'A8', 'warmup', 0.6],
  [26, 'A8', 'full', 0.6],
  [20, 'A1', 'full', 0.71],
  [15, 'A8', 'full', 0.68],
  [9, 'A8', 'full', 0.78],
  [3, 'A1', 'full', 0.84],
  [2, 'A7', 'warmup', 0.8],
  [1, 'A8', 'full', 0.86],
];

export async function seedTestHistory(
  context: ServerContext,
  learners: SeedLearners,
  timeZone: string,
): Promise<void> {
  const histories = [
    { profileId: learners.regular, tests: REGULAR_TESTS },
    { profileId: learners.pro, tests: PRO_TESTS },
  ];
  for (const { profileId, tests } of histories) {
    for (const [daysAgo, areaCode, kind, accuracy] of tests) {
      const performance = { accuracy, timeZone, msPerQuestion: 55 * SECOND_MS };
      await completeTest(
        shiftClock(context, -daysAgo * DAY_MS),
        profileId,
        { areaCode, kind },
        performance,
      );
    }
  }
}
