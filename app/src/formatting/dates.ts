import { padTwoDigits } from './durations';

/** Formats a `YYYY-MM-DD` date, by default as "Jan 8, 2027", regardless of the device's zone. */
export function formatCalendarDate(
  date: string,
  options: Intl.DateTimeFormatOptions = { month: 'short', day: 'numeric', year: 'numeric' },
): string {
  return new Intl.DateTimeFormat('en-US', { ...options, timeZone: 'UTC' }).format(new Date(date));
}

/** Formats an `HH:mm` time as "7:05 PM". */
export function formatTimeOfDay(time: string): string {
  const [hours = 0, minutes = 0] = time.split(':').map(Number);
  return `${hours % 12 || 12}:${padTwoDigits(minutes)} ${hours < 12 ? 'AM' : 'PM'}`;
}
