import { quoteAll, quoteText } from './gradeWording.ts';
import type { LedgerEntry } from './ledgerPoints.ts';
import { RUBRIC_WEIGHTS } from './rubric.ts';
import type { RunReview } from './runReview.ts';

const RIGHT_CAUSE_POINTS = 10;
const PROOF_POINTS = RUBRIC_WEIGHTS.diagnosis - RIGHT_CAUSE_POINTS;
const MAX_PARTIAL_EVIDENCE_POINTS = 10;

function scoreEvidence({ scenario, provingStep, openRivals }: RunReview): LedgerEntry {
  if (provingStep) {
    const { label, confirms } = provingStep.step;
    const method = confirms.length > 0 ? 'directly' : 'by leaving no other suspect';
    return {
      stepIndex: provingStep.index,
      points: PROOF_POINTS,
      reason: `${quoteText(label)} proved it ${method}.`,
    };
  }
  const rivalCount = scenario.causeOptions.length - 1;
  const eliminatedCount = rivalCount - openRivals.length;
  return {
    stepIndex: null,
    points: Math.round((MAX_PARTIAL_EVIDENCE_POINTS * eliminatedCount) / rivalCount),
    reason:
      eliminatedCount === 0
        ? 'No finding confirmed it or ruled out another suspect.'
        : `You ruled out ${eliminatedCount} of the ${rivalCount} other suspects, but left ${quoteAll(openRivals)} open.`,
  };
}

export function scoreDiagnosis(review: RunReview): LedgerEntry[] {
  const rootCause = quoteText(review.scenario.rootCause);
  if (!review.isCorrect) {
    const reason = `You named ${quoteText(review.chosenCause)}, but the cause was ${rootCause}.`;
    return [{ stepIndex: null, points: 0, reason }];
  }
  return [
    {
      stepIndex: null,
      points: RIGHT_CAUSE_POINTS,
      reason: `You named the right cause: ${rootCause}.`,
    },
    scoreEvidence(review),
  ];
}
