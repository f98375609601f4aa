import type { AnswerInput, MarkedAnswer } from '../contract/attempts.ts';
import { countWhere, indexBy } from './collections.ts';

export const PASS_THRESHOLD_PCT = 70;

export interface Score {
  correctCount: number;
  totalCount: number;
  scorePct: number;
  isPassed: boolean;
  /** Additional correct answers that a pass required; 0 when passed. */
  shortfallCount: number;
}

/** Rounds down, so that a failing score never displays as the pass threshold. */
export function calculatePercent(count: number, totalCount: number): number {
  return totalCount === 0 ? 0 : Math.floor((count * 100) / totalCount);
}

export function calculateScore(correctCount: number, totalCount: number): Score {
  const requiredCount = Math.ceil((totalCount * PASS_THRESHOLD_PCT) / 100);
  return {
    correctCount,
    totalCount,
    scorePct: calculatePercent(correctCount, totalCount),
    isPassed: correctCount >= requiredCount,
    shortfallCount: Math.max(0, requiredCount - correctCount),
  };
}

export function scoreAnswers(answers: readonly { correct: boolean }[]): Score {
  const correctCount = countWhere(answers, (answer) => answer.correct);
  return calculateScore(correctCount, answers.length);
}

export function isCorrectChoice(
  question: { correctIndex: number },
  chosenIndex: number | null,
): boolean {
  return chosenIndex === question.correctIndex;
}

/** Returns one marked answer per question, in question order. A missing answer is wrong. */
export function markAnswers(
  questions: readonly { id: string; correctIndex: number }[],
  answers: readonly AnswerInput[],
): MarkedAnswer[] {
  const answersByQuestionId = indexBy(answers, (answer) => answer.questionId);
  return questions.map((question) => {
    const answer = answersByQuestionId.get(question.id);
    const chosenIndex = answer?.chosenIndex ?? null;
    return {
      questionId: question.id,
      chosenIndex,
      flagged: answer?.flagged ?? false,
      changedAt: answer?.changedAt,
      correct: isCorrectChoice(question, chosenIndex),
    };
  });
}

/**
 * Keeps the most recently changed answer to each question. `incoming` wins ties and when either
 * side has no `changedAt`.
 */
export function mergeAnswers(
  stored: readonly AnswerInput[],
  incoming: readonly AnswerInput[],
): AnswerInput[] {
  const answersByQuestionId = indexBy(stored, (answer) => answer.questionId);
  for (const answer of incoming) {
    const storedChangedAt = answersByQuestionId.get(answer.questionId)?.changedAt;
    const isStale =
      storedChangedAt !== undefined &&
      answer.changedAt !== undefined &&
      Date.parse(answer.changedAt) < Date.parse(storedChangedAt);
    if (!isStale) answersByQuestionId.set(answer.questionId, answer);
  }
  return [...answersByQuestionId.values()];
}
