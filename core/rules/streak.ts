import type { ActivityDay, Streak } from '../contract/progress.ts';
import { groupBy } from './collections.ts';
import { addDays, countDaysBetween, getLocalDate, HOUR_MS, MINUTE_MS } from './time.ts';

const MAX_UTC_OFFSET_MS = 14 * HOUR_MS;
const UTC_OFFSET_STEP_MS = 15 * MINUTE_MS;

/** Searches by date, because Hermes has no API for the UTC offset of a named zone. */
function findDayStartMs({ localDate, timeZone }: ActivityDay): number {
  let timeMs = Date.parse(localDate) - MAX_UTC_OFFSET_MS;
  while (getLocalDate(timeMs, timeZone) < localDate) timeMs += UTC_OFFSET_STEP_MS;
  return timeMs;
}

/**
 * Returns true if no day was missed between `earlier` and `later`. Eastward travel shortens or
 * skips a date, so a day is missed only if it also ended in the zone that the learner left.
 */
function isConsecutive(earlier: ActivityDay, later: ActivityDay): boolean {
  if (countDaysBetween(earlier.localDate, later.localDate) <= 1) return true;
  if (earlier.timeZone === later.timeZone) return false;
  return getLocalDate(findDayStartMs(later), earlier.timeZone) <= addDays(earlier.localDate, 1);
}

function hasConsecutivePair(earlierDays: ActivityDay[], laterDays: ActivityDay[]): boolean {
  return earlierDays.some((earlier) => laterDays.some((later) => isConsecutive(earlier, later)));
}

/** `activityDays` may be in any order and may repeat a date. */
export function calculateStreak(activityDays: readonly ActivityDay[], today: ActivityDay): Streak {
  const daysByDate = groupBy(activityDays, ({ localDate }) => localDate);
  const dates = [...daysByDate.keys()].sort();
  let previousDays: ActivityDay[] = [];
  let runLength = 0;
  let best = 0;

  for (const date of dates) {
    const days = daysByDate.get(date) ?? [];
    runLength = hasConsecutivePair(previousDays, days) ? runLength + 1 : 1;
    best = Math.max(best, runLength);
    previousDays = days;
  }
  return {
    current: hasConsecutivePair(previousDays, [today]) ? runLength : 0,
    best,
    lastActiveDate: dates.at(-1) ?? null,
  };
}
