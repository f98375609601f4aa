import type { AreaProgress } from '../contract/progress.ts';
import { sumBy } from './collections.ts';

export const READINESS_TEST_COUNT = 3;
export const TEST_WEIGHT_PCT = 70;
export const CARD_WEIGHT_PCT = 30;
export const MIN_MASTERED_BOX = 4;

interface ReadinessInput {
  /** Oldest first. */
  fullTestScores: readonly number[];
  masteredCardCount: number;
  cardCount: number;
}

type Readiness = Pick<AreaProgress, 'readinessPct' | 'fullTestMeanPct' | 'fullTestCount'>;

/** Returns the whole points of readiness that come from cards. */
export function calculateCardPoints(masteredCardCount: number, cardCount: number): number {
  return Math.floor((CARD_WEIGHT_PCT * masteredCardCount) / Math.max(cardCount, 1));
}

/** Rounds down, like a test score. */
export function calculateReadiness({
  fullTestScores,
  masteredCardCount,
  cardCount,
}: ReadinessInput): Readiness {
  const recentScores = fullTestScores.slice(-READINESS_TEST_COUNT);
  const fullTestCount = recentScores.length;
  if (fullTestCount === 0) return { readinessPct: null, fullTestMeanPct: null, fullTestCount };

  // One division over a common denominator keeps floating-point error out of the rounding.
  const scoreSum = sumBy(recentScores, (scorePct) => scorePct);
  const cardDenominator = Math.max(cardCount, 1);
  const testNumerator = TEST_WEIGHT_PCT * scoreSum * cardDenominator;
  const cardNumerator = CARD_WEIGHT_PCT * 100 * masteredCardCount * fullTestCount;
  const denominator = 100 * fullTestCount * cardDenominator;
  return {
    readinessPct: Math.floor((testNumerator + cardNumerator) / denominator),
    fullTestMeanPct: Math.floor(scoreSum / fullTestCount),
    fullTestCount,
  };
}
