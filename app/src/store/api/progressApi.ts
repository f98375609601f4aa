import type { HistoryPage, Progress } from '@droplight/core/contract/progress';
import { baseApi } from './baseApi';

export const progressApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getProgress: build.query<Progress, void>({
      query: () => ({ url: '/progress' }),
      providesTags: ['Progress'],
    }),
    getAttemptHistory: build.infiniteQuery<HistoryPage, void, string | null>({
      infiniteQueryOptions: {
        initialPageParam: null,
        getNextPageParam: (lastPage) => lastPage.nextCursor,
      },
      query: ({ pageParam }) => ({ url: '/progress/history', params: { cursor: pageParam } }),
      providesTags: ['Progress'],
    }),
  }),
});

export const { useGetAttemptHistoryInfiniteQuery, useGetProgressQuery } = progressApi;
