import { isRetryable, toRequestError } from '../../services/requestError';
import { baseApi } from '../api/baseApi';
import { flushFinished, flushStarted } from '../connectionSlice';
import type { AppThunk } from '../types';
import { selectPendingItems, writeRefused, writeRemoved, type QueueItem } from './queueSlice';
import { planWrite } from './writes';

/** Resolves to false if the item must be sent again later. */
function sendItem(item: QueueItem): AppThunk<Promise<boolean>> {
  return async (dispatch, _getState, { http }) => {
    const { request, invalidatedTags } = planWrite(item.write);
    try {
      await http.send(request);
      dispatch(writeRemoved(item));
    } catch (cause) {
      const error = toRequestError(cause);
      if (isRetryable(error)) return false;
      dispatch(writeRefused({ ...item, refusal: error.message }));
    }
    dispatch(baseApi.util.invalidateTags(invalidatedTags));
    return true;
  };
}

/** Sends pending writes in order, stopping at the first retryable failure. Never rejects. */
export function flushQueue(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    if (getState().connection.isFlushing) return;
    dispatch(flushStarted());

    let [item] = selectPendingItems(getState());
    while (item && (await dispatch(sendItem(item)))) {
      [item] = selectPendingItems(getState());
    }
    dispatch(flushFinished({ didFail: item !== undefined }));
  };
}
