import type { Analysis } from '@droplight/core/contract/analysis';
import type { AreaList } from '@droplight/core/contract/areas';
import type { Attempt, TestSummary } from '@droplight/core/contract/attempts';
import type { QuestionHistory, QuestionList } from '@droplight/core/contract/questions';
import type { AreaCode } from '@droplight/core/rules/areas';
import { baseApi } from './baseApi';

export const testsApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getAreas: build.query<AreaList, void>({
      query: () => ({ url: '/areas' }),
      providesTags: ['Areas'],
    }),
    getPracticePool: build.query<QuestionList, AreaCode>({
      query: (area) => ({ url: '/questions', params: { area, kind: 'warmup' } }),
      providesTags: (_result, _error, id) => [{ type: 'Content', id }],
    }),
    getQuestionHistory: build.query<QuestionHistory, AreaCode>({
      query: (area) => ({ url: '/question-history', params: { area } }),
      providesTags: (_result, _error, id) => [{ type: 'QuestionHistory', id }],
    }),
    getTestSummary: build.query<TestSummary, void>({
      query: () => ({ url: '/attempts/summary' }),
      providesTags: ['TestSummary'],
    }),
    getAttempt: build.query<Attempt, string>({
      query: (attemptId) => ({ url: `/attempts/${attemptId}` }),
    }),
    getAnalysis: build.query<Analysis, void>({
      query: () => ({ url: '/analysis' }),
      providesTags: ['Analysis'],
    }),
  }),
});

export const {
  useGetAnalysisQuery,
  useGetAreasQuery,
  useGetAttemptQuery,
  useGetQuestionHistoryQuery,
  useGetTestSummaryQuery,
} = testsApi;
