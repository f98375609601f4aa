import type { AreaAccuracy } from '../contract/analysis.ts';
import type { AreaCode } from './areas.ts';

export type NextAction<Test> =
  | { type: 'resume'; test: Test }
  | { type: 'due_cards'; cardCount: number }
  | { type: 'misses'; areaCode: AreaCode; missedCount: number }
  | { type: 'weak_focus_area'; areaCode: AreaCode; focusAreaId: string; name: string }
  | { type: 'warmup'; areaCode: AreaCode };

interface StudyState<Test> {
  openTests: readonly Test[];
  dueCardCount: number;
  missedCountByArea: Partial<Record<AreaCode, number>>;
  /** Must not be empty. */
  targetAreas: readonly AreaCode[];
  areaAccuracies: readonly AreaAccuracy[];
}

/** Returns the first of `areaCodes` with the highest priority. */
function selectArea(
  areaCodes: readonly AreaCode[],
  getPriority: (areaCode: AreaCode) => number,
): AreaCode {
  return areaCodes.reduce((best, code) => (getPriority(code) > getPriority(best) ? code : best));
}

function selectPractice(
  targetAreas: readonly AreaCode[],
  areas: readonly AreaAccuracy[],
): NextAction<never> {
  const [weakest] = areas
    .filter(({ areaCode }) => targetAreas.includes(areaCode))
    .flatMap(({ areaCode, focusAreas }) => focusAreas.map((focus) => ({ ...focus, areaCode })))
    .filter(({ isWeak }) => isWeak)
    .sort((left, right) => (left.accuracyPct ?? 0) - (right.accuracyPct ?? 0));
  if (weakest) {
    const { areaCode, focusAreaId, name } = weakest;
    return { type: 'weak_focus_area', areaCode, focusAreaId, name };
  }

  const areaCode = selectArea(targetAreas, (code) => {
    const accuracyPct = areas.find((area) => area.areaCode === code)?.accuracyPct ?? null;
    return accuracyPct === null ? Infinity : 100 - accuracyPct;
  });
  return { type: 'warmup', areaCode };
}

/**
 * Returns the first that applies: an open test (timed first), due cards, and then, within the
 * target areas, the most misses, the weakest focus area, or a warm-up (unattempted areas first).
 */
export function selectNextAction<Test extends { deadlineAt: string | null }>({
  openTests,
  dueCardCount,
  missedCountByArea,
  targetAreas,
  areaAccuracies,
}: StudyState<Test>): NextAction<Test> {
  const test = openTests.find(({ deadlineAt }) => deadlineAt !== null) ?? openTests[0];
  if (test) return { type: 'resume', test };
  if (dueCardCount > 0) return { type: 'due_cards', cardCount: dueCardCount };

  const countMisses = (code: AreaCode): number => missedCountByArea[code] ?? 0;
  const areaCode = selectArea(targetAreas, countMisses);
  const missedCount = countMisses(areaCode);
  if (missedCount > 0) return { type: 'misses', areaCode, missedCount };

  return selectPractice(targetAreas, areaAccuracies);
}
