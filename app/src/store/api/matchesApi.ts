import type {
  ChallengeSummary,
  CurrentMatch,
  Leaderboard,
  LeaderboardQuery,
  Match,
  MatchReview,
} from '@droplight/core/contract/matches';
import type { AreaCode } from '@droplight/core/rules/areas';
import { baseApi } from './baseApi';

export const matchesApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getChallengeSummary: build.query<ChallengeSummary, void>({
      query: () => ({ url: '/matches/summary' }),
      providesTags: ['Challenge'],
    }),
    getCurrentMatch: build.query<CurrentMatch, void>({
      query: () => ({ url: '/matches/current' }),
      providesTags: ['Challenge'],
    }),
    getMatchReview: build.query<MatchReview, string>({
      query: (matchId) => ({ url: `/matches/${matchId}` }),
    }),
    getLeaderboard: build.query<Leaderboard, LeaderboardQuery>({
      query: (params) => ({ url: '/leaderboard', params }),
      providesTags: ['Challenge'],
    }),
    findMatch: build.mutation<Match, void>({
      query: () => ({ method: 'POST', url: '/matches/find', data: {} }),
    }),
    createMatchCode: build.mutation<Match, AreaCode | null>({
      query: (areaCode) => ({ method: 'POST', url: '/matches/code', data: { areaCode } }),
    }),
    joinMatch: build.mutation<Match, string>({
      query: (code) => ({ method: 'POST', url: '/matches/join', data: { code } }),
      // If only the reply was lost, `getCurrentMatch` finds the match.
      invalidatesTags: (_match, error) => (error ? ['Challenge'] : []),
    }),
    cancelMatch: build.mutation<CurrentMatch, void>({
      query: () => ({ method: 'POST', url: '/matches/cancel', data: {} }),
    }),
    quitMatch: build.mutation<Match, string>({
      query: (matchId) => ({ method: 'POST', url: `/matches/${matchId}/quit`, data: {} }),
    }),
  }),
});

export const {
  useCreateMatchCodeMutation,
  useFindMatchMutation,
  useGetChallengeSummaryQuery,
  useGetCurrentMatchQuery,
  useGetLeaderboardQuery,
  useGetMatchReviewQuery,
  useJoinMatchMutation,
} = matchesApi;
