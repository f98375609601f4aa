import { capitalizeText, nameStep, quoteAll, quoteText } from './gradeWording.ts';
import type { ReviewedStep, RunReview } from './runReview.ts';

const MAX_LISTED_RIVALS = 2;

/** Names a test that was not run and would have advanced the proof. */
function suggestNextTest({ scenario, steps, expertPath, openRivals }: RunReview): string[] {
  const candidates = [...expertPath.map(({ step }) => step), ...scenario.steps].filter(
    (candidate) => candidate.ideas.length > 0 && !steps.some(({ step }) => step === candidate),
  );
  const confirmingTest = candidates.find(({ confirms }) => confirms.length > 0);
  if (confirmingTest)
    return [`The test that would have settled it is ${quoteText(confirmingTest.label)}.`];
  const narrowingTest = candidates.find(({ rulesOut }) =>
    rulesOut.some((cause) => openRivals.includes(cause)),
  );
  return narrowingTest ? [`My next test would have been ${quoteText(narrowingTest.label)}.`] : [];
}

function describeProvedCause({ scenario }: RunReview, provingStep: ReviewedStep): string[] {
  const opening = `${quoteText(scenario.rootCause)} is the right call, and you proved it.`;
  if (provingStep.step.confirms.length > 0) {
    return [
      opening,
      `You had enough evidence at ${nameStep(provingStep)}.`,
      provingStep.step.interpretation,
    ];
  }
  return [
    opening,
    `You had enough evidence at ${nameStep(provingStep)}, which left no other suspect standing.`,
  ];
}

function describeUnprovedCause(review: RunReview): string[] {
  const { scenario, steps, openRivals } = review;
  const rootCause = quoteText(scenario.rootCause);
  if (steps.length === 0) {
    return [
      `${rootCause} is right, but you named it without running a single test, and I can’t sell a repair on a guess.`,
      ...suggestNextTest(review),
    ];
  }
  const rivals =
    openRivals.length > MAX_LISTED_RIVALS
      ? `${openRivals.length} other suspects`
      : quoteAll(openRivals);
  return [
    `${rootCause} is right, but you called it before you had proof: your findings still left ${rivals} open.`,
    ...suggestNextTest(review),
  ];
}

function describeWrongCause(review: RunReview): string[] {
  const { scenario, steps, chosenCause, provingStep } = review;
  const sentences = [
    `This one would have come back: you named ${quoteText(chosenCause)}, and the cause was ${quoteText(scenario.rootCause)}.`,
  ];
  const refutingStep = steps.find(({ step }) => step.rulesOut.includes(chosenCause));
  if (refutingStep && refutingStep !== provingStep) {
    sentences.push(
      `Your own ${nameStep(refutingStep)} had ruled your answer out.`,
      refutingStep.step.interpretation,
    );
  }
  if (provingStep) {
    sentences.push(
      `${capitalizeText(nameStep(provingStep))} gave you enough to get it right.`,
      provingStep.step.interpretation,
    );
    return sentences;
  }
  if (steps.length === 0) sentences.push('You made the call without running a single test.');
  else if (!refutingStep) sentences.push('Nothing you found had proved your answer.');
  return [...sentences, ...suggestNextTest(review)];
}

/** Returns the sentences about the cause that was named and the evidence for it. */
export function describeOutcome(review: RunReview): string[] {
  if (!review.isCorrect) return describeWrongCause(review);
  return review.provingStep
    ? describeProvedCause(review, review.provingStep)
    : describeUnprovedCause(review);
}
