import { configureStore, type Store } from '@reduxjs/toolkit';
import type { AppServices } from '../services/appServices';
import { createHttp } from '../services/http';
import { baseApi } from './api/baseApi';
import { storageStatusChanged } from './connectionSlice';
import { recordServerTime } from './deviceSlice';
import { createContentVersionListener } from './offline/contentVersionListener';
import { createPersistence } from './persistence/createPersistence';
import { selectStoredEntries } from './persistence/storedEntries';
import { rootReducer, type RootState } from './rootReducer';
import { closeSession } from './session/sessionThunks';
import type { AppDispatch, ThunkExtra } from './types';

export type AppStore = Omit<Store<RootState>, 'dispatch'> & { dispatch: AppDispatch };

export function createAppStore(services: AppServices): AppStore {
  const extraArgument: ThunkExtra = {
    services,
    http: createHttp(services, {
      onServerTime: (serverTimeMs, roundTripMs) =>
        store.dispatch(recordServerTime(serverTimeMs, roundTripMs)),
      onSessionRefused: () => void store.dispatch(closeSession({ shouldEraseData: false })),
    }),
    persistence: createPersistence(services.storage, {
      getEntries: () => selectStoredEntries(store.getState()),
      onWriteSettled: (hasFailed) => {
        if (hasFailed !== store.getState().connection.hasStorageError)
          store.dispatch(storageStatusChanged(hasFailed));
      },
    }),
  };

  const store: AppStore = configureStore({
    reducer: rootReducer,
    middleware: (getDefaultMiddleware) =>
      // The two checks would walk the whole cached question bank on every action.
      getDefaultMiddleware({
        thunk: { extraArgument },
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(createContentVersionListener())
        .concat(baseApi.middleware),
  });
  store.subscribe(() => void extraArgument.persistence.flush());
  return store;
}
