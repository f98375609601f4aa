import type { Attempt, OpenAttempt, SubmittedAttempt } from '@droplight/core/contract/attempts';
import { markAnswers, scoreAnswers } from '@droplight/core/rules/marking';
import { toQuestionPrompt } from '../content/questionViews.ts';
import type { LoadedAttempt } from './loadAttempt.ts';

type ViewSource = Pick<
  LoadedAttempt,
  | 'id'
  | 'areaCode'
  | 'kind'
  | 'target'
  | 'startedAt'
  | 'deadlineAt'
  | 'questions'
  | 'answers'
  | 'currentIndex'
>;
type SharedFields = Omit<Attempt, 'status'>;

function getSharedFields({
  id,
  areaCode,
  kind,
  target,
  questions,
  startedAt,
  deadlineAt,
}: ViewSource): SharedFields {
  return {
    id,
    areaCode,
    kind,
    target,
    questionIds: questions.map((question) => question.id),
    startedAt: startedAt.toISOString(),
    deadlineAt: deadlineAt?.toISOString() ?? null,
  };
}

export function toOpenAttempt(attempt: ViewSource): OpenAttempt {
  return {
    ...getSharedFields(attempt),
    status: 'in_progress',
    questions: attempt.questions.map(toQuestionPrompt),
    answers: attempt.answers,
    currentIndex: attempt.currentIndex,
  };
}

/** Marks `attempt.answers`. The result includes the keys. */
export function toSubmittedAttempt(attempt: ViewSource, submittedAt: Date): SubmittedAttempt {
  const answers = markAnswers(attempt.questions, attempt.answers);
  return {
    ...getSharedFields(attempt),
    status: 'submitted',
    questions: attempt.questions,
    answers,
    submittedAt: submittedAt.toISOString(),
    scorePct: scoreAnswers(answers).scorePct,
  };
}

export function toAbandonedAttempt(attempt: ViewSource): Attempt {
  return { ...getSharedFields(attempt), status: 'abandoned' };
}
