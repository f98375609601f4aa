import { addDays, getUtcDate } from '@droplight/core/rules/time';

const DAYS_PER_WEEK = 7;

/** Returns the first date of the month that is `monthOffset` months after the month of `date`. */
export function getMonthStart(date: string, monthOffset = 0): string {
  const instant = new Date(date);
  return getUtcDate(Date.UTC(instant.getUTCFullYear(), instant.getUTCMonth() + monthOffset, 1));
}

/** Returns the month's weeks, Sunday first, with null in place of other months' dates. */
export function listMonthWeeks(monthStart: string): (string | null)[][] {
  const nextMonthStart = getMonthStart(monthStart, 1);
  const weeks: (string | null)[][] = [];
  let sunday = addDays(monthStart, -new Date(monthStart).getUTCDay());
  while (sunday < nextMonthStart) {
    const dates = Array.from({ length: DAYS_PER_WEEK }, (_, index) => addDays(sunday, index));
    weeks.push(dates.map((date) => (date >= monthStart && date < nextMonthStart ? date : null)));
    sunday = addDays(sunday, DAYS_PER_WEEK);
  }
  return weeks;
}
