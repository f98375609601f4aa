import type { SubmittedAttempt } from '../contract/attempts.ts';
import { sumBy } from './collections.ts';
import { MINUTE_MS, SECOND_MS } from './time.ts';

export const LOW_TIME_WARNING_MS = 5 * MINUTE_MS;

/** Delay between a deadline and the server closing the attempt, so the phone's submit can arrive. */
export const SUBMIT_GRACE_MS = 30 * SECOND_MS;

/** The certification test adds this many unscored questions within the same time limit. */
const UNSCORED_QUESTION_COUNT = 10;

const MAX_ANSWER_GAP_MS = 5 * MINUTE_MS;

export function calculateDeadline(startedAt: Date, timeLimitMin: number): Date {
  return new Date(startedAt.getTime() + timeLimitMin * MINUTE_MS);
}

export function isPastGracePeriod(deadlineAt: Date | null, now: Date): boolean {
  return deadlineAt !== null && now.getTime() > deadlineAt.getTime() + SUBMIT_GRACE_MS;
}

/** Returns the whole seconds available per question on the certification test. */
export function calculateExamPaceSec(area: {
  fullTestLength: number;
  timeLimitMin: number;
}): number {
  return Math.floor((area.timeLimitMin * 60) / (area.fullTestLength + UNSCORED_QUESTION_COUNT));
}

/**
 * Returns the mean seconds per answered question, or null if none was answered. A longer gap
 * between answers than `MAX_ANSWER_GAP_MS` is a break, and counts only up to that limit.
 */
export function calculateLearnerPaceSec({
  startedAt,
  answers,
}: Pick<SubmittedAttempt, 'startedAt' | 'answers'>): number | null {
  const answerTimes = answers
    .flatMap(({ chosenIndex, changedAt }) =>
      chosenIndex !== null && changedAt ? [Date.parse(changedAt)] : [],
    )
    .sort((left, right) => left - right);
  if (answerTimes.length === 0) return null;

  const gapsMs = answerTimes.map(
    (time, index) => time - (answerTimes[index - 1] ?? Date.parse(startedAt)),
  );
  const workingMs = sumBy(gapsMs, (gapMs) => Math.min(gapMs, MAX_ANSWER_GAP_MS));
  return Math.max(1, Math.round(workingMs / SECOND_MS / answerTimes.length));
}
