export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

// Constructing a formatter costs far more than using one.
const formattersByTimeZone = new Map<string, Intl.DateTimeFormat>();

function getDateFormatter(timeZone: string): Intl.DateTimeFormat {
  // Zone names are case-insensitive, so lowercase keys bound the cache by the number of zones.
  const cacheKey = timeZone.toLowerCase();
  let formatter = formattersByTimeZone.get(cacheKey);
  if (!formatter) {
    formatter = new Intl.DateTimeFormat('en-US', {
      timeZone,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
    });
    formattersByTimeZone.set(cacheKey, formatter);
  }
  return formatter;
}

export function isValidTimeZone(timeZone: string): boolean {
  try {
    getDateFormatter(timeZone);
    return true;
  } catch {
    return false;
  }
}

/** Returns the `YYYY-MM-DD` date of `instant` in the IANA zone `timeZone`. */
export function getLocalDate(instant: Date | number, timeZone: string): string {
  const [month, day, year] = getDateFormatter(timeZone).format(instant).split('/');
  return `${year}-${month}-${day}`;
}

export function getUtcDate(instant: Date | number): string {
  return new Date(instant).toISOString().slice(0, 10);
}

/** Adds calendar days to a `YYYY-MM-DD` date. */
export function addDays(date: string, dayCount: number): string {
  return getUtcDate(Date.parse(date) + dayCount * DAY_MS);
}

/** Returns the calendar days between two `YYYY-MM-DD` dates; negative if `endDate` is earlier. */
export function countDaysBetween(startDate: string, endDate: string): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / DAY_MS;
}

/** Limits a client-reported time to a range. `latest` takes precedence if the range is empty. */
export function clampTime(reported: Date, earliest: Date, latest: Date): Date {
  return new Date(Math.min(Math.max(reported.getTime(), earliest.getTime()), latest.getTime()));
}
