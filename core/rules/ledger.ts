import type { GradeResult, LedgerLine, ReasonVerdict, RubricPart } from '../contract/grading.ts';
import { sumBy } from './collections.ts';
import { scoreDiagnosis } from './diagnosisLedger.ts';
import { scoreEfficiency } from './efficiencyLedger.ts';
import { joinPhrases } from './gradeWording.ts';
import type { LedgerEntry } from './ledgerPoints.ts';
import { scoreTestChoices, scoreWrittenReasons } from './reasoningLedger.ts';
import { GRADE_CAP, RUBRIC_WEIGHTS } from './rubric.ts';
import type { RunReview } from './runReview.ts';
import { scoreSafety } from './safetyLedger.ts';

export type RunScore = Pick<GradeResult, 'grade' | 'rubric' | 'ledger'>;

function assignPart(part: RubricPart, entries: readonly LedgerEntry[]): LedgerLine[] {
  return entries.map((entry) => ({ part, ...entry }));
}

function sumPoints(lines: readonly LedgerLine[]): number {
  return sumBy(lines, ({ points }) => points);
}

function getPartPercent(ledger: readonly LedgerLine[], part: RubricPart): number {
  const points = sumPoints(ledger.filter((line) => line.part === part));
  return Math.round((100 * points) / RUBRIC_WEIGHTS[part]);
}

/** A capped run always gets its line, with zero points if it was already under the cap. */
function buildCapLines(review: RunReview, subtotal: number): LedgerLine[] {
  const faults: string[] = [];
  if (!review.isCorrect) faults.push('a wrong cause');
  else if (!review.provingStep) faults.push('an unproved cause');
  if (review.steps.some(({ hazard }) => hazard?.severity === 'dangerous'))
    faults.push('a dangerous act');
  if (faults.length === 0) return [];

  const reason = `A run with ${joinPhrases(faults)} cannot score above ${GRADE_CAP}.`;
  return [{ part: 'cap', stepIndex: null, points: Math.min(0, GRADE_CAP - subtotal), reason }];
}

/** Returns the lines that do not depend on the written reasons. */
export function buildRuleLedger(review: RunReview): LedgerLine[] {
  return [
    ...assignPart('diagnosis', scoreDiagnosis(review)),
    ...assignPart('efficiency', scoreEfficiency(review)),
    ...assignPart('safety', scoreSafety(review)),
    ...assignPart('reasoning', scoreTestChoices(review)),
  ];
}

/** Scores a run, given one verdict per step. Every line has whole points; their sum is the grade. */
export function scoreRun(review: RunReview, verdicts: readonly ReasonVerdict[]): RunScore {
  const lines = [
    ...buildRuleLedger(review),
    ...assignPart('reasoning', scoreWrittenReasons(review, verdicts)),
  ];
  const ledger = [...lines, ...buildCapLines(review, sumPoints(lines))];
  return {
    grade: sumPoints(ledger),
    rubric: {
      efficiency: getPartPercent(ledger, 'efficiency'),
      safety: getPartPercent(ledger, 'safety'),
      reasoning: getPartPercent(ledger, 'reasoning'),
      diagnosis: getPartPercent(ledger, 'diagnosis'),
    },
    ledger,
  };
}
