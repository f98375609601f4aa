import { sumBy } from '@droplight/core/rules/collections';
import { getAgreementScore, getConsensusRecall, type ComparedText } from './entailmentFeatures.ts';

/** The networks distrust near copies of a reference, since many backwards reasons are near copies. */
const AGREEMENT_WEIGHT = 0.2;
/** Coverage is at most 2. The cap allows rewording even when the references are nearly identical. */
const MAX_EXPECTED_COVERAGE = 1.5;
/** The completeness lost per unit of coverage below the expected coverage. */
const SHORTFALL_PENALTY = 1.5;

function measureCoverage(text: ComparedText): number {
  return getAgreementScore(text) + getConsensusRecall(text);
}

/** Returns how well each reference covers the others, on average. */
function getExpectedCoverage({ references, question }: ComparedText): number {
  if (references.length < 2) return MAX_EXPECTED_COVERAGE;
  const totalCoverage = sumBy([...references.entries()], ([index, answer]) =>
    measureCoverage({ answer, question, references: references.toSpliced(index, 1) }),
  );
  return Math.min(MAX_EXPECTED_COVERAGE, totalCoverage / references.length);
}

/**
 * Returns 1 if the answer covers the references as well as they cover one another, and down to 0
 * otherwise. References that all state one fact therefore demand more than varied ones.
 */
export function measureCompleteness(text: ComparedText): number {
  const shortfall = Math.max(0, getExpectedCoverage(text) - measureCoverage(text));
  return Math.max(0, 1 - SHORTFALL_PENALTY * shortfall);
}

/** Combines the networks' `soundProbability` with a direct comparison to the references, 0-1. */
export function scoreReason(text: ComparedText, soundProbability: number): number {
  const soundness =
    (1 - AGREEMENT_WEIGHT) * soundProbability + AGREEMENT_WEIGHT * getAgreementScore(text);
  return soundness * measureCompleteness(text);
}
