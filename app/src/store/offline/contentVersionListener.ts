import { createListenerMiddleware, type Middleware } from '@reduxjs/toolkit';
import { baseApi } from '../api/baseApi';
import { testsApi } from '../api/testsApi';
import type { RootState } from '../types';
import { CONTENT_QUERIES } from './offlineQueries';

/** After each area list, downloads the content that is outdated or failed to download earlier. */
export function createContentVersionListener(): Middleware<object, RootState> {
  const listener = createListenerMiddleware<RootState>();
  listener.startListening({
    matcher: testsApi.endpoints.getAreas.matchFulfilled,
    effect: async ({ payload }, { dispatch, getState }) => {
      await Promise.all(dispatch(baseApi.util.getRunningQueriesThunk()));
      const outdatedAreas = payload.areas.filter(({ code, contentVersion }) =>
        CONTENT_QUERIES.some(
          (query) =>
            query.areaCode === code &&
            query.selectData(getState())?.contentVersion !== contentVersion,
        ),
      );
      dispatch(
        baseApi.util.invalidateTags(
          outdatedAreas.map(({ code }) => ({ type: 'Content', id: code })),
        ),
      );
    },
  });
  return listener.middleware;
}
