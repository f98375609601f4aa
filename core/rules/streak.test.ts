import fc from 'fast-check';
import { expect, test } from 'vitest';
import { calculateStreak } from './streak.ts';
import { addDays } from './time.ts';

const NEW_YORK = 'America/New_York';
const LOS_ANGELES = 'America/Los_Angeles';
const AUCKLAND = 'Pacific/Auckland';

const createDay = (monthAndDay, timeZone = NEW_YORK) => ({
  localDate: `2027-${monthAndDay}`,
  timeZone,
});
const createDays = (...dates) => dates.map((date) => createDay(date));

test('no activity is a streak of 0', () => {
  expect(calculateStreak([], createDay('05-10'))).toEqual({
    current: 0,
    best: 0,
    lastActiveDate: null,
  });
});

test.each(['05-10', '05-11'])('a streak that ends on 05-10 is current on %s', (today) => {
  expect(calculateStreak(createDays('05-09', '05-10'), createDay(today)).current).toBe(2);
});

test('a missed day resets the current streak and keeps the best', () => {
  expect(calculateStreak(createDays('05-09', '05-10'), createDay('05-12'))).toEqual({
    current: 0,
    best: 2,
    lastActiveDate: '2027-05-10',
  });
});

test('activity after a missed day starts a new streak', () => {
  const days = createDays('05-01', '05-02', '05-03', '05-05');
  expect(calculateStreak(days, createDay('05-05'))).toMatchObject({ current: 1, best: 3 });
});

test.each([
  ['23-hour', ['03-13', '03-14', '03-15']],
  ['25-hour', ['11-06', '11-07', '11-08']],
])('a %s day adds exactly one', (_name, dates) => {
  expect(calculateStreak(createDays(...dates), createDay(dates[2])).current).toBe(3);
});

test('missing a 23-hour day breaks the streak', () => {
  expect(calculateStreak(createDays('03-13', '03-15'), createDay('03-15')).current).toBe(1);
});

test('one date in two zones counts once', () => {
  const today = createDay('05-10', LOS_ANGELES);
  expect(calculateStreak([...createDays('05-09', '05-10'), today], today).current).toBe(2);
});

test('a date skipped by eastward travel does not break the streak', () => {
  const today = createDay('05-12', AUCKLAND);
  expect(calculateStreak([createDay('05-10', LOS_ANGELES), today], today).current).toBe(2);
});

test('the streak is still current on arrival after a skipped date', () => {
  const days = [createDay('05-10', LOS_ANGELES)];
  expect(calculateStreak(days, createDay('05-12', AUCKLAND)).current).toBe(1);
});

test('the streak is still current when westward travel moves the date back', () => {
  const days = [createDay('05-11', AUCKLAND)];
  expect(calculateStreak(days, createDay('05-10', LOS_ANGELES)).current).toBe(1);
});

test.each([
  ['eastward', createDay('05-13', AUCKLAND)],
  ['westward', createDay('05-12', LOS_ANGELES)],
  ['same-offset', createDay('05-12', 'America/Toronto')],
])('%s travel does not excuse a whole missed day', (_direction, today) => {
  expect(calculateStreak(createDays('05-10'), today).current).toBe(0);
});

test('order and repetition of activity days do not change the streak', () => {
  const dayArbitrary = fc.record({
    localDate: fc.nat(20).map((offset) => addDays('2027-03-01', offset)),
    timeZone: fc.constantFrom(NEW_YORK, LOS_ANGELES, AUCKLAND),
  });
  const property = fc.property(fc.array(dayArbitrary), dayArbitrary, (days, today) => {
    expect(calculateStreak([...days.toReversed(), ...days], today)).toEqual(
      calculateStreak(days, today),
    );
  });
  fc.assert(property, { seed: 1 });
});
