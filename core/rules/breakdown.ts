import type { SubmittedAttempt } from '../contract/attempts.ts';
import type { Question } from '../contract/questions.ts';

export interface BreakdownRow<Key> {
  key: Key;
  totalCount: number;
  /** Excludes blanks, which are wrong in the score but do not count toward accuracy. */
  answeredCount: number;
  correctCount: number;
}

/** Groups an attempt's results by a property of its questions, such as focus area or format. */
export function calculateBreakdown<Key>(
  { questions, answers }: Pick<SubmittedAttempt, 'questions' | 'answers'>,
  getKey: (question: Question) => Key,
): BreakdownRow<Key>[] {
  const rowsByKey = new Map<Key, BreakdownRow<Key>>();
  questions.forEach((question, index) => {
    const key = getKey(question);
    const row = rowsByKey.get(key) ?? { key, totalCount: 0, answeredCount: 0, correctCount: 0 };
    const answer = answers[index];
    row.totalCount += 1;
    if (answer && answer.chosenIndex !== null) row.answeredCount += 1;
    if (answer?.correct) row.correctCount += 1;
    rowsByKey.set(key, row);
  });
  return [...rowsByKey.values()];
}
