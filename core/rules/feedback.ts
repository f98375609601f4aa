import type { ReasonVerdict } from '../contract/grading.ts';
import { scoreEfficiency } from './efficiencyLedger.ts';
import { describeOutcome } from './outcomeFeedback.ts';
import { describeReasons } from './reasonFeedback.ts';
import { describeHazards, describeRoute, findWorstHazardStep } from './routeFeedback.ts';
import type { RunReview, StepPurpose } from './runReview.ts';

/** In order of priority. */
const HABITS_BY_PURPOSE: readonly (readonly [StepPurpose, string])[] = [
  ['part_swap', 'make a part fail a test before you replace it'],
  ['irrelevant', 'before you pick up a tool, ask which suspect the result could rule out'],
  ['after_proof', 'once a finding proves the cause, stop testing and make the call'],
  ['redundant', 'cross suspects off as you go, and test only the ones still standing'],
];

/** Returns the advice for the run's most serious fault, or null for a perfect run. */
function chooseHabit(review: RunReview, verdicts: readonly ReasonVerdict[]): string | null {
  const hazardStep = findWorstHazardStep(review);
  if (hazardStep) {
    return hazardStep.skippedPrecautionIds.length > 0
      ? 'make the job safe before you put your hands on it'
      : 'if a shortcut can hurt you or the vehicle, find another way to test';
  }
  if (!review.provingStep)
    return 'keep testing until a finding confirms one suspect or rules out all the rest';
  if (!review.isCorrect) return 'read back through your findings before you name the cause';

  const purposeHabit = HABITS_BY_PURPOSE.find(([purpose]) =>
    review.steps.some((step) => step.purpose === purpose),
  );
  if (purposeHabit) return purposeHabit[1];
  if (verdicts.some(({ verdict }) => verdict !== 'credited')) {
    return 'for every step, write down what it checks and what the result would tell you';
  }
  const isSlow = scoreEfficiency(review).some(({ points }) => points < 0);
  return isSlow ? 'go first to the test that the symptoms point at most strongly' : null;
}

function describeTakeaway(review: RunReview, verdicts: readonly ReasonVerdict[]): string[] {
  const habit = chooseHabit(review, verdicts);
  return [
    habit ? `One habit to change: ${habit}.` : 'I wouldn’t change a thing.',
    `Take this to the next job: ${review.scenario.lesson}`,
  ];
}

/** Writes the debrief of a run as paragraphs separated by a blank line. */
export function composeFeedback(review: RunReview, verdicts: readonly ReasonVerdict[]): string {
  return [
    describeOutcome(review),
    describeHazards(review),
    describeRoute(review),
    describeReasons(review, verdicts),
    describeTakeaway(review, verdicts),
  ]
    .filter((sentences) => sentences.length > 0)
    .map((sentences) => sentences.join(' '))
    .join('\n\n');
}
