import type { GradeReportRequest } from '@droplight/core/contract/reports';
import type {
  DailyDiagnosis,
  GradeRequest,
  RunHistory,
  Scenario,
  ScenarioList,
  ScenarioRun,
  StartRunRequest,
  StepRequest,
} from '@droplight/core/contract/scenarios';
import type { Dispatch } from '@reduxjs/toolkit';
import { baseApi } from './baseApi';

type ForRun<Request> = Request & { runId: string };

/** Provided by every scenario query except `getRun`, which mutations update directly. */
export const SCENARIO_OVERVIEW_TAG = { type: 'Scenarios', id: 'overview' } as const;

// These replies include lock states, which a purchase changes.
const ACCESS_TAGS = [SCENARIO_OVERVIEW_TAG, 'Entitlement'] as const;

async function cacheRun(
  _request: unknown,
  {
    dispatch,
    queryFulfilled,
  }: { dispatch: Dispatch; queryFulfilled: Promise<{ data: ScenarioRun }> },
): Promise<void> {
  // The caller handles a failure through the mutation's result.
  const result = await queryFulfilled.catch(() => null);
  if (!result) return;
  const run = result.data;
  dispatch(
    scenariosApi.util.upsertQueryEntries([{ endpointName: 'getRun', arg: run.id, value: run }]),
  );
}

export const scenariosApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getScenarios: build.query<ScenarioList, void>({
      query: () => ({ url: '/scenarios' }),
      providesTags: ACCESS_TAGS,
    }),
    getDailyDiagnosis: build.query<DailyDiagnosis, void>({
      query: () => ({ url: '/scenarios/daily' }),
      providesTags: ACCESS_TAGS,
    }),
    getScenario: build.query<Scenario, string>({
      query: (scenarioId) => ({ url: `/scenarios/${scenarioId}` }),
      providesTags: ACCESS_TAGS,
    }),
    getRunHistory: build.infiniteQuery<RunHistory, void, string | null>({
      query: ({ pageParam }) => ({ url: '/scenario-runs', params: { cursor: pageParam } }),
      infiniteQueryOptions: { initialPageParam: null, getNextPageParam: (page) => page.nextCursor },
      providesTags: [SCENARIO_OVERVIEW_TAG],
    }),
    getRun: build.query<ScenarioRun, string>({
      query: (runId) => ({ url: `/scenario-runs/${runId}` }),
      providesTags: (_run, _error, id) => [{ type: 'Scenarios', id }],
    }),
    startRun: build.mutation<ScenarioRun, StartRunRequest>({
      query: (data) => ({ method: 'POST', url: '/scenario-runs', data }),
      invalidatesTags: ACCESS_TAGS,
      onQueryStarted: cacheRun,
    }),
    recordStep: build.mutation<ScenarioRun, ForRun<StepRequest>>({
      query: ({ runId, ...data }) => ({
        method: 'POST',
        url: `/scenario-runs/${runId}/steps`,
        data,
      }),
      invalidatesTags: (_run, error, { runId }) =>
        // The step may be recorded although its reply was lost, or another phone submitted the run.
        error ? [{ type: 'Scenarios', id: runId }] : [],
      onQueryStarted: cacheRun,
    }),
    requestGrade: build.mutation<ScenarioRun, ForRun<GradeRequest>>({
      query: ({ runId, ...data }) => ({
        method: 'POST',
        url: `/scenario-runs/${runId}/grade`,
        data,
      }),
      invalidatesTags: [SCENARIO_OVERVIEW_TAG, 'Progress'],
      onQueryStarted: cacheRun,
    }),
    reportGrade: build.mutation<unknown, ForRun<GradeReportRequest>>({
      query: ({ runId, ...data }) => ({
        method: 'POST',
        url: `/scenario-runs/${runId}/reports`,
        data,
      }),
    }),
  }),
});

export const {
  useGetDailyDiagnosisQuery,
  useGetRunHistoryInfiniteQuery,
  useGetRunQuery,
  useGetScenarioQuery,
  useGetScenariosQuery,
  useRecordStepMutation,
  useReportGradeMutation,
  useRequestGradeMutation,
  useStartRunMutation,
} = scenariosApi;
