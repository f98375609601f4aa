import type { AnswerInput } from '@droplight/core/contract/attempts';
import { countWhere } from '@droplight/core/rules/collections';

interface AnswerCounts {
  answeredCount: number;
  blankCount: number;
  flaggedCount: number;
}

export function countAnswers(answers: readonly AnswerInput[]): AnswerCounts {
  const blankCount = countWhere(answers, ({ chosenIndex }) => chosenIndex === null);
  const flaggedCount = countWhere(answers, ({ flagged }) => flagged);
  return { answeredCount: answers.length - blankCount, blankCount, flaggedCount };
}
