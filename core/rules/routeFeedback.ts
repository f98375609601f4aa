import {
  formatAction,
  formatCause,
  formatStepNumber,
  formatStepNumbers,
  spellNumber,
} from './feedbackPhrases.ts';
import { createRemark, type Remark } from './feedbackRemarks.ts';
import { joinPhrases } from './gradeWording.ts';
import { findNextTest } from './outcomeFeedback.ts';
import { isSoundChoice, sumMinutes, type ReviewedStep, type RunReview } from './runReview.ts';
import { formatCount } from './text.ts';

const MAX_NAMED_CAUSES = 2;

interface StepPraise {
  reviewed: ReviewedStep;
  text: string;
}

function formatEliminatedCauses({ eliminatedCauses }: ReviewedStep): string {
  return eliminatedCauses.length > MAX_NAMED_CAUSES
    ? `${spellNumber(eliminatedCauses.length)} suspects at once`
    : joinPhrases(eliminatedCauses.map(formatCause));
}

/** Returns praise for up to four steps, the most deserving first. */
function listStepPraise({ steps, provingStep, chosenCause }: RunReview): StepPraise[] {
  // The paragraph on the outcome covers the steps that proved the cause or refuted the answer.
  const candidates = steps.filter(
    (reviewed) =>
      !reviewed.hazard &&
      reviewed !== provingStep &&
      !reviewed.eliminatedCauses.includes(chosenCause),
  );
  const [firstTest, secondTest] = candidates.filter(({ purpose }) => purpose === 'separating');
  const basicCheck = candidates.find(({ purpose }) => purpose === 'basic');
  const precaution = candidates.filter(({ purpose }) => purpose === 'precaution').at(-1);

  const praise: StepPraise[] = [];
  if (firstTest) {
    const text = `At ${formatStepNumber(firstTest)} you were smart to ${formatAction(firstTest.step)}. That ruled out ${formatEliminatedCauses(firstTest)}.`;
    praise.push({ reviewed: firstTest, text });
  }
  if (precaution && steps.every(({ hazard }) => !hazard)) {
    const text = `I was glad to see you ${formatAction(precaution.step)}.`;
    praise.push({ reviewed: precaution, text });
  }
  if (basicCheck) {
    const opening = basicCheck.index === 0 ? 'It was a good start' : 'It made sense';
    praise.push({ reviewed: basicCheck, text: `${opening} to ${formatAction(basicCheck.step)}.` });
  }
  if (secondTest) {
    const text = `You crossed off ${formatEliminatedCauses(secondTest)} when you went on to ${formatAction(secondTest.step)}.`;
    praise.push({ reviewed: secondTest, text });
  }
  return praise;
}

/** Returns the praise in step order. A run with a hazard has no room to guarantee any. */
function praiseSteps(review: RunReview): Remark[] {
  const praise = listStepPraise(review);
  const topPriority = review.steps.some(({ hazard }) => hazard) ? 'high' : 'required';
  return [...praise]
    .sort((a, b) => a.reviewed.index - b.reviewed.index)
    .map((entry) => createRemark(entry === praise[0] ? topPriority : 'low', entry.text));
}

function describeUnneededStep(reviewed: ReviewedStep): string {
  const stepNumber = formatStepNumber(reviewed);
  const action = formatAction(reviewed.step);
  const minutes = formatCount(reviewed.step.minutes, 'minute');
  switch (reviewed.purpose) {
    case 'part_swap':
      return `At ${stepNumber} you had no grounds to ${action}. That guess cost ${minutes}.`;
    case 'after_proof':
      return `By ${stepNumber} the proof was in, so there was no need to ${action}.`;
    case 'redundant':
      return `At ${stepNumber} you didn't need to ${action}. That was ${minutes} on something you'd already ruled out.`;
    default:
      return `At ${stepNumber} there was no call to ${action}. That burned ${minutes} and narrowed nothing.`;
  }
}

/** Returns the safe steps that were not worth running: part swaps first, then the slowest. */
export function listUnneededSteps({ steps }: RunReview): ReviewedStep[] {
  const unneededSteps = steps
    .filter((reviewed) => !isSoundChoice(reviewed) && !reviewed.hazard)
    .sort((a, b) => b.step.minutes - a.step.minutes);
  return [
    ...unneededSteps.filter(({ purpose }) => purpose === 'part_swap'),
    ...unneededSteps.filter(({ purpose }) => purpose !== 'part_swap'),
  ];
}

function describeUnneededSteps(review: RunReview): Remark[] {
  const [worstStep, ...otherSteps] = listUnneededSteps(review);
  if (!worstStep) return [];
  const sentences = [describeUnneededStep(worstStep)];
  if (otherSteps.length > 0) {
    otherSteps.sort((a, b) => a.index - b.index);
    sentences.push(`You could have done without ${formatStepNumbers(otherSteps)} as well.`);
  }
  return [createRemark('high', ...sentences)];
}

function compareMinutes({ steps, expertPath, provingStep, isCorrect }: RunReview): Remark[] {
  if (!provingStep || !isCorrect || steps.some(({ hazard }) => hazard)) return [];
  const [minutes, expertMinutes] = [sumMinutes(steps), sumMinutes(expertPath)];
  const comparison = minutes === expertMinutes ? ', same as me' : ` to my ${expertMinutes}`;
  return [
    createRemark('medium', `All told, you took ${formatCount(minutes, 'minute')}${comparison}.`),
  ];
}

function suggestFirstTest(review: RunReview): Remark[] {
  const test = review.expertPath[0]?.step;
  if (!test || test === findNextTest(review)) return [];
  return [
    createRemark(
      'high',
      `My first move would have been to ${formatAction(test)}.`,
      test.expertReason,
    ),
  ];
}

/** Returns the remarks about the tests that were chosen and the time that they took. */
export function describeRoute(review: RunReview): Remark[] {
  if (review.steps.length === 0) return suggestFirstTest(review);
  return [...praiseSteps(review), ...describeUnneededSteps(review), ...compareMinutes(review)];
}
