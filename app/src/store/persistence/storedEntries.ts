import { OFFLINE_QUERIES } from '../offline/offlineQueries';
import { PERSISTED_REDUCERS, stateRestored, type PersistedState } from '../rootReducer';
import type { AppThunk, RootState } from '../types';
import type { StoredEntries } from './createPersistence';

const SLICE_NAMES = Object.keys(PERSISTED_REDUCERS) as (keyof PersistedState)[];

/** Splits the persisted state into small entries: one per slice key and one per offline query. */
export function selectStoredEntries(state: RootState): StoredEntries {
  const entries: StoredEntries = new Map();
  for (const sliceName of SLICE_NAMES) {
    for (const [key, value] of Object.entries(state[sliceName]))
      entries.set(`${sliceName}/${key}`, value);
  }
  for (const query of OFFLINE_QUERIES) {
    const data = query.selectData(state);
    if (data !== undefined) entries.set(query.storageKey, data);
  }
  return entries;
}

function readSlice(entries: StoredEntries, sliceName: string): Record<string, unknown> {
  const prefix = `${sliceName}/`;
  const sliceEntries = [...entries].filter(([key]) => key.startsWith(prefix));
  return Object.fromEntries(sliceEntries.map(([key, value]) => [key.slice(prefix.length), value]));
}

export function restoreStoredEntries(entries: StoredEntries): AppThunk {
  return (dispatch, getState) => {
    const slices = SLICE_NAMES.map((name) => [
      name,
      { ...getState()[name], ...readSlice(entries, name) },
    ]);
    dispatch(stateRestored(Object.fromEntries(slices) as PersistedState));

    for (const query of OFFLINE_QUERIES) {
      if (entries.has(query.storageKey)) dispatch(query.restoreData(entries.get(query.storageKey)));
    }
  };
}
