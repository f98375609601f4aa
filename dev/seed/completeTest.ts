import type { StartAttemptRequest, SubmittedAttempt } from '@droplight/core/contract/attempts';
import { OPTION_LETTERS } from '@droplight/core/rules/questionFormat';
import type { ServerContext } from '@droplight/server/context';
import { loadAttempt } from '@droplight/server/features/attempts/loadAttempt';
import { startAttempt } from '@droplight/server/features/attempts/startAttempt';
import { submitAttempt } from '@droplight/server/features/attempts/submitAttempt';
import { shiftClock } from './shiftClock.ts';

interface Performance {
  /** The share of answered questions to get right, from 0 to 1. */
  accuracy: number;
  /** Defaults to all questions. */
  answeredCount?: number;
  msPerQuestion?: number;
  timeZone?: string;
}

/** Starts and submits a test through the real use cases. */
export async function completeTest(
  context: ServerContext,
  profileId: string,
  request: StartAttemptRequest,
  { accuracy, answeredCount, msPerQuestion = 0, timeZone = 'UTC' }: Performance,
): Promise<SubmittedAttempt> {
  const { id, startedAt } = await startAttempt(context, { profileId, timeZone }, request);
  const questions = (await loadAttempt(context, profileId, id)).questions.slice(0, answeredCount);
  const correctCount = Math.round(accuracy * questions.length);
  const answers = questions.map(({ id: questionId, correctIndex }, index) => ({
    questionId,
    chosenIndex: index < correctCount ? correctIndex : (correctIndex + 1) % OPTION_LETTERS.length,
    flagged: false,
    changedAt: new Date(Date.parse(startedAt) + (index + 1) * msPerQuestion).toISOString(),
  }));
  return submitAttempt(shiftClock(context, questions.length * msPerQuestion), profileId, id, {
    answers,
  });
}
