import { accountApi } from '../api/accountApi';
import { baseApi, LEARNER_TAGS } from '../api/baseApi';
import { flushQueue } from '../queue/flushQueue';
import { selectPendingCount } from '../queue/queueSlice';
import { selectProfileId } from '../session/sessionSlice';
import type { AppThunk } from '../types';
import type { OfflineQuery } from './defineOfflineQuery';
import { OFFLINE_QUERIES } from './offlineQueries';

/**
 * Downloads whatever is not cached. Other areas wait until the target areas are done, so that they
 * do not compete for a weak signal. Sign-out ends the subscriptions.
 */
export function subscribeToOfflineQueries(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const profileId = selectProfileId(getState());
    async function subscribeAll(queries: OfflineQuery[]): Promise<void> {
      if (selectProfileId(getState()) !== profileId) return;
      await Promise.all(queries.map((query) => dispatch(query.subscribe())));
    }

    const { data: profile } = await dispatch(accountApi.endpoints.getProfile.initiate());
    // A cached query is never deferred: without a subscriber, its data would be evicted.
    const deferredQueries = OFFLINE_QUERIES.filter(
      (query) =>
        query.areaCode !== undefined &&
        !profile?.targetAreas.includes(query.areaCode) &&
        query.selectData(getState()) === undefined,
    );
    await subscribeAll(OFFLINE_QUERIES.filter((query) => !deferredQueries.includes(query)));
    await subscribeAll(deferredQueries);
  };
}

/** Sends the queue and then refreshes the learner's data. */
export function synchronizeData(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    await dispatch(flushQueue());
    // Refreshing now would overwrite the local effects of writes that the server has not received.
    if (selectPendingCount(getState()) > 0) return;
    dispatch(baseApi.util.invalidateTags([...LEARNER_TAGS]));
    await Promise.all(dispatch(baseApi.util.getRunningQueriesThunk()));
  };
}

export function refetchFailedQueries(): AppThunk {
  return (dispatch, getState) => {
    for (const query of OFFLINE_QUERIES) {
      if (query.selectHasFailed(getState())) void dispatch(query.refetch());
    }
  };
}
