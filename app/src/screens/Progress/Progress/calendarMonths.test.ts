import { getMonthStart, listMonthWeeks } from './calendarMonths';

test('the month before January is December of the previous year', () => {
  expect(getMonthStart('2027-01-31', -1)).toBe('2026-12-01');
});

test('a month that starts on a Friday has five leading blanks', () => {
  expect(listMonthWeeks('2027-01-01')[0].indexOf('2027-01-01')).toBe(5);
});

test('February of a leap year has 29 dates', () => {
  expect(listMonthWeeks('2028-02-01').flat().filter(Boolean)).toHaveLength(29);
});
