import { DAY_MS } from '@droplight/core/rules/time';
import { completeTest } from '../../dev/seed/completeTest.ts';
import { shiftClock } from '../../dev/seed/shiftClock.ts';

/** A best streak of 3, a current streak of 2, and A6 full tests of 60% and 80%. */
const STUDY_HISTORY = [
  { daysAgo: 7, areaCode: 'A6', kind: 'warmup', accuracy: 0.4 },
  { daysAgo: 6, areaCode: 'A6', kind: 'full', accuracy: 0.6 },
  { daysAgo: 5, areaCode: 'A5', kind: 'warmup', accuracy: 0.6 },
  { daysAgo: 2, areaCode: 'A6', kind: 'warmup', accuracy: 1 },
  { daysAgo: 1, areaCode: 'A6', kind: 'full', accuracy: 0.8 },
];

export async function seedStudyHistory({ context }, { profileId }, tests = STUDY_HISTORY) {
  for (const { daysAgo, accuracy, ...request } of tests)
    await completeTest(shiftClock(context, -daysAgo * DAY_MS), profileId, request, { accuracy });
}
