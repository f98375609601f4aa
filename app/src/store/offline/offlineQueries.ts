import { AREA_CODES } from '@droplight/core/rules/areas';
import { accountApi } from '../api/accountApi';
import { testsApi } from '../api/testsApi';
import { defineOfflineQuery, type OfflineQuery } from './defineOfflineQuery';

// Endpoint names are part of the storage format: renaming one discards its stored copy.

/** Downloaded again only when the area's content version changes. */
export const CONTENT_QUERIES: OfflineQuery<{ contentVersion: number }>[] = AREA_CODES.flatMap(
  (areaCode) => [defineOfflineQuery(testsApi.endpoints.getPracticePool, areaCode)],
);

export const OFFLINE_QUERIES: OfflineQuery[] = [
  defineOfflineQuery(accountApi.endpoints.getProfile, undefined),
  defineOfflineQuery(accountApi.endpoints.getEntitlement, undefined),
  defineOfflineQuery(testsApi.endpoints.getAreas, undefined),
  defineOfflineQuery(testsApi.endpoints.getTestSummary, undefined),
  defineOfflineQuery(testsApi.endpoints.getAnalysis, undefined),
  ...CONTENT_QUERIES,
  ...AREA_CODES.map((areaCode) =>
    defineOfflineQuery(testsApi.endpoints.getQuestionHistory, areaCode),
  ),
];
