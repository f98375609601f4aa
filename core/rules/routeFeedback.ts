import { isWastedStep } from './efficiencyLedger.ts';
import {
  capitalizeText,
  nameStep,
  nameSteps,
  quoteAll,
  quoteSkippedPrecautions,
} from './gradeWording.ts';
import { sumMinutes, type ReviewedStep, type RunReview } from './runReview.ts';
import { formatCount } from './text.ts';

const MAX_NAMED_STEPS = 2;
const MAX_NAMED_CAUSES = 2;
const ELIMINATION_PHRASES = ['was a good move: it ruled out', 'then cleared', 'took care of'];

function describeElimination(reviewed: ReviewedStep, position: number): string {
  const causes = reviewed.eliminatedCauses;
  const suspects =
    causes.length > MAX_NAMED_CAUSES ? `${causes.length} suspects at once` : quoteAll(causes);
  return `${capitalizeText(nameStep(reviewed))} ${ELIMINATION_PHRASES[position]} ${suspects}.`;
}

function praiseSteps({ steps, provingStep, chosenCause }: RunReview): string[] {
  // The paragraph on the outcome covers the steps that proved the cause or refuted the answer.
  const candidates = steps.filter(
    (reviewed) =>
      !reviewed.hazard && reviewed !== provingStep && !reviewed.step.rulesOut.includes(chosenCause),
  );
  const basics = candidates.filter(({ purpose }) => purpose === 'basic');
  const eliminations = candidates.filter(({ purpose }) => purpose === 'separating');
  const confirmation = candidates.find(({ purpose }) => purpose === 'confirmation');
  const precautions = candidates.filter(({ step }) =>
    steps.some((other) => other.step.precautions.includes(step.testId)),
  );

  const sentences = eliminations.slice(0, ELIMINATION_PHRASES.length).map(describeElimination);
  if (basics.length > 0) sentences.unshift(`You covered the basics with ${nameSteps(basics)}.`);
  if (precautions.length > 0 && steps.every(({ hazard }) => !hazard)) {
    sentences.push(`I’m glad you made the job safe with ${nameSteps(precautions)}.`);
  }
  if (confirmation) {
    sentences.push(`Confirming the fault at ${nameStep(confirmation)} was time well spent.`);
  }
  return sentences;
}

function describeWastedStep(reviewed: ReviewedStep): string {
  const { minutes, expertReason, rulesOut } = reviewed.step;
  const cost = `${capitalizeText(nameStep(reviewed))} cost you ${formatCount(minutes, 'minute')}`;
  if (reviewed.purpose === 'after_proof') return `${cost} when you already had the evidence.`;
  if (reviewed.purpose === 'redundant')
    return `${cost}, and you had already ruled out ${quoteAll(rulesOut)}.`;
  if (reviewed.purpose === 'part_swap') return `${cost} on a guess. ${expertReason}`;
  return `${cost} and narrowed nothing. ${expertReason}`;
}

function describeWaste({ steps }: RunReview): string[] {
  const wastedSteps = steps.filter(isWastedStep);
  const [slowestStep] = [...wastedSteps].sort((a, b) => b.step.minutes - a.step.minutes);
  if (!slowestStep) {
    const lateSteps = steps.filter(({ purpose }) => purpose === 'after_proof');
    return lateSteps.length > 0
      ? [`The time for ${nameSteps(lateSteps)} was before the proof, not after it.`]
      : [];
  }
  const others = wastedSteps.filter((step) => step !== slowestStep);
  if (others.length === 0) return [describeWastedStep(slowestStep)];
  const names =
    others.length > MAX_NAMED_STEPS
      ? `${others.length} more steps you didn’t need`
      : nameSteps(others);
  return [
    describeWastedStep(slowestStep),
    `You lost a further ${formatCount(sumMinutes(others), 'minute')} on ${names}.`,
  ];
}

function compareMinutes({ steps, expertPath, provingStep, isCorrect }: RunReview): string[] {
  if (!provingStep || !isCorrect || steps.some(({ hazard }) => hazard)) return [];
  const [minutes, expertMinutes] = [sumMinutes(steps), sumMinutes(expertPath)];
  const comparison =
    minutes === expertMinutes ? ', the same as I would' : ` against my ${expertMinutes}`;
  return [`In all you took ${formatCount(minutes, 'minute')}${comparison}.`];
}

/** Returns the sentences about the tests that were chosen and the time that they took. */
export function describeRoute(review: RunReview): string[] {
  return [...praiseSteps(review), ...describeWaste(review), ...compareMinutes(review)];
}

/** Returns the first dangerous step, else the first careless one. */
export function findWorstHazardStep({ steps }: RunReview): ReviewedStep | undefined {
  return (
    steps.find(({ hazard }) => hazard?.severity === 'dangerous') ??
    steps.find(({ hazard }) => hazard)
  );
}

export function describeHazards(review: RunReview): string[] {
  const worstStep = findWorstHazardStep(review);
  if (!worstStep?.hazard) return [];
  const sentences = [
    worstStep.skippedPrecautionIds.length > 0
      ? `I would have stopped you at ${nameStep(worstStep)}, because ${quoteSkippedPrecautions(review, worstStep)} must come first.`
      : `I would have stopped you at ${nameStep(worstStep)}.`,
    worstStep.hazard.description,
  ];
  if (worstStep.hazard.severity === 'dangerous') sentences.push('That alone fails the job.');
  const otherSteps = review.steps.filter((step) => step.hazard && step !== worstStep);
  if (otherSteps.length > 0) sentences.push(`You also took a risk at ${nameSteps(otherSteps)}.`);
  return sentences;
}
