import type { ReasonVerdict } from '../contract/grading.ts';
import { scoreEfficiency } from './efficiencyLedger.ts';
import { uncapitalizeText } from './feedbackPhrases.ts';
import { createRemark, selectRemarks, type Remark } from './feedbackRemarks.ts';
import { describeOutcome } from './outcomeFeedback.ts';
import { describeReasons } from './reasonFeedback.ts';
import { describeRoute, listUnneededSteps } from './routeFeedback.ts';
import type { RunReview, StepPurpose } from './runReview.ts';
import { describeHazards, findWorstHazardStep } from './safetyFeedback.ts';

const HABITS_BY_PURPOSE: Partial<Record<StepPurpose, string>> = {
  part_swap: 'make a part fail a test before you replace it',
  irrelevant: 'ask which suspect a test could rule out before you pick up the tool',
  after_proof: 'stop testing and make the call as soon as you have proof',
  redundant: 'cross suspects off as you go, and test only the ones still standing',
};

/** Returns the advice for the run's most serious fault, or undefined for a perfect run. */
function chooseHabit(review: RunReview, verdicts: readonly ReasonVerdict[]): string | undefined {
  const hazardStep = findWorstHazardStep(review);
  if (hazardStep) {
    return hazardStep.skippedPrecautionIds.length > 0
      ? 'ask what could go wrong before you put your hands on the job'
      : 'pass up any shortcut that can hurt you or the vehicle';
  }
  if (!review.provingStep) return 'keep testing until only one suspect is left';
  if (!review.isCorrect) return 'read back through your findings before you name the cause';

  const [unneededStep] = listUnneededSteps(review);
  if (unneededStep) return HABITS_BY_PURPOSE[unneededStep.purpose];
  if (verdicts.some(({ verdict }) => verdict !== 'credited')) {
    return 'write down what each step is for and what the result would tell you';
  }
  const isSlow = scoreEfficiency(review).some(({ points }) => points < 0);
  return isSlow ? 'go first to the test that the symptoms point at most strongly' : undefined;
}

function describeTakeaway(review: RunReview, verdicts: readonly ReasonVerdict[]): Remark[] {
  const { lesson } = review.scenario;
  const habit = chooseHabit(review, verdicts);
  if (!habit) {
    return [
      createRemark(
        'required',
        "I wouldn't change a thing.",
        `Just remember: ${uncapitalizeText(lesson)}`,
      ),
    ];
  }
  return [
    createRemark('required', `Next time, ${habit}.`),
    createRemark('medium', `And remember: ${uncapitalizeText(lesson)}`),
  ];
}

/** Writes the debrief of a run as paragraphs separated by a blank line. */
export function composeFeedback(review: RunReview, verdicts: readonly ReasonVerdict[]): string {
  const paragraphs = [
    describeOutcome(review),
    describeHazards(review),
    describeRoute(review),
    describeReasons(review, verdicts),
    describeTakeaway(review, verdicts),
  ];
  const selectedRemarks = selectRemarks(paragraphs.flat());
  return paragraphs
    .map((remarks) => remarks.filter((remark) => selectedRemarks.has(remark)))
    .filter((remarks) => remarks.length > 0)
    .map((remarks) => remarks.map(({ text }) => text).join(' '))
    .join('\n\n');
}
