import type { SessionInfo, TokenPair } from '@droplight/core/contract/auth';
import { baseApi } from '../api/baseApi';
import { subscribeToOfflineQueries, synchronizeData } from '../offline/synchronize';
import { restoreStoredEntries } from '../persistence/storedEntries';
import { flushQueue } from '../queue/flushQueue';
import { selectPendingCount } from '../queue/queueSlice';
import type { AppThunk } from '../types';
import {
  selectProfileId,
  sessionEnded,
  sessionRestoreFailed,
  sessionStarted,
} from './sessionSlice';

function openSession(session: SessionInfo): AppThunk<Promise<void>> {
  return async (dispatch, getState, { persistence }) => {
    // Setting a password replaces the session of a learner whose data is already loaded.
    const isDataLoaded = selectProfileId(getState()) === session.profileId;
    if (!isDataLoaded) {
      await persistence.open(session.profileId, (entries) =>
        dispatch(restoreStoredEntries(entries)),
      );
    }
    dispatch(sessionStarted(session));
    if (!isDataLoaded)
      void dispatch(subscribeToOfflineQueries()).then(() => dispatch(synchronizeData()));
  };
}

/** Opens the stored session at launch. It needs no network. */
export function restoreSession(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { http }) => {
    try {
      const session = await http.restoreSession();
      if (session) await dispatch(openSession(session));
      else dispatch(sessionEnded());
    } catch {
      dispatch(sessionRestoreFailed());
    }
  };
}

export function signInWithTokens(tokens: TokenPair): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { http }) => {
    await dispatch(openSession(await http.startSession(tokens)));
  };
}

/** Returns to Welcome. Data that is not erased is restored when the same learner signs in again. */
export function closeSession({
  shouldEraseData,
}: {
  shouldEraseData: boolean;
}): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { http, persistence }) => {
    await http.clearSession();
    await persistence.close({ shouldErase: shouldEraseData });
    dispatch(sessionEnded());
    dispatch(baseApi.util.resetApiState());
  };
}

/** Signs out, offline too. Writes that could not be sent stay stored for the next sign-in. */
export function signOut(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { http }) => {
    await dispatch(flushQueue());
    // If the server is unreachable, its session expires unused: the tokens are erased below.
    const revocation = http
      .send({ method: 'POST', url: '/auth/sign-out', data: {} })
      .catch(() => undefined);
    // After a failed flush, waiting would most likely add a second timeout.
    if (!getState().connection.didLastFlushFail) await revocation;
    await dispatch(closeSession({ shouldEraseData: selectPendingCount(getState()) === 0 }));
  };
}
