import { expect, vi } from 'vitest';

const STATUS_TIMEOUT_MS = 20_000;

export async function listScenarioRevisions({ context }) {
  return (await context.content.getAllBanks(context.db)).flatMap(({ scenarios }) => scenarios);
}

export async function listOrdinaryRevisions(server) {
  return (await listScenarioRevisions(server)).filter(({ content }) => !content.isDaily);
}

export async function retireScenarios(server, scenarioIds) {
  await server.queryRows('update content_items set active = false where id = any($1)', [
    scenarioIds,
  ]);
  await server.queryRows('update areas set content_version = content_version + 1');
}

/** Returns a new learner's client, extended with the scenario requests. */
export async function signUpScenarioLearner(server) {
  const learner = await server.signUpLearner();
  const getBody = async (url, headers) => (await learner.get(url, headers)).body;
  return {
    ...learner,
    getBody,
    startRun: (scenarioId, fields, headers) =>
      learner.post('/scenario-runs', { scenarioId, ...fields }, headers),
    recordStep: (runId, testId, justification) =>
      learner.post(`/scenario-runs/${runId}/steps`, { testId, justification }),
    requestGrade: (runId, chosenCause) =>
      learner.post(`/scenario-runs/${runId}/grade`, { chosenCause }),
    getFreeCasesUsed: async () => (await getBody('/entitlement')).freeCasesUsed,

    setEntitlement: ({ plan = 'free', freeCasesUsed = 0 }) =>
      server.queryRows(
        'update entitlements set plan = $2, free_cases_used = $3 where profile_id = $1',
        [learner.profileId, plan, freeCasesUsed],
      ),

    waitForStatus: (runId, status) =>
      vi.waitFor(async () => {
        const run = await getBody(`/scenario-runs/${runId}`);
        expect(run.status).toBe(status);
        return run;
      }, STATUS_TIMEOUT_MS),
  };
}
