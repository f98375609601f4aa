import { emptyReplySchema, idParamsSchema } from '@droplight/core/contract/common';
import { gradeReportRequestSchema } from '@droplight/core/contract/reports';
import {
  dailyDiagnosisSchema,
  gradeRequestSchema,
  runHistoryQuerySchema,
  runHistorySchema,
  scenarioListSchema,
  scenarioRunSchema,
  scenarioSchema,
  startRunRequestSchema,
  stepRequestSchema,
} from '@droplight/core/contract/scenarios';
import { SECOND_MS } from '@droplight/core/rules/time';
import type { ServerContext } from '../../context.ts';
import type { App, Feature } from '../../http/feature.ts';
import { getRequester } from '../../http/requester.ts';
import { getDailyDiagnosis } from './getDailyDiagnosis.ts';
import { getRunHistory } from './getRunHistory.ts';
import { getScenario } from './getScenario.ts';
import { GRADING_JOB_NAME, runGradingJob } from './gradingJob.ts';
import { listScenarios } from './listScenarios.ts';
import { loadRun } from './loadRun.ts';
import { recordStep } from './recordStep.ts';
import { reportGrade } from './reportGrade.ts';
import { requestGrade } from './requestGrade.ts';
import { toScenarioRun } from './runViews.ts';
import { startRun } from './startRun.ts';
import { failOverdueGradings } from './writeQueries.ts';

function registerLibraryRoutes(app: App, context: ServerContext): void {
  app.get('/scenarios', { schema: { response: { 200: scenarioListSchema } } }, (request) =>
    listScenarios(context, getRequester(request)),
  );

  app.get('/scenarios/daily', { schema: { response: { 200: dailyDiagnosisSchema } } }, (request) =>
    getDailyDiagnosis(context, getRequester(request)),
  );

  app.get(
    '/scenarios/:id',
    { schema: { params: idParamsSchema, response: { 200: scenarioSchema } } },
    (request) => getScenario(context, getRequester(request), request.params.id),
  );
}

function registerRunRoutes(app: App, context: ServerContext): void {
  const response = { 200: scenarioRunSchema };

  app.get(
    '/scenario-runs',
    { schema: { querystring: runHistoryQuerySchema, response: { 200: runHistorySchema } } },
    ({ session, query }) => getRunHistory(context, session.profileId, query.cursor),
  );

  app.post('/scenario-runs', { schema: { body: startRunRequestSchema, response } }, (request) =>
    startRun(context, getRequester(request), request.body),
  );

  app.get(
    '/scenario-runs/:id',
    { schema: { params: idParamsSchema, response } },
    async ({ session, params }) =>
      toScenarioRun(await loadRun(context, { profileId: session.profileId, runId: params.id })),
  );

  app.post(
    '/scenario-runs/:id/steps',
    { schema: { params: idParamsSchema, body: stepRequestSchema, response } },
    ({ session, params, body }) =>
      recordStep(context, { profileId: session.profileId, runId: params.id }, body),
  );

  app.post(
    '/scenario-runs/:id/grade',
    { schema: { params: idParamsSchema, body: gradeRequestSchema, response } },
    (request) => requestGrade(context, getRequester(request), request.params.id, request.body),
  );

  app.post(
    '/scenario-runs/:id/reports',
    {
      schema: {
        params: idParamsSchema,
        body: gradeReportRequestSchema,
        response: { 200: emptyReplySchema },
      },
    },
    async ({ session, params, body }) => {
      await reportGrade(context, { profileId: session.profileId, runId: params.id }, body);
      return {};
    },
  );
}

export const scenariosFeature: Feature = {
  registerLearnerRoutes(app, context) {
    registerLibraryRoutes(app, context);
    registerRunRoutes(app, context);
  },

  createJobHandlers: (context) => ({
    [GRADING_JOB_NAME]: (payload, { abortSignal }) => runGradingJob(context, payload, abortSignal),
  }),

  periodicTasks: [
    {
      name: 'failOverdueGradings',
      intervalMs: SECOND_MS,
      run: ({ db, clock }) => failOverdueGradings(db, clock.now()),
    },
  ],
};
