import type { Recommendation } from '../contract/analysis.ts';
import { calculatePercent, calculateScore } from './marking.ts';

export const ACCURACY_WINDOW_DAYS = 90;
export const MIN_ATTEMPTS_FOR_WEAK = 5;
const RECOMMENDATION_COUNT = 3;

interface AccuracyCounts {
  attemptCount: number;
  correctCount: number;
}

export interface FocusAreaStats extends AccuracyCounts {
  focusAreaId: string;
  name: string;
  hasCardsToStudy: boolean;
}

export function isWeak({ attemptCount, correctCount }: AccuracyCounts): boolean {
  return (
    attemptCount >= MIN_ATTEMPTS_FOR_WEAK && !calculateScore(correctCount, attemptCount).isPassed
  );
}

function compareByPriority(left: FocusAreaStats, right: FocusAreaStats): number {
  return (
    Number(isWeak(right)) - Number(isWeak(left)) ||
    // Cross-multiplication compares the two accuracies without rounding.
    left.correctCount * right.attemptCount - right.correctCount * left.attemptCount ||
    right.attemptCount - left.attemptCount ||
    left.name.localeCompare(right.name)
  );
}

export function selectRecommendations(focusAreas: readonly FocusAreaStats[]): Recommendation[] {
  return focusAreas
    .filter((stats) => stats.correctCount < stats.attemptCount)
    .sort(compareByPriority)
    .slice(0, RECOMMENDATION_COUNT)
    .map((stats) => ({
      focusAreaId: stats.focusAreaId,
      accuracyPct: calculatePercent(stats.correctCount, stats.attemptCount),
      isWeak: isWeak(stats),
      action: stats.hasCardsToStudy ? 'deck' : 'test',
    }));
}
