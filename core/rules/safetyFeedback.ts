import { formatAction, formatStepNumber, formatStepNumbers } from './feedbackPhrases.ts';
import { createRemark, type Remark } from './feedbackRemarks.ts';
import { listSkippedPrecautions, type ReviewedStep, type RunReview } from './runReview.ts';

/** Returns the first dangerous step, else the first careless one. */
export function findWorstHazardStep({ steps }: RunReview): ReviewedStep | undefined {
  return (
    steps.find(({ hazard }) => hazard?.severity === 'dangerous') ??
    steps.find(({ hazard }) => hazard)
  );
}

function describeUnsafeAct(review: RunReview, unsafeStep: ReviewedStep): string {
  const opening = `I'd have stopped you at ${formatStepNumber(unsafeStep)}`;
  const precautions = listSkippedPrecautions(review, unsafeStep).map(formatAction);
  return precautions.length > 0
    ? `${opening}, because first you needed to ${precautions.join(', and also to ')}.`
    : `${opening}, when you went to ${formatAction(unsafeStep.step)}.`;
}

export function describeHazards(review: RunReview): Remark[] {
  const worstStep = findWorstHazardStep(review);
  if (!worstStep?.hazard) return [];
  const { description, severity } = worstStep.hazard;
  const remarks = [createRemark('required', describeUnsafeAct(review, worstStep), description)];
  if (severity === 'dangerous') remarks.push(createRemark('required', 'That alone fails the job.'));

  const otherSteps = review.steps.filter((step) => step.hazard && step !== worstStep);
  if (otherSteps.length > 0) {
    remarks.push(createRemark('high', `You also took a risk at ${formatStepNumbers(otherSteps)}.`));
  }
  return remarks;
}
