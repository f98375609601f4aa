import { beforeEach, expect, test } from 'vitest';
import { startTestServer } from '../../../test/harness.ts';
import { listOrdinaryRevisions, signUpScenarioLearner } from '../../../test/scenarioClient.ts';
import { applyItemChanges, planItemChanges } from '../content/saveItems.ts';

const server = await startTestServer();
const [{ itemId, content: scenario }, editedRevision] = await listOrdinaryRevisions(server);
const [step, ...otherSteps] = scenario.steps;
let learner;
let runId;

beforeEach(async () => {
  learner = await signUpScenarioLearner(server);
  runId = (await learner.startRun(itemId)).body.id;
});

test('a step reveals its own finding and no other', async () => {
  const { body: run } = await learner.recordStep(runId, step.testId, 'A reason');

  expect(run.stepsTaken).toMatchObject([{ testId: step.testId, finding: step.finding }]);
  expect(JSON.stringify(run).match(/"finding"/g)).toHaveLength(1);
});

test.each(['/scenarios', '/scenarios/daily', '/scenarios/:scenarioId', '/scenario-runs/:runId'])(
  'GET %s has no answer field before the submit',
  async (route) => {
    await learner.recordStep(runId, step.testId);

    const reply = await learner.get(route.replace(':scenarioId', itemId).replace(':runId', runId));

    expect(reply.status).toBe(200);
    expect(JSON.stringify(reply.body)).not.toMatch(
      /"(rootCause|rubricNotes|rulesOut|confirms|role|hazard|precautions|ideas|expertPaths|expertReason|interpretation|repair|lesson)"/,
    );
  },
);

test('a repeated step keeps its first justification', async () => {
  await learner.recordStep(runId, step.testId, 'Before the finding');
  const { body: run } = await learner.recordStep(runId, step.testId, 'After the finding');
  expect(run.stepsTaken).toMatchObject([{ justification: 'Before the finding' }]);
});

test('concurrent steps are all recorded', async () => {
  await Promise.all(scenario.steps.map(({ testId }) => learner.recordStep(runId, testId)));
  const run = await learner.getBody(`/scenario-runs/${runId}`);
  expect(run.stepsTaken).toHaveLength(scenario.steps.length);
});

test.each([
  ['may be empty', '', ''],
  ['is trimmed before it is counted', `  ${'a'.repeat(500)}\n`, 'a'.repeat(500)],
  ['is counted in code points', '🔧'.repeat(500), '🔧'.repeat(500)],
  ['is stored without NUL or lone surrogates', 'a\0b\uD800c', 'abc'],
])('a justification %s', async (_title, justification, expected) => {
  const { body: run } = await learner.recordStep(runId, step.testId, justification);
  expect(run.stepsTaken[0].justification).toBe(expected);
});

test('a justification of 501 characters is refused', async () => {
  expect((await learner.recordStep(runId, step.testId, 'a'.repeat(501))).status).toBe(400);
});

test('a test from outside the scenario is refused', async () => {
  expect((await learner.recordStep(runId, 'no-such-test')).body.code).toBe('unknown_test');
});

test('a step after the submit is refused', async () => {
  await learner.requestGrade(runId, scenario.rootCause);
  expect((await learner.recordStep(runId, otherSteps[0].testId)).status).toBe(409);
});

test.each([
  ['GET', '', undefined],
  ['POST', '/steps', { testId: step.testId }],
  ['POST', '/grade', { chosenCause: scenario.rootCause }],
  ['POST', '/reports', { reason: 'other' }],
])("%s /scenario-runs/:id%s hides another learner's run", async (method, suffix, payload) => {
  const otherLearner = await server.signUpLearner();
  const reply = await otherLearner.send(method, `/scenario-runs/${runId}${suffix}`, payload);
  expect(reply.body.code).toBe('run_not_found');
});

test('a run keeps the revision that it started with', async () => {
  const { db } = server.context;
  const { body: run } = await learner.startRun(editedRevision.itemId);
  const { steps } = editedRevision.content;
  const content = {
    ...editedRevision.content,
    steps: steps.map((original) => ({ ...original, finding: 'Edited' })),
  };
  await applyItemChanges(db, await planItemChanges(db, [{ kind: 'scenario', content }]), null);

  const reply = await learner.recordStep(run.id, steps[0].testId);

  expect(reply.body.stepsTaken[0].finding).toBe(steps[0].finding);
});
