import { MINUTE_MS, SECOND_MS } from './time.ts';

export const LOW_TIME_WARNING_MS = 5 * MINUTE_MS;

/** Delay between a deadline and the server closing the attempt, so the phone's submit can arrive. */
export const SUBMIT_GRACE_MS = 30 * SECOND_MS;

/** The certification test adds this many unscored questions within the same time limit. */
const UNSCORED_QUESTION_COUNT = 10;

export function calculateDeadline(startedAt: Date, timeLimitMin: number): Date {
  return new Date(startedAt.getTime() + timeLimitMin * MINUTE_MS);
}

export function isPastGracePeriod(deadlineAt: Date | null, now: Date): boolean {
  return deadlineAt !== null && now.getTime() > deadlineAt.getTime() + SUBMIT_GRACE_MS;
}

/** Returns the whole seconds available per question on the certification test. */
export function calculateExamPaceSec(area: { fullTestLength: number; timeLimitMin: number }): number {
  return Math.floor((area.timeLimitMin * 60) / (area.fullTestLength + UNSCORED_QUESTION_COUNT));
}

/** Returns the mean seconds per answered question, or null if none was answered. */
export function calculateLearnerPaceSec(durationMs: number, answeredCount: number): number | null {
  if (answeredCount === 0) return null;
  return Math.max(1, Math.round(durationMs / SECOND_MS / answeredCount));
}
