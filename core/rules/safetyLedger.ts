import type { Hazard } from '../authoring/scenarioSchema.ts';
import { quoteAll, quoteText } from './gradeWording.ts';
import { clampDeductions, type LedgerEntry } from './ledgerPoints.ts';
import { RUBRIC_WEIGHTS } from './rubric.ts';
import { listSkippedPrecautions, type ReviewedStep, type RunReview } from './runReview.ts';

const HAZARD_POINTS: Record<Hazard['severity'], number> = {
  dangerous: -RUBRIC_WEIGHTS.safety,
  careless: -7,
};

function chargeHazard(review: RunReview, reviewed: ReviewedStep): LedgerEntry[] {
  const { hazard, step, index } = reviewed;
  if (!hazard) return [];
  const skippedLabels = listSkippedPrecautions(review, reviewed).map(({ label }) => label);
  const condition = skippedLabels.length > 0 ? ` without ${quoteAll(skippedLabels)} first` : '';
  const reason = `${quoteText(step.label)} was ${hazard.severity}${condition}. ${hazard.description}`;
  return [{ stepIndex: index, points: HAZARD_POINTS[hazard.severity], reason }];
}

export function scoreSafety(review: RunReview): LedgerEntry[] {
  const deductions = review.steps.flatMap((step) => chargeHazard(review, step));
  const reason =
    deductions.length === 0
      ? 'You took no risks and skipped no precautions.'
      : 'Every run starts with full safety points.';
  return clampDeductions([
    { stepIndex: null, points: RUBRIC_WEIGHTS.safety, reason },
    ...deductions,
  ]);
}
