import type { AreaCode } from '@droplight/core/rules/areas';
import type { UnknownAction } from '@reduxjs/toolkit';
import { baseApi } from '../api/baseApi';
import type { AppThunk, RootState } from '../types';

/** A query whose result is stored on the phone and stays cached for the whole session. */
export interface OfflineQuery<Data = unknown> {
  storageKey: string;
  areaCode: AreaCode | undefined;
  /** Fetches only if nothing is cached. */
  subscribe(): AppThunk<PromiseLike<unknown>>;
  refetch(): AppThunk<PromiseLike<unknown>>;
  selectData(state: RootState): Data | undefined;
  /** True if the last download failed, even if an earlier one is cached. */
  selectHasFailed(state: RootState): boolean;
  restoreData(data: unknown): UnknownAction;
}

interface QueryEndpoint<Arg, Data> {
  name: string;
  initiate(
    arg: Arg,
    options?: { subscribe: boolean; forceRefetch: boolean },
  ): AppThunk<PromiseLike<unknown>>;
  select(arg: Arg): (state: RootState) => { data?: Data; isError: boolean };
}

export function defineOfflineQuery<Arg extends AreaCode | undefined, Data>(
  endpoint: QueryEndpoint<NoInfer<Arg>, Data>,
  arg: Arg,
): OfflineQuery<Data> {
  const selectResult = endpoint.select(arg);
  return {
    storageKey: `cache/${endpoint.name}/${arg ?? 'all'}`,
    areaCode: arg,
    subscribe: () => endpoint.initiate(arg),
    refetch: () => endpoint.initiate(arg, { subscribe: false, forceRefetch: true }),
    selectData: (state) => selectResult(state).data,
    selectHasFailed: (state) => selectResult(state).isError,
    // `baseApi` has no static knowledge of injected endpoints, hence the cast.
    restoreData: (value) =>
      baseApi.util.upsertQueryEntries([{ endpointName: endpoint.name, arg, value } as never]),
  };
}
