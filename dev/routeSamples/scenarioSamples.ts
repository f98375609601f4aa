import { randomUUID } from 'node:crypto';
import { getFirstRow } from '@droplight/server/database/client';
import type { Revision } from '@droplight/server/features/content/types';
import { completeScenario, waitForGrading } from '../seed/completeScenario.ts';
import type { RouteSample, SampleFixture, SampleRequest } from './types.ts';

export async function getLibraryScenario({
  server: { context },
}: SampleFixture): Promise<Revision<'scenario'>> {
  const { scenarios } = await context.content.getBank(context.db, 'A6');
  return getFirstRow(scenarios.filter(({ content }) => !content.isDaily));
}

async function prepareOpenRun(fixture: SampleFixture): Promise<SampleRequest> {
  const { itemId, content } = await getLibraryScenario(fixture);
  const { id } = await fixture.callRoute('POST /scenario-runs', { body: { scenarioId: itemId } });
  const { testId, expertReason } = getFirstRow(content.steps);
  return {
    params: { id },
    body: { testId, justification: expertReason, chosenCause: content.rootCause },
  };
}

async function prepareGradedRun(fixture: SampleFixture): Promise<SampleRequest> {
  const { context } = fixture.server;
  const requester = { profileId: fixture.learner.profileId, timeZone: 'UTC' };
  const key = await completeScenario(
    context,
    requester,
    await getLibraryScenario(fixture),
    'expert',
  );
  await waitForGrading(context, key);
  return { params: { id: key.runId } };
}

export const SCENARIO_SAMPLES: RouteSample[] = [
  { route: 'GET /scenarios', access: 'learner' },
  { route: 'GET /scenarios/daily', access: 'learner' },
  {
    route: 'GET /scenarios/:id',
    access: 'learner',
    prepare: async (fixture) => ({ params: { id: (await getLibraryScenario(fixture)).itemId } }),
  },
  { route: 'GET /scenario-runs', access: 'learner' },
  {
    route: 'POST /scenario-runs',
    access: 'learner',
    prepare: async (fixture) => ({
      body: { id: randomUUID(), scenarioId: (await getLibraryScenario(fixture)).itemId },
    }),
  },
  { route: 'GET /scenario-runs/:id', access: 'owner', prepare: prepareGradedRun },
  {
    route: 'POST /scenario-runs/:id/reports',
    access: 'owner',
    prepare: async (fixture) => ({
      ...(await prepareGradedRun(fixture)),
      body: { reason: 'other', comment: 'Step two' },
    }),
  },
  { route: 'POST /scenario-runs/:id/steps', access: 'owner', prepare: prepareOpenRun },
  { route: 'POST /scenario-runs/:id/grade', access: 'owner', prepare: prepareOpenRun },
];
