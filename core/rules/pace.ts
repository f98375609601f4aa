import type { SubmittedAttempt } from '../contract/attempts.ts';
import { scoreAnswers } from './marking.ts';

export type PaceVerdict = 'timed_out' | 'slow' | 'rushed' | 'on_pace';

/** A failed attempt is rushed if it used less than this fraction of the time per question. */
const RUSHED_PACE_RATIO = 0.25;

export function assessPace(
  attempt: Pick<SubmittedAttempt, 'answers' | 'deadlineAt' | 'submittedAt'>,
  { learnerPaceSec, examPaceSec }: { learnerPaceSec: number; examPaceSec: number },
): PaceVerdict {
  const { answers, deadlineAt, submittedAt } = attempt;
  const isExpired = deadlineAt !== null && Date.parse(submittedAt) >= Date.parse(deadlineAt);
  if (isExpired && answers.some(({ chosenIndex }) => chosenIndex === null)) return 'timed_out';
  if (learnerPaceSec > examPaceSec) return 'slow';
  const isFast = learnerPaceSec < examPaceSec * RUSHED_PACE_RATIO;
  return isFast && !scoreAnswers(answers).isPassed ? 'rushed' : 'on_pace';
}
