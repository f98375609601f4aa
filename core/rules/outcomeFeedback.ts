import type { AuthoredStep } from '../authoring/scenarioSchema.ts';
import { formatAction, formatCause, formatStepNumber, spellNumber } from './feedbackPhrases.ts';
import { createRemark, type Remark } from './feedbackRemarks.ts';
import { isSoundChoice, type ReviewedStep, type RunReview } from './runReview.ts';

const MAX_NAMED_RIVALS = 2;

function describeProvedCause({ chosenCause, steps }: RunReview): string {
  const verdict = `You put it down to ${formatCause(chosenCause)}, and that is the right call`;
  if (steps.some(({ hazard }) => hazard)) return `${verdict}. I just don't like how you got there.`;
  return steps.every(isSoundChoice) ? `Nice work. ${verdict}.` : `${verdict}.`;
}

function describeUnprovedCause({ chosenCause, steps, openRivals }: RunReview): string {
  const verdict = `You were right about ${formatCause(chosenCause)}`;
  if (steps.length === 0) {
    return `${verdict}, but you didn't run a single test, and I can't sell a repair on a guess.`;
  }
  const gap =
    openRivals.length > MAX_NAMED_RIVALS
      ? `You still had ${spellNumber(openRivals.length)} other suspects standing.`
      : `It could still have been ${openRivals.map(formatCause).join(' or ')}.`;
  return `${verdict}, but you called it before you had proof. ${gap}`;
}

function describeVerdict(review: RunReview): string {
  const { scenario, chosenCause, isCorrect, provingStep } = review;
  if (!isCorrect) {
    return `This one would have come back. You blamed ${formatCause(chosenCause)}, but the trouble was ${formatCause(scenario.rootCause)}.`;
  }
  return provingStep ? describeProvedCause(review) : describeUnprovedCause(review);
}

function describeRefutation({ steps, chosenCause, isCorrect, provingStep }: RunReview): Remark[] {
  if (isCorrect) return [];
  if (steps.length === 0) return [createRemark('required', "You didn't run a single test.")];

  const refutingStep = steps.find(({ eliminatedCauses }) => eliminatedCauses.includes(chosenCause));
  if (!refutingStep) return [createRemark('high', 'Nothing you found had proved your answer.')];
  if (refutingStep === provingStep) return [];
  return [
    createRemark(
      'high',
      `Your own finding at ${formatStepNumber(refutingStep)} ruled your answer out.`,
      refutingStep.step.interpretation,
    ),
  ];
}

function describeProof(provingStep: ReviewedStep): Remark[] {
  const { step } = provingStep;
  const conclusion = step.confirms.length > 0 ? [] : ['That left one suspect standing.'];
  return [
    createRemark(
      'required',
      `You had enough evidence at ${formatStepNumber(provingStep)}, when you chose to ${formatAction(step)}.`,
    ),
    createRemark('medium', step.interpretation, ...conclusion),
  ];
}

function wouldProveCause(
  { confirms, rulesOut }: AuthoredStep,
  openRivals: readonly string[],
): boolean {
  return confirms.length > 0 || openRivals.every((cause) => rulesOut.includes(cause));
}

/** Returns a test that was not run and would have advanced the proof, preferring the expert's. */
export function findNextTest({
  scenario,
  steps,
  expertPath,
  openRivals,
}: RunReview): AuthoredStep | undefined {
  const candidates = [...expertPath.map(({ step }) => step), ...scenario.steps].filter(
    (candidate) => candidate.ideas.length > 0 && !steps.some(({ step }) => step === candidate),
  );
  return (
    candidates.find((candidate) => wouldProveCause(candidate, openRivals)) ??
    candidates.find(({ rulesOut }) => rulesOut.some((cause) => openRivals.includes(cause)))
  );
}

function suggestNextTest(review: RunReview): Remark[] {
  const test = findNextTest(review);
  if (!test) return [];
  const goal = wouldProveCause(test, review.openRivals) ? 'To settle it' : 'To narrow it down';
  const takenIds = review.steps.map(({ step }) => step.testId);
  const isProtected = test.precautions.every((testId) => takenIds.includes(testId));
  const preparation = isProtected ? '' : 'make the job safe, then ';
  return [createRemark('required', `${goal}, I'd ${preparation}${formatAction(test)}.`)];
}

/** Returns the remarks about the cause that was named and the evidence for it. */
export function describeOutcome(review: RunReview): Remark[] {
  return [
    createRemark('required', describeVerdict(review)),
    ...describeRefutation(review),
    ...(review.provingStep ? describeProof(review.provingStep) : suggestNextTest(review)),
  ];
}
