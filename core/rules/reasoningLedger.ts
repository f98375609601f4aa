import type { ReasonVerdict } from '../contract/grading.ts';
import { quoteAll, quoteText } from './gradeWording.ts';
import { getPointShare, type LedgerEntry } from './ledgerPoints.ts';
import { RUBRIC_WEIGHTS } from './rubric.ts';
import { isSoundChoice, type ReviewedStep, type RunReview, type StepPurpose } from './runReview.ts';

const TEST_CHOICE_POINTS = RUBRIC_WEIGHTS.reasoning / 2;
export const WRITTEN_REASON_POINTS = RUBRIC_WEIGHTS.reasoning - TEST_CHOICE_POINTS;

const PURPOSE_DESCRIPTIONS: Record<Exclude<StepPurpose, 'separating'>, string> = {
  basic: 'was a sensible basic check',
  precaution: 'was a sensible precaution',
  confirmation: 'confirmed the one suspect you had left',
  redundant: 'could only check what you had already ruled out',
  after_proof: 'came after the cause was already proved',
  irrelevant: 'could not tell the suspects apart',
  part_swap: 'was a guess, not a test',
};

function describeChoice({ purpose, step, eliminatedCauses }: ReviewedStep): string {
  if (purpose !== 'separating') return PURPOSE_DESCRIPTIONS[purpose];
  return step.confirms.length > 0
    ? 'singled out the cause'
    : `ruled out ${quoteAll(eliminatedCauses)}`;
}

function describeReason({ step }: ReviewedStep, verdict: ReasonVerdict['verdict']): string {
  const label = quoteText(step.label);
  if (verdict === 'blank') return `You gave no reason for ${label}.`;
  if (verdict === 'credited') return `Your reason for ${label} holds up.`;
  if (step.ideas.length === 0) return `This case offers no sound reason for ${label}.`;
  return `Your reason for ${label} did not make the case for that step.`;
}

/** Each step has an equal share, earned if the test was worth running at that moment. */
export function scoreTestChoices({ steps }: RunReview): LedgerEntry[] {
  if (steps.length === 0) {
    return [
      {
        stepIndex: null,
        points: 0,
        reason: 'You ran no tests, so there is no reasoning to credit.',
      },
    ];
  }
  return steps.map((reviewed) => ({
    stepIndex: reviewed.index,
    points: isSoundChoice(reviewed)
      ? getPointShare(TEST_CHOICE_POINTS, steps.length, reviewed.index)
      : 0,
    reason: `${quoteText(reviewed.step.label)} ${describeChoice(reviewed)}.`,
  }));
}

/** Each step has an equal share, earned if its entry in `verdicts` is `credited`. */
export function scoreWrittenReasons(
  { steps }: RunReview,
  verdicts: readonly ReasonVerdict[],
): LedgerEntry[] {
  return steps.map((reviewed) => {
    const verdict = verdicts[reviewed.index]?.verdict ?? 'blank';
    const share = getPointShare(WRITTEN_REASON_POINTS, steps.length, reviewed.index);
    return {
      stepIndex: reviewed.index,
      points: verdict === 'credited' ? share : 0,
      reason: describeReason(reviewed, verdict),
    };
  });
}
