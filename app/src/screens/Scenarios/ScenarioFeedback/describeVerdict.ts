import type { GradedRun } from '@droplight/core/contract/scenarios';

const EXCELLENT_GRADE = 90;

/** Returns the headline of a graded run: its most serious fault, or praise if it has none. */
export function describeVerdict({ chosenCause, grade, debrief }: GradedRun): string {
  if (chosenCause !== debrief.rootCause) return 'Wrong cause';
  if (!debrief.steps.some(({ isProof }) => isProof)) return 'Right cause, not proved';
  if (debrief.steps.some(({ hazard }) => hazard !== null)) return 'Proved, but not safely';
  return grade >= EXCELLENT_GRADE ? 'Clean diagnosis' : 'Found and proved';
}
