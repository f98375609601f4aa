import type { SessionInfo } from '@droplight/core/contract/auth';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

type SessionState =
  { status: 'restoring' | 'restoreFailed' | 'signedOut' } | ({ status: 'signedIn' } & SessionInfo);

export const sessionSlice = createSlice({
  name: 'session',
  initialState: (): SessionState => ({ status: 'restoring' }),
  reducers: {
    sessionStarted: (_state, { payload }: PayloadAction<SessionInfo>): SessionState => ({
      status: 'signedIn',
      ...payload,
    }),
    sessionEnded: (): SessionState => ({ status: 'signedOut' }),
    sessionRestoreFailed: (): SessionState => ({ status: 'restoreFailed' }),
  },
  selectors: {
    selectProfileId: (state) => (state.status === 'signedIn' ? state.profileId : null),
  },
});

export const { sessionStarted, sessionEnded, sessionRestoreFailed } = sessionSlice.actions;
export const { selectProfileId } = sessionSlice.selectors;
