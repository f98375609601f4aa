import type { SubmittedAttempt } from '@droplight/core/contract/attempts';
import type { CardReviewList } from '@droplight/core/contract/flashcards';
import { indexBy } from '@droplight/core/rules/collections';
import { MAX_REVIEWS_PER_REQUEST } from '@droplight/core/rules/flashcards';
import { isRetryable, toRequestError, type RequestError } from '../../services/requestError';
import { baseApi } from '../api/baseApi';
import { cacheCardReviews } from '../api/flashcardsApi';
import { cacheResult } from '../attempts/cacheResult';
import { flushFinished, flushStarted } from '../connectionSlice';
import { selectProfileId } from '../session/sessionSlice';
import type { AppThunk, RootState, ThunkExtra } from '../types';
import {
  selectPendingCount,
  selectPendingItems,
  writesRefused,
  writesRemoved,
  type QueueItem,
} from './queueSlice';
import { createRequest, listAffectedTags } from './writes';

/** The latest flush of each store. */
const latestFlushes = new WeakMap<ThunkExtra, Promise<void>>();

function isCardReview({ write }: QueueItem): boolean {
  return write.kind === 'reviewCard';
}

/** Returns the leading card reviews, up to `maxSize`, or else the first pending item alone. */
function selectNextBatch(state: RootState, maxSize: number): QueueItem[] {
  const items = selectPendingItems(state).slice(0, maxSize);
  const otherWriteIndex = items.findIndex((item) => !isCardReview(item));
  return otherWriteIndex === -1 ? items : items.slice(0, Math.max(otherWriteIndex, 1));
}

function cacheReply([item]: QueueItem[], reply: unknown): AppThunk {
  return (dispatch) => {
    if (item?.write.kind === 'reviewCard') dispatch(cacheCardReviews(reply as CardReviewList));
    if (item?.write.kind !== 'submitAttempt') return;
    const result = reply as SubmittedAttempt;
    // A practice test's result was cached when the phone marked it.
    if (result.kind === 'full') dispatch(cacheResult(result));
  };
}

/** Resolves to the error, or to null once `batch` is acknowledged and removed from the queue. */
function sendBatch(batch: QueueItem[]): AppThunk<Promise<RequestError | null>> {
  return async (dispatch, getState, { http }) => {
    const profileId = selectProfileId(getState());
    try {
      const reply = await http.send(createRequest(batch.map(({ write }) => write)));
      // After a sign-out, the store may hold another learner's data.
      if (selectProfileId(getState()) !== profileId) return null;
      dispatch(cacheReply(batch, reply));
      dispatch(writesRemoved(batch));
      return null;
    } catch (cause) {
      return toRequestError(cause);
    }
  };
}

/** Skips queries that a pending write also affects: reloading would undo its local effect. */
function reloadAffectedQueries(sentItems: QueueItem[]): AppThunk {
  return (dispatch, getState) => {
    const sentTags = sentItems.flatMap(({ write }) => listAffectedTags(write));
    const tagsByKey = indexBy(sentTags, (tag) => JSON.stringify(tag));
    for (const { write } of selectPendingItems(getState())) {
      for (const tag of listAffectedTags(write)) tagsByKey.delete(JSON.stringify(tag));
    }
    dispatch(baseApi.util.invalidateTags([...tagsByKey.values()]));
  };
}

function sendPendingWrites(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    dispatch(flushStarted());
    const sentItems: QueueItem[] = [];
    let maxBatchSize = MAX_REVIEWS_PER_REQUEST;

    while (selectPendingCount(getState()) > 0) {
      const batch = selectNextBatch(getState(), maxBatchSize);
      const error = await dispatch(sendBatch(batch));
      if (error && isRetryable(error)) break;
      sentItems.push(...batch);

      if (error && batch.length > 1) {
        // The server refuses a batch as a whole. Halving it isolates the item at fault.
        maxBatchSize = Math.ceil(batch.length / 2);
      } else if (error) {
        dispatch(writesRefused({ items: batch, refusal: error.message }));
        maxBatchSize = MAX_REVIEWS_PER_REQUEST;
      }
    }

    dispatch(reloadAffectedQueries(sentItems));
    dispatch(flushFinished({ didFail: selectPendingCount(getState()) > 0 }));
  };
}

/**
 * Sends pending writes in order, stopping at the first retryable failure. If a flush is already
 * running, waits for that one. Never rejects.
 */
export function flushQueue(): AppThunk<Promise<void>> {
  return async (dispatch, getState, extra) => {
    if (!getState().connection.isFlushing) latestFlushes.set(extra, dispatch(sendPendingWrites()));
    await latestFlushes.get(extra);
  };
}
