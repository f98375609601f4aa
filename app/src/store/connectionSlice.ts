import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export const connectionSlice = createSlice({
  name: 'connection',
  initialState: {
    isOnline: true,
    isFlushing: false,
    didLastFlushFail: false,
    hasStorageError: false,
  },
  reducers: {
    reachabilityChanged(state, { payload }: PayloadAction<boolean>) {
      state.isOnline = payload;
    },
    flushStarted(state) {
      state.isFlushing = true;
    },
    flushFinished(state, { payload }: PayloadAction<{ didFail: boolean }>) {
      state.isFlushing = false;
      state.didLastFlushFail = payload.didFail;
    },
    storageStatusChanged(state, { payload }: PayloadAction<boolean>) {
      state.hasStorageError = payload;
    },
  },
  selectors: { selectIsOnline: (state) => state.isOnline },
});

export const { reachabilityChanged, flushStarted, flushFinished, storageStatusChanged } =
  connectionSlice.actions;
export const { selectIsOnline } = connectionSlice.selectors;
