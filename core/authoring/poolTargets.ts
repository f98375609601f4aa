import type { QuestionPool } from '../rules/questionFormat.ts';

const EXAM_FORM_COUNT = 3;
const PRACTICE_POOL_MULTIPLIER = 2;
const MIN_PRACTICE_QUESTIONS = 12;

/** Returns the size that each pool should reach, given a focus area's blueprint count. */
export function getPoolTargets(questionCount: number): Record<QuestionPool, number> {
  return {
    exam: EXAM_FORM_COUNT * questionCount,
    practice: Math.max(MIN_PRACTICE_QUESTIONS, PRACTICE_POOL_MULTIPLIER * questionCount),
    card: questionCount,
  };
}
