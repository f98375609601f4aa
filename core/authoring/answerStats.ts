import type { AnswerStats } from '../contract/admin/items.ts';
import { sumBy } from '../rules/collections.ts';
import { calculatePercent } from '../rules/marking.ts';

export function summarizeAnswers(choiceCounts: number[], correctIndex: number): AnswerStats {
  const answerCount = sumBy(choiceCounts, (count) => count);
  const correctCount = choiceCounts[correctIndex] ?? 0;
  return {
    choiceCounts,
    answerCount,
    correctPct: calculatePercent(correctCount, answerCount),
    wrongOptionLead: Math.max(...choiceCounts) - correctCount,
  };
}
