import { sumBy } from './collections.ts';
import { quoteText } from './gradeWording.ts';
import { clampDeductions, type LedgerEntry } from './ledgerPoints.ts';
import { RUBRIC_WEIGHTS } from './rubric.ts';
import { isSoundChoice, sumMinutes, type ReviewedStep, type RunReview } from './runReview.ts';
import { formatCount } from './text.ts';

/** The points lost by wasting the minutes that `getWasteScaleMinutes` returns. */
const WASTE_SCALE_POINTS = 15;
const WASTE_SCALE_EXPERT_MULTIPLE = 2;
const MIN_WASTE_SCALE_MINUTES = 60;
const MAX_SLOW_ROUTE_POINTS = 4;

/** Basic checks and the tests of the nearest expert path are free in any order. */
function listWastedSteps({ steps, expertPath }: RunReview): ReviewedStep[] {
  const expertTests = expertPath.map(({ step }) => step);
  return steps
    .filter((reviewed) => !isSoundChoice(reviewed))
    .filter(({ step }) => step.role !== 'basic' && !expertTests.includes(step));
}

/**
 * The scale never exceeds the total of the case's useless tests, so running every test loses
 * `WASTE_SCALE_POINTS` or more in any order.
 */
function getWasteScaleMinutes({ scenario, expertPath }: RunReview): number {
  const scaleMinutes = Math.max(
    MIN_WASTE_SCALE_MINUTES,
    WASTE_SCALE_EXPERT_MULTIPLE * sumMinutes(expertPath),
  );
  const uselessTests = scenario.steps.filter(
    ({ role }) => role === 'waste' || role === 'part_swap',
  );
  const uselessMinutes = sumBy(uselessTests, ({ minutes }) => minutes);
  return uselessMinutes > 0 ? Math.min(scaleMinutes, uselessMinutes) : scaleMinutes;
}

function describeWaste({ purpose }: ReviewedStep): string {
  if (purpose === 'part_swap') return 'on a part that no test had condemned';
  if (purpose === 'after_proof') return 'after the cause was already proved';
  if (purpose === 'redundant') return 'on something you had already ruled out';
  return 'and could not narrow the suspects';
}

function chargeWastedStep(reviewed: ReviewedStep, scaleMinutes: number): LedgerEntry {
  const { label, minutes } = reviewed.step;
  return {
    stepIndex: reviewed.index,
    points: -Math.ceil((WASTE_SCALE_POINTS * minutes) / scaleMinutes),
    reason: `${quoteText(label)} spent ${formatCount(minutes, 'minute')} ${describeWaste(reviewed)}.`,
  };
}

/** Charges lightly for useful tests that took longer in total than the expert's. */
function chargeSlowRoute({ steps, expertPath }: RunReview, scaleMinutes: number): LedgerEntry[] {
  const usefulTests = steps.filter(
    ({ step, purpose }) => step.role === 'diagnostic' && purpose === 'separating',
  );
  const expertTests = expertPath.filter(({ step }) => step.role === 'diagnostic');
  const extraMinutes = sumMinutes(usefulTests) - sumMinutes(expertTests);
  const lostPoints = Math.round(MAX_SLOW_ROUTE_POINTS * Math.min(1, extraMinutes / scaleMinutes));
  if (lostPoints <= 0 || sumMinutes(steps) <= sumMinutes(expertPath)) return [];
  const reason = `Your route was valid, but its useful tests took ${formatCount(extraMinutes, 'minute')} longer than the expert’s.`;
  return [{ stepIndex: null, points: -lostPoints, reason }];
}

export function scoreEfficiency(review: RunReview): LedgerEntry[] {
  if (!review.provingStep) {
    const reason = 'You stopped before the cause was proved, so speed earns no credit.';
    return [{ stepIndex: null, points: 0, reason }];
  }
  const scaleMinutes = getWasteScaleMinutes(review);
  const reason =
    `Your tests reached proof. You used ${formatCount(sumMinutes(review.steps), 'shop minute')} ` +
    `and the expert used ${sumMinutes(review.expertPath)}. Basic checks and precautions are free.`;
  return clampDeductions([
    { stepIndex: null, points: RUBRIC_WEIGHTS.efficiency, reason },
    ...listWastedSteps(review).map((step) => chargeWastedStep(step, scaleMinutes)),
    ...chargeSlowRoute(review, scaleMinutes),
  ]);
}
