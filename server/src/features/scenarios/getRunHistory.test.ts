import { beforeAll, expect, test } from 'vitest';
import { completeScenario } from '../../../../dev/seed/completeScenario.ts';
import { startTestServer } from '../../../test/harness.ts';
import { listOrdinaryRevisions, signUpScenarioLearner } from '../../../test/scenarioClient.ts';
import { HISTORY_PAGE_SIZE } from './getRunHistory.ts';

const server = await startTestServer();
const [revision] = await listOrdinaryRevisions(server);
const learner = await signUpScenarioLearner(server);
const runs = [];

beforeAll(async () => {
  await learner.setEntitlement({ plan: 'pro' });
  const requester = { profileId: learner.profileId, timeZone: 'UTC' };
  for (const strategy of ['expert', ...Array(HISTORY_PAGE_SIZE).fill('unproved')]) {
    const { runId } = await completeScenario(server.context, requester, revision, strategy);
    runs.push(await learner.waitForStatus(runId, 'graded'));
  }
});

test('the pages list every graded run once, newest first', async () => {
  const firstPage = await learner.getBody('/scenario-runs');
  const lastPage = await learner.getBody(`/scenario-runs?cursor=${firstPage.nextCursor}`);

  const listedIds = [...firstPage.runs, ...lastPage.runs].map(({ id }) => id);
  expect(listedIds).toEqual(runs.map(({ id }) => id).reverse());
  expect(lastPage.nextCursor).toBeNull();
});

test("the history omits other learners' runs", async () => {
  const otherLearner = await signUpScenarioLearner(server);
  expect((await otherLearner.getBody('/scenario-runs')).runs).toEqual([]);
});

test('a scenario reports its best grade and its latest run', async () => {
  expect(await learner.getBody(`/scenarios/${revision.itemId}`)).toMatchObject({
    bestGrade: runs[0].grade,
    lastSubmittedRunId: runs.at(-1).id,
  });
});
