import { AREA_CODES } from '@droplight/core/rules/areas';
import { countWhere } from '@droplight/core/rules/collections';
import { accountApi } from '../api/accountApi';
import { flashcardsApi } from '../api/flashcardsApi';
import { progressApi } from '../api/progressApi';
import { testsApi } from '../api/testsApi';
import type { RootState } from '../types';
import { defineOfflineQuery, type OfflineQuery } from './defineOfflineQuery';

// Endpoint names are part of the storage format: renaming one discards its stored copy.

/** Downloaded again only when the area's content version changes. */
export const CONTENT_QUERIES: OfflineQuery<{ contentVersion: number }>[] = AREA_CODES.flatMap(
  (areaCode) => [
    defineOfflineQuery(testsApi.endpoints.getPracticePool, areaCode),
    defineOfflineQuery(flashcardsApi.endpoints.getDeck, areaCode),
  ],
);

export const OFFLINE_QUERIES: OfflineQuery[] = [
  defineOfflineQuery(accountApi.endpoints.getProfile, undefined),
  defineOfflineQuery(accountApi.endpoints.getEntitlement, undefined),
  defineOfflineQuery(testsApi.endpoints.getAreas, undefined),
  defineOfflineQuery(testsApi.endpoints.getTestSummary, undefined),
  defineOfflineQuery(testsApi.endpoints.getAnalysis, undefined),
  defineOfflineQuery(progressApi.endpoints.getProgress, undefined),
  defineOfflineQuery(flashcardsApi.endpoints.getCardReviews, undefined),
  ...CONTENT_QUERIES,
  ...AREA_CODES.map((areaCode) =>
    defineOfflineQuery(testsApi.endpoints.getQuestionHistory, areaCode),
  ),
];

/** Returns the number of areas whose practice tests and cards work without a connection. */
export function selectDownloadedAreaCount(state: RootState): number {
  const missingQueries = OFFLINE_QUERIES.filter((query) => query.selectData(state) === undefined);
  return countWhere(AREA_CODES, (code) =>
    missingQueries.every(({ areaCode }) => areaCode !== code),
  );
}
