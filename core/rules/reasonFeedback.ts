import type { ReasonVerdict } from '../contract/grading.ts';
import {
  formatStepNumber,
  formatStepNumbers,
  quoteReason,
  uncapitalizeText,
} from './feedbackPhrases.ts';
import { createRemark, type Remark } from './feedbackRemarks.ts';
import { isSoundChoice, type ReviewedStep, type RunReview } from './runReview.ts';

/** Prefers the step that proved the cause, then one that narrowed it, then any worth running. */
function pickKeyStep(
  review: RunReview,
  candidates: readonly ReviewedStep[],
): ReviewedStep | undefined {
  return (
    candidates.find((step) => step === review.provingStep) ??
    candidates.find(({ purpose }) => purpose === 'separating') ??
    candidates.find(isSoundChoice) ??
    candidates[0]
  );
}

function describeCredited(
  review: RunReview,
  credited: readonly ReviewedStep[],
  priority: Remark['priority'],
): Remark[] {
  const keyStep = pickKeyStep(review, credited);
  if (!keyStep) return [];
  const opening =
    credited.length > 1 && credited.length === review.steps.length
      ? `Your reasons all hold up, and I liked this one from ${formatStepNumber(keyStep)}:`
      : `You knew what you were after at ${formatStepNumber(keyStep)}:`;
  return [createRemark(priority, opening, quoteReason(keyStep.justification))];
}

function describeUncredited(
  review: RunReview,
  uncredited: readonly ReviewedStep[],
  verdicts: readonly ReasonVerdict[],
): Remark[] {
  const keyStep = pickKeyStep(review, uncredited);
  if (!keyStep) return [];
  const remarks = [
    createRemark(
      'required',
      `Your note at ${formatStepNumber(keyStep)} didn't convince me:`,
      quoteReason(keyStep.justification),
    ),
    createRemark('high', "Here's how I see it.", keyStep.step.expertReason),
  ];
  const commonMistake = verdicts[keyStep.index]?.commonMistake;
  if (commonMistake) {
    remarks.push(
      createRemark(
        'low',
        `A common mistake here is to think that ${uncapitalizeText(commonMistake)}`,
      ),
    );
  }
  return remarks;
}

function describeBlanks(review: RunReview, blanks: readonly ReviewedStep[]): Remark[] {
  const keyStep = pickKeyStep(review, blanks);
  if (!keyStep) return [];
  if (blanks.length < review.steps.length) {
    return [createRemark('high', `You gave me no reason for ${formatStepNumbers(blanks)}.`)];
  }
  const remarks = [
    createRemark('required', "You wrote down no reasons, so I can't tell what you were thinking."),
  ];
  if (isSoundChoice(keyStep)) {
    const opening = `Here's how I see ${formatStepNumber(keyStep)}.`;
    remarks.push(createRemark('high', opening, keyStep.step.expertReason));
  }
  return remarks;
}

/** Returns the remarks about the learner's own words. One quotation is always required. */
export function describeReasons(review: RunReview, verdicts: readonly ReasonVerdict[]): Remark[] {
  const selectSteps = (verdict: ReasonVerdict['verdict']): ReviewedStep[] =>
    review.steps.filter(({ index }) => verdicts[index]?.verdict === verdict);
  const uncredited = selectSteps('not_credited');
  const praisePriority = uncredited.length > 0 ? 'medium' : 'required';
  return [
    ...describeCredited(review, selectSteps('credited'), praisePriority),
    ...describeUncredited(review, uncredited, verdicts),
    ...describeBlanks(review, selectSteps('blank')),
  ];
}
