import { addDays, DAY_MS, getLocalDate, HOUR_MS, MINUTE_MS } from './time.ts';

/** Returns a function that gives the zone's offset from UTC at an instant on a whole minute. */
function createOffsetReader(timeZone: string): (instantMs: number) => number {
  const formatter = new Intl.DateTimeFormat('en-US', {
    timeZone,
    hour: '2-digit',
    minute: '2-digit',
    hour12: false,
  });
  return (instantMs) => {
    const [hours = 0, minutes = 0] = formatter.format(instantMs).split(':').map(Number);
    // Some engines format the hour after midnight as 24.
    const timeOfDayMs = (hours % 24) * HOUR_MS + minutes * MINUTE_MS;
    return Date.parse(getLocalDate(instantMs, timeZone)) + timeOfDayMs - instantMs;
  };
}

/**
 * Returns the next `count` instants after `after`, in epoch milliseconds, at which clocks in
 * `timeZone` read `time` (`HH:mm`). When daylight saving repeats that time, the first one is used;
 * when it skips that time, the reminder moves forward with the clocks.
 */
export function listReminderTimes(
  time: string,
  timeZone: string,
  after: Date,
  count: number,
): number[] {
  const getOffsetMs = createOffsetReader(timeZone);

  function getInstantMs(date: string): number {
    const wallClockMs = Date.parse(`${date}T${time}:00Z`);
    const withOldOffset = wallClockMs - getOffsetMs(wallClockMs - DAY_MS);
    const withNewOffset = wallClockMs - getOffsetMs(wallClockMs + DAY_MS);
    const exactMatch = [withOldOffset, withNewOffset].find(
      (instantMs) => instantMs + getOffsetMs(instantMs) === wallClockMs,
    );
    return exactMatch ?? withOldOffset;
  }

  const today = getLocalDate(after, timeZone);
  const firstDate = getInstantMs(today) > after.getTime() ? today : addDays(today, 1);
  return Array.from({ length: count }, (_, index) => getInstantMs(addDays(firstDate, index)));
}
