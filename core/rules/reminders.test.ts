import { expect, test } from 'vitest';
import { listReminderTimes } from './reminders.ts';

function listUtcTimes(time, timeZone, after, count) {
  return listReminderTimes(time, timeZone, new Date(after), count).map((timeMs) =>
    new Date(timeMs).toISOString().slice(0, 16),
  );
}

test('a time later today starts today', () => {
  expect(listUtcTimes('16:00', 'UTC', '2027-01-08T15:00Z', 1)).toEqual(['2027-01-08T16:00']);
});

test('a time that has passed starts tomorrow', () => {
  expect(listUtcTimes('14:00', 'UTC', '2027-01-08T15:00Z', 1)).toEqual(['2027-01-09T14:00']);
});

test.each([
  ['starts', '2027-03-13T06:00Z', ['2027-03-13T14:00', '2027-03-14T13:00']],
  ['ends', '2027-11-06T06:00Z', ['2027-11-06T13:00', '2027-11-07T14:00']],
])('the local time is kept when daylight saving %s', (_transition, after, expected) => {
  expect(listUtcTimes('09:00', 'America/New_York', after, 2)).toEqual(expected);
});

test('a time that daylight saving skips moves forward an hour', () => {
  expect(listUtcTimes('02:30', 'America/New_York', '2027-03-14T05:30Z', 1)).toEqual([
    '2027-03-14T07:30',
  ]);
});

test('a time that daylight saving repeats is used once', () => {
  expect(listUtcTimes('01:30', 'America/New_York', '2027-11-07T04:30Z', 2)).toEqual([
    '2027-11-07T05:30',
    '2027-11-08T06:30',
  ]);
});

test.each([
  ['Pacific/Kiritimati', '2027-01-09T10:15'],
  ['Asia/Kathmandu', '2027-01-08T18:30'],
  ['Pacific/Pago_Pago', '2027-01-09T11:15'],
])('a time just after midnight is correct in %s', (timeZone, expected) => {
  expect(listUtcTimes('00:15', timeZone, '2027-01-08T15:00Z', 1)).toEqual([expected]);
});
