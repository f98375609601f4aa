import { describe, expect, test } from 'vitest';
import { getNextDailyTime, getNextRollover, selectDailyCandidate } from './dailyDiagnosis.ts';

const createCandidate = (areaCode, lastScheduledDate = null) => ({ areaCode, lastScheduledDate });

describe('selectDailyCandidate', () => {
  test('prefers a candidate that was never used', () => {
    const pool = [createCandidate('A1', '2020-01-01'), createCandidate('A1')];
    expect(selectDailyCandidate(pool)).toBe(pool[1]);
  });

  test('returns the least recently used once all were used', () => {
    const pool = [createCandidate('A1', '2027-01-02'), createCandidate('A1', '2027-01-01')];
    expect(selectDailyCandidate(pool)).toBe(pool[1]);
  });

  test('alternates areas among unused candidates', () => {
    const pool = [
      createCandidate('A1', '2027-01-01'),
      createCandidate('A1'),
      createCandidate('A2'),
    ];
    expect(selectDailyCandidate(pool)).toBe(pool[2]);
  });

  test('returns undefined for an empty pool', () => {
    expect(selectDailyCandidate([])).toBeUndefined();
  });
});

test.each([
  ['UTC midnight if it comes first', '2027-01-08T20:00Z', 'America/Chicago', '2027-01-09T00:00Z'],
  ['local midnight if it comes first', '2027-01-09T01:00Z', 'America/Chicago', '2027-01-09T06:00Z'],
  ['midnight at a 45-minute offset', '2027-01-08T12:00Z', 'Asia/Kathmandu', '2027-01-08T18:15Z'],
  ['midnight at UTC+14', '2027-01-08T01:00Z', 'Pacific/Kiritimati', '2027-01-08T10:00Z'],
  [
    '01:00 if daylight saving skips midnight',
    '2022-09-11T01:00Z',
    'America/Santiago',
    '2022-09-11T04:00Z',
  ],
])('getNextRollover returns %s', (_title, now, timeZone, expected) => {
  expect(getNextRollover(new Date(now), timeZone)).toEqual(new Date(expected));
});

test.each([
  ['waits for the allowance after a morning run', '2027-01-08T15:00Z', 'free', '2027-01-09T06:00Z'],
  ['waits for a new case after an evening run', '2027-01-09T02:00Z', 'free', '2027-01-10T00:00Z'],
  ['waits only for a new case on the pro plan', '2027-01-08T15:00Z', 'pro', '2027-01-09T00:00Z'],
])('getNextDailyTime %s', (_title, startedAt, plan, expected) => {
  const allowance = {
    plan,
    freeCasesUsed: 0,
    localDate: '2027-01-08',
    lastClaimedDate: '2027-01-08',
  };
  expect(getNextDailyTime(new Date(startedAt), allowance, 'America/Chicago')).toEqual(
    new Date(expected),
  );
});
