import type { HistoryEntry } from '@droplight/core/contract/progress';
import { groupBy } from '@droplight/core/rules/collections';
import { getLocalDate } from '@droplight/core/rules/time';
import { useMemo } from 'react';
import { getDeviceTimeZone } from '../../../../services/timeZone';
import { useGetAttemptHistoryInfiniteQuery } from '../../../../store/api/progressApi';

export interface AttemptHistory {
  /** The loaded attempts, grouped by local date, newest first. */
  days: { date: string; attempts: HistoryEntry[] }[];
  isFetching: boolean;
  isError: boolean;
  hasNextPage: boolean;
  loadNextPage: () => void;
  reload: () => void;
}

export function useAttemptHistory(): AttemptHistory {
  const { data, isFetching, isError, hasNextPage, fetchNextPage, refetch } =
    useGetAttemptHistoryInfiniteQuery();

  const days = useMemo(() => {
    const timeZone = getDeviceTimeZone();
    const entries = data?.pages.flatMap((page) => page.attempts) ?? [];
    const entriesByDate = groupBy(entries, ({ submittedAt }) =>
      getLocalDate(Date.parse(submittedAt), timeZone),
    );
    return [...entriesByDate].map(([date, attempts]) => ({ date, attempts }));
  }, [data]);

  return {
    days,
    isFetching,
    isError,
    hasNextPage,
    loadNextPage: () => void fetchNextPage(),
    reload: () => void refetch(),
  };
}
