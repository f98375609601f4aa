import { randomUUID } from 'node:crypto';
import { beforeEach, expect, test } from 'vitest';
import { startTestServer } from '../../../test/harness.ts';
import {
  listOrdinaryRevisions,
  retireScenarios,
  signUpScenarioLearner,
} from '../../../test/scenarioClient.ts';

const server = await startTestServer();
const revisions = await listOrdinaryRevisions(server);
const [first, second] = revisions;
let learner;

beforeEach(async () => {
  learner = await signUpScenarioLearner(server);
});

test('reading a repair order uses no free case', async () => {
  const scenario = await learner.getBody(`/scenarios/${first.itemId}`);

  expect(scenario).toMatchObject({ symptoms: first.content.symptoms, access: 'free_case' });
  expect(await learner.getFreeCasesUsed()).toBe(0);
});

test('starting a run uses one free case', async () => {
  await learner.startRun(first.itemId);
  expect((await learner.getBody('/scenarios')).freeCasesLeft).toBe(2);
});

test('a start with no free case left requires pro', async () => {
  await learner.setEntitlement({ freeCasesUsed: 3 });
  expect(await learner.startRun(first.itemId)).toMatchObject({
    status: 402,
    body: { code: 'pro_required' },
  });
});

test('concurrent starts for the last free case admit one', async () => {
  await learner.setEntitlement({ freeCasesUsed: 2 });

  const replies = await Promise.all(
    revisions.slice(0, 15).map(({ itemId }) => learner.startRun(itemId)),
  );

  expect(replies.map(({ status }) => status).sort()).toEqual([200, ...Array(14).fill(402)]);
  expect(await learner.getFreeCasesUsed()).toBe(3);
});

test('concurrent starts of one scenario share one run', async () => {
  const replies = await Promise.all([
    learner.startRun(first.itemId),
    learner.startRun(first.itemId),
  ]);

  expect(replies[0].body.id).toBe(replies[1].body.id);
  expect(await learner.getFreeCasesUsed()).toBe(1);
});

test('an open run resumes with no free case left', async () => {
  await learner.setEntitlement({ freeCasesUsed: 2 });
  const { body: run } = await learner.startRun(first.itemId);
  expect((await learner.startRun(first.itemId)).body).toEqual(run);
});

test('a replay uses another free case', async () => {
  const { body: run } = await learner.startRun(first.itemId);
  await learner.requestGrade(run.id, first.content.rootCause);

  await learner.startRun(first.itemId);

  expect(await learner.getFreeCasesUsed()).toBe(2);
});

test('a start repeated after the submit does not begin a replay', async () => {
  const id = randomUUID();
  await learner.startRun(first.itemId, { id });
  await learner.requestGrade(id, first.content.rootCause);

  expect((await learner.startRun(first.itemId, { id })).body.id).toBe(id);
  expect(await learner.getFreeCasesUsed()).toBe(1);
});

test("a start with another learner's run id is refused without a charge", async () => {
  const { body: run } = await (await signUpScenarioLearner(server)).startRun(first.itemId);

  expect((await learner.startRun(first.itemId, { id: run.id })).status).toBe(409);
  expect(await learner.getFreeCasesUsed()).toBe(0);
});

test("a start with the id of another scenario's run is refused", async () => {
  const { body: run } = await learner.startRun(first.itemId);
  await learner.startRun(second.itemId);
  expect((await learner.startRun(second.itemId, { id: run.id })).status).toBe(409);
});

test('pro lifts the limit and uses no free case', async () => {
  await learner.setEntitlement({ plan: 'pro', freeCasesUsed: 3 });

  expect((await learner.startRun(first.itemId)).status).toBe(200);
  expect(await learner.getFreeCasesUsed()).toBe(3);
});

test('a run started on pro is graded after pro lapses', async () => {
  await learner.setEntitlement({ plan: 'pro' });
  const { body: run } = await learner.startRun(first.itemId);
  await learner.setEntitlement({ plan: 'free', freeCasesUsed: 3 });

  await learner.requestGrade(run.id, first.content.rootCause);

  await learner.waitForStatus(run.id, 'graded');
});

test('a start that was shown as free never uses a free case', async () => {
  const reply = await learner.startRun(first.itemId, { expectedAccess: 'daily' });

  expect(reply).toMatchObject({ status: 409, body: { code: 'access_changed' } });
  expect(await learner.getFreeCasesUsed()).toBe(0);
});

test('an unknown scenario cannot be started', async () => {
  expect((await learner.startRun(randomUUID())).status).toBe(404);
});

test('an open run stays listed after its scenario is retired', async () => {
  const { itemId } = revisions.at(-1);
  const { body: run } = await learner.startRun(itemId);
  await retireScenarios(server, [itemId]);

  const { scenarios, ungradedRuns } = await learner.getBody('/scenarios');

  expect(scenarios.map(({ id }) => id)).not.toContain(itemId);
  expect(ungradedRuns).toMatchObject([{ id: run.id, status: 'in_progress' }]);
});
