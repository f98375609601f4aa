import { SECOND_MS } from '@droplight/core/rules/time';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { AppThunk, RootState } from './types';

/** Smaller differences are network jitter. */
const MIN_OFFSET_CHANGE_MS = SECOND_MS;
const ID_COUNTER_HEX_DIGITS = 12;

export const deviceSlice = createSlice({
  name: 'device',
  initialState: { serverOffsetMs: 0, lastIdCounter: 0 },
  reducers: {
    serverOffsetChanged(state, { payload }: PayloadAction<number>) {
      state.serverOffsetMs = payload;
    },
    idCounterAdvanced(state, { payload }: PayloadAction<number>) {
      state.lastIdCounter = payload;
    },
  },
});

/** Returns the current time on the server's clock. Use it instead of `new Date()`. */
export function getServerNow(state: RootState): Date {
  return new Date(Date.now() + state.device.serverOffsetMs);
}

/**
 * `serverTimeMs` is up to `maxDelayMs` old. An offset that such a delay explains is kept, so that a
 * slow reply does not set the clock back.
 */
export function recordServerTime(serverTimeMs: number, maxDelayMs: number): AppThunk {
  return (dispatch, getState) => {
    const offsetMs = serverTimeMs - Date.now();
    const changeMs = offsetMs - getState().device.serverOffsetMs;
    if (changeMs >= MIN_OFFSET_CHANGE_MS || changeMs <= -(MIN_OFFSET_CHANGE_MS + maxDelayMs)) {
      dispatch(deviceSlice.actions.serverOffsetChanged(offsetMs));
    }
  };
}

/**
 * Creates a UUID from the server-issued prefix and a counter, because Hermes has no secure random
 * source. The counter never falls behind the clock, so it stays unique if a write of it is lost.
 */
export function generateId(): AppThunk<string> {
  return (dispatch, getState) => {
    const { session, device } = getState();
    if (session.status !== 'signedIn')
      throw new Error(`generateId requires a session; status is "${session.status}"`);
    const counter = Math.max(device.lastIdCounter + 1, Date.now());
    dispatch(deviceSlice.actions.idCounterAdvanced(counter));
    return session.idPrefix + counter.toString(16).padStart(ID_COUNTER_HEX_DIGITS, '0');
  };
}
