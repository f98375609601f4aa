import type { ReasonVerdict } from '../contract/grading.ts';
import { joinPhrases, nameStep, quoteReason, quoteText } from './gradeWording.ts';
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

function describeCredited(review: RunReview, credited: readonly ReviewedStep[]): string[] {
  const keyStep = pickKeyStep(review, credited);
  if (!keyStep) return [];
  const quotation = `step ${keyStep.index + 1}: ${quoteReason(keyStep.justification)}`;
  return credited.length > 1 && credited.length === review.steps.length
    ? [
        `Every reason you wrote holds up. This is what I like to read on a repair order, from ${quotation}`,
      ]
    : [`You knew what you were after at ${quotation}`];
}

function describeUncredited(
  review: RunReview,
  uncredited: readonly ReviewedStep[],
  verdicts: readonly ReasonVerdict[],
): string[] {
  const keyStep = pickKeyStep(review, uncredited);
  if (!keyStep) return [];
  const sentences = [
    `At step ${keyStep.index + 1} you wrote ${quoteReason(keyStep.justification)}`,
    keyStep.step.ideas.length > 0
      ? `That doesn’t make the case for me. My own note would be: ${quoteText(keyStep.step.expertReason)}`
      : 'Nothing on this job called for that step, however you put it.',
  ];
  const commonMistake = verdicts[keyStep.index]?.commonMistake;
  if (commonMistake)
    sentences.push(`A common mistake here is to think ${quoteText(commonMistake)}`);
  return sentences;
}

function describeBlanks(review: RunReview, blanks: readonly ReviewedStep[]): string[] {
  const keyStep = pickKeyStep(review, blanks);
  if (!keyStep) return [];
  if (blanks.length < review.steps.length) {
    const numbers = joinPhrases(blanks.map(({ index }) => String(index + 1)));
    return [`You gave no reason for ${blanks.length === 1 ? 'step' : 'steps'} ${numbers}.`];
  }
  const opening = 'You wrote down no reasons, so I can’t tell what you were thinking.';
  if (!isSoundChoice(keyStep)) return [opening];
  return [
    opening,
    `For ${nameStep(keyStep)} my own note would be: ${quoteText(keyStep.step.expertReason)}`,
  ];
}

/** Returns the sentences about what the learner's own words got at or left out. */
export function describeReasons(review: RunReview, verdicts: readonly ReasonVerdict[]): string[] {
  const selectSteps = (verdict: ReasonVerdict['verdict']): ReviewedStep[] =>
    review.steps.filter(({ index }) => verdicts[index]?.verdict === verdict);
  return [
    ...describeCredited(review, selectSteps('credited')),
    ...describeUncredited(review, selectSteps('not_credited'), verdicts),
    ...describeBlanks(review, selectSteps('blank')),
  ];
}
