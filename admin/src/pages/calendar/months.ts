import { addDays } from '@droplight/core/rules/time';

const MAX_DAYS_IN_MONTH = 31;

/** Lists the `YYYY-MM-DD` dates of a `YYYY-MM` month. */
export function listMonthDates(month: string): string[] {
  return Array.from({ length: MAX_DAYS_IN_MONTH }, (_, index) =>
    addDays(`${month}-01`, index),
  ).filter((date) => date.startsWith(month));
}

export function addMonths(month: string, monthCount: number): string {
  const date = new Date(`${month}-01`);
  date.setUTCMonth(date.getUTCMonth() + monthCount);
  return date.toISOString().slice(0, month.length);
}
