import type { ProfileUpdate } from '@droplight/core/contract/profile';
import { toRequestError } from '../../services/requestError';
import { enqueueWrite } from '../queue/enqueueWrite';
import { selectPendingItems } from '../queue/queueSlice';
import { closeSession } from '../session/sessionThunks';
import type { AppThunk } from '../types';
import { accountApi } from './accountApi';

function applyPendingSettings(): AppThunk {
  return (dispatch, getState) => {
    const pendingItems = selectPendingItems(getState());
    dispatch(
      accountApi.util.updateQueryData('getProfile', undefined, (profile) => {
        for (const { write } of pendingItems) {
          if (write.kind === 'changeSetting') Object.assign(profile, write.request);
        }
      }),
    );
  };
}

// A profile that arrives while a change is queued must not undo that change on screen.
accountApi.enhanceEndpoints({
  endpoints: {
    getProfile: {
      async onQueryStarted(_arg, { dispatch, queryFulfilled }): Promise<void> {
        const result = await queryFulfilled.catch(() => null);
        if (result) dispatch(applyPendingSettings());
      },
    },
  },
});

/** Changes settings at once on this phone, offline too, and queues the change for the server. */
export function changeSettings(request: ProfileUpdate): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const id = Object.keys(request).join();
    const stored = dispatch(enqueueWrite({ kind: 'changeSetting', id, request }));
    dispatch(applyPendingSettings());
    await stored;
  };
}

/** Deletes the account on the server and then erases it from this phone. Needs a connection. */
export function deleteAccount(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { http }) => {
    const error = await http
      .send({ method: 'DELETE', url: '/account' })
      .then(() => null, toRequestError);
    // A 401 can mean that an earlier request deleted the account and its reply was lost.
    if (!error || error.status === 401) await dispatch(closeSession({ shouldEraseData: true }));
    if (error) throw error;
  };
}
