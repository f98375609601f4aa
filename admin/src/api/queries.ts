import type { DrawingList } from '@droplight/core/contract/admin/items';
import type { RowPage } from '@droplight/core/contract/admin/paging';
import type { AreaPlanList } from '@droplight/core/contract/admin/planning';
import type { QueuedReport } from '@droplight/core/contract/admin/reports';
import type { EditorSession } from '@droplight/core/contract/admin/session';
import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { SESSION_QUERY_KEY } from './adminQueryClient';
import { addQuery, requestApi } from './requestApi';
import { hasFailureCode } from './requestFailure';

/** Reads `path`. While a new path loads, the previous reply stays on screen. */
export function useApiQuery<Reply>(path: string): UseQueryResult<Reply> {
  return useQuery({
    queryKey: [path],
    queryFn: () => requestApi<Reply>('GET', path),
    placeholderData: keepPreviousData,
  });
}

async function fetchSession(): Promise<EditorSession | null> {
  try {
    return await requestApi('GET', '/session');
  } catch (error) {
    if (hasFailureCode(error, 'unauthorized')) return null;
    throw error;
  }
}

/** The data is null while nobody is signed in. */
export function useSessionQuery(): UseQueryResult<EditorSession | null> {
  return useQuery({ queryKey: SESSION_QUERY_KEY, queryFn: fetchSession });
}

export function useAreasQuery(): UseQueryResult<AreaPlanList> {
  return useApiQuery('/areas');
}

export function useDrawingsQuery(): UseQueryResult<DrawingList> {
  return useApiQuery('/drawings');
}

export function useReportsQuery(
  filters: Record<string, string> = {},
): UseQueryResult<RowPage<QueuedReport>> {
  return useApiQuery(addQuery('/reports', filters));
}
