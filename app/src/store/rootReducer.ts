import { combineReducers, createAction, type UnknownAction } from '@reduxjs/toolkit';
import { baseApi } from './api/baseApi';
import { attemptsSlice } from './attempts/attemptsSlice';
import { connectionSlice } from './connectionSlice';
import { deviceSlice } from './deviceSlice';
import { matchSlice } from './match/matchSlice';
import { queueSlice } from './queue/queueSlice';
import { scenarioDraftsSlice } from './scenarios/scenarioDraftsSlice';
import { sessionEnded, sessionSlice } from './session/sessionSlice';

/** Each top-level key of these slices is stored as one entry, per learner. */
export const PERSISTED_REDUCERS = {
  attempts: attemptsSlice.reducer,
  device: deviceSlice.reducer,
  queue: queueSlice.reducer,
  scenarioDrafts: scenarioDraftsSlice.reducer,
};

const combinedReducer = combineReducers({
  ...PERSISTED_REDUCERS,
  [baseApi.reducerPath]: baseApi.reducer,
  connection: connectionSlice.reducer,
  match: matchSlice.reducer,
  session: sessionSlice.reducer,
});

export type RootState = ReturnType<typeof combinedReducer>;
export type PersistedState = Pick<RootState, keyof typeof PERSISTED_REDUCERS>;

export const stateRestored = createAction<PersistedState>('stateRestored');

export function rootReducer(state: RootState | undefined, action: UnknownAction): RootState {
  if (state && stateRestored.match(action)) return { ...state, ...action.payload };
  if (state && sessionEnded.match(action)) {
    return combinedReducer({ api: state.api, connection: state.connection }, action);
  }
  return combinedReducer(state, action);
}
