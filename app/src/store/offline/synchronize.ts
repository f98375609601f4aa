import { sortTargetAreasFirst } from '@droplight/core/rules/areas';
import { accountApi } from '../api/accountApi';
import { baseApi, LEARNER_TAGS } from '../api/baseApi';
import { flushQueue } from '../queue/flushQueue';
import { selectPendingCount } from '../queue/queueSlice';
import { selectProfileId } from '../session/sessionSlice';
import type { AppThunk } from '../types';
import { OFFLINE_QUERIES } from './offlineQueries';

/** Downloads whatever is not cached, target areas first. Sign-out ends the subscriptions. */
export function subscribeToOfflineQueries(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const { data: profile } = await dispatch(accountApi.endpoints.getProfile.initiate());
    if (!selectProfileId(getState())) return;

    for (const areaCode of [undefined, ...sortTargetAreasFirst(profile?.targetAreas ?? [])]) {
      const queries = OFFLINE_QUERIES.filter((query) => query.areaCode === areaCode);
      for (const query of queries) dispatch(query.subscribe());
    }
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
