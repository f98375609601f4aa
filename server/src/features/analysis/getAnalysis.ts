import type { Accuracy, Analysis } from '@droplight/core/contract/analysis';
import { groupBy, sumBy } from '@droplight/core/rules/collections';
import {
  ACCURACY_WINDOW_DAYS,
  isWeak,
  selectRecommendations,
  type FocusAreaStats,
} from '@droplight/core/rules/focusAccuracy';
import { calculatePercent } from '@droplight/core/rules/marking';
import { DAY_MS } from '@droplight/core/rules/time';
import type { ServerContext } from '../../context.ts';
import { selectFocusAreaStats } from './queries.ts';

function summarizeAccuracy(rows: FocusAreaStats[]): Accuracy {
  const attemptCount = sumBy(rows, (row) => row.attemptCount);
  const correctCount = sumBy(rows, (row) => row.correctCount);
  return {
    attemptCount,
    correctCount,
    accuracyPct: attemptCount === 0 ? null : calculatePercent(correctCount, attemptCount),
    isWeak: isWeak({ attemptCount, correctCount }),
  };
}

export async function getAnalysis(
  { db, clock }: ServerContext,
  profileId: string,
): Promise<Analysis> {
  const now = clock.now();
  const since = new Date(now.getTime() - ACCURACY_WINDOW_DAYS * DAY_MS);
  const rows = await selectFocusAreaStats(db, { profileId, since, now });

  const areas = [...groupBy(rows, ({ areaCode }) => areaCode)].map(([areaCode, areaRows]) => ({
    areaCode,
    ...summarizeAccuracy(areaRows),
    focusAreas: areaRows.map((row) => ({
      focusAreaId: row.focusAreaId,
      name: row.name,
      ...summarizeAccuracy([row]),
    })),
  }));
  return { areas, recommendations: selectRecommendations(rows) };
}
