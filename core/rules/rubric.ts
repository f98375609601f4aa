import type { RubricPart } from '../contract/grading.ts';

/** Maximum points of each rubric part. They add up to 100. */
export const RUBRIC_WEIGHTS: Readonly<Record<RubricPart, number>> = {
  diagnosis: 35,
  efficiency: 20,
  safety: 15,
  reasoning: 30,
};

/** Maximum grade of a run with a wrong cause, an unproved cause or a dangerous act. */
export const GRADE_CAP = 69;
