import type { AnswerInput } from '@droplight/core/contract/attempts';
import { indexBy } from '@droplight/core/rules/collections';
import { mergeAnswers } from '@droplight/core/rules/marking';
import { isPastGracePeriod } from '@droplight/core/rules/testTiming';
import { clampTime } from '@droplight/core/rules/time';
import { ApiError } from '../../http/apiError.ts';
import type { LoadedAttempt } from './loadAttempt.ts';

/**
 * Merges `incoming` into the stored answers. Once the grace period has passed, only answers with
 * a `changedAt` at or before the deadline count.
 */
export function applyIncomingAnswers(
  attempt: LoadedAttempt,
  incoming: AnswerInput[],
  now: Date,
): AnswerInput[] {
  const { questions, startedAt, deadlineAt } = attempt;
  const questionIds = new Set(questions.map(({ id }) => id));
  const cutoff = deadlineAt && isPastGracePeriod(deadlineAt, now) ? deadlineAt : now;

  const accepted = incoming.flatMap(
    ({ questionId, chosenIndex, flagged, changedAt: reportedAt }) => {
      if (!questionIds.has(questionId)) {
        throw new ApiError(
          400,
          'unknown_question',
          'An answer is for a question that is not in this test.',
        );
      }
      const changedAt = clampTime(new Date(reportedAt ?? now), startedAt, now);
      return changedAt <= cutoff
        ? [{ questionId, chosenIndex, flagged, changedAt: changedAt.toISOString() }]
        : [];
    },
  );
  return mergeAnswers(attempt.answers, accepted);
}

/** Returns the `answersJson` parameter of the write statements. */
export function serializeAnswers({ questions }: LoadedAttempt, answers: AnswerInput[]): string {
  const questionsById = indexBy(questions, ({ id }) => id);
  return JSON.stringify(
    answers.map((answer) => ({
      ...answer,
      revisionId: questionsById.get(answer.questionId)?.revisionId,
    })),
  );
}
