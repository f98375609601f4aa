import { countDaysBetween } from '@droplight/core/rules/time';
import { formatCalendarDate } from '../../../formatting/dates';
import { getDeviceDate } from '../../../formatting/getDeviceDate';
import type { CardResult } from '../../../store/cards/reviewCard';

/** Returns "Next review tomorrow" or "Next review Jan 12". */
export function formatNextReview(dueAt: string, today: string): string {
  const dueDate = getDeviceDate(dueAt);
  if (countDaysBetween(today, dueDate) === 1) return 'Next review tomorrow';
  return `Next review ${formatCalendarDate(dueDate, { month: 'short', day: 'numeric' })}`;
}

export function formatBoxChange({ previousBox, review: { box } }: CardResult): string {
  if (box === previousBox) return `Stays in box ${box}`;
  return box > previousBox ? `Up to box ${box}` : `Back to box ${box}`;
}
