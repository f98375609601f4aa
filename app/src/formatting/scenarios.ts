import type { RunSummary } from '@droplight/core/contract/scenarios';
import { PASS_THRESHOLD_PCT } from '@droplight/core/rules/marking';
import { MINUTE_MS } from '@droplight/core/rules/time';
import type { ToneName } from '../theme';

export function formatMinutes(minutes: number): string {
  return `${minutes} min`;
}

/** Formats a duration as "5 h 12 min" or "12 min". Rounds up, and never returns "0 min". */
export function formatHoursAndMinutes(durationMs: number): string {
  const totalMinutes = Math.max(1, Math.ceil(durationMs / MINUTE_MS));
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) return formatMinutes(minutes);
  return minutes === 0 ? `${hours} h` : `${hours} h ${formatMinutes(minutes)}`;
}

/** Returns "+10", "0" or "−7". */
export function formatSignedPoints(points: number): string {
  if (points === 0) return '0';
  return points > 0 ? `+${points}` : `−${-points}`;
}

export function formatRunStatus({ status, grade }: RunSummary): string {
  switch (status) {
    case 'in_progress':
      return 'Resume';
    case 'grading':
      return 'Grading';
    case 'grade_failed':
      return 'Retry';
    case 'graded':
      return `Grade ${grade}`;
  }
}

export function getGradeTone(grade: number): ToneName {
  return grade >= PASS_THRESHOLD_PCT ? 'success' : 'danger';
}
