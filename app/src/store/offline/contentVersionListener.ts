import type { Area } from '@droplight/core/contract/areas';
import { createListenerMiddleware, type Middleware } from '@reduxjs/toolkit';
import { baseApi } from '../api/baseApi';
import { testsApi } from '../api/testsApi';
import type { RootState } from '../types';
import { CONTENT_QUERIES } from './offlineQueries';

function needsDownload(state: RootState, { code, contentVersion }: Area): boolean {
  return CONTENT_QUERIES.filter(({ areaCode }) => areaCode === code).some((query) => {
    const cached = query.selectData(state);
    return cached ? cached.contentVersion !== contentVersion : query.selectHasFailed(state);
  });
}

/** After each area list, downloads the content that is outdated or failed to download earlier. */
export function createContentVersionListener(): Middleware<object, RootState> {
  const listener = createListenerMiddleware<RootState>();
  listener.startListening({
    matcher: testsApi.endpoints.getAreas.matchFulfilled,
    effect: async ({ payload }, { dispatch, getState }) => {
      await Promise.all(dispatch(baseApi.util.getRunningQueriesThunk()));
      const outdatedAreas = payload.areas.filter((area) => needsDownload(getState(), area));
      dispatch(
        baseApi.util.invalidateTags(
          outdatedAreas.map(({ code }) => ({ type: 'Content', id: code })),
        ),
      );
    },
  });
  return listener.middleware;
}
