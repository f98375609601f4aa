import { randomUUID } from 'node:crypto';
import { DAY_MS, MINUTE_MS } from '@droplight/core/rules/time';
import { beforeEach, expect, test } from 'vitest';
import { startTestServer } from '../../../test/harness.ts';

const server = await startTestServer();
let learner;

beforeEach(async () => {
  learner = await server.signUpLearner();
});

const startTest = (fields) =>
  learner.post('/attempts', { areaCode: 'A6', kind: 'full', ...fields });

async function finishTest() {
  const { body: attempt } = await startTest();
  await learner.post(`/attempts/${attempt.id}/submit`, { answers: [] });
  return attempt;
}

function grantPro(durationMs) {
  const expiresAt = new Date(server.clock.now().getTime() + durationMs);
  return server.queryRows(
    "update entitlements set plan = 'pro', expires_at = $2 where profile_id = $1",
    [learner.profileId, expiresAt],
  );
}

test("a full test has the blueprint's count for each focus area", async () => {
  const { focusAreas } = (await learner.get('/areas')).body.areas.find(({ code }) => code === 'A6');
  const { questions } = (await startTest()).body;
  const counts = focusAreas.map(
    ({ id }) => questions.filter(({ focusAreaId }) => focusAreaId === id).length,
  );
  expect(counts).toEqual([13, 9, 5, 6, 6, 11]);
});

test("the deadline is the area's time limit after the start", async () => {
  const { startedAt, deadlineAt } = (await startTest()).body;
  expect(Date.parse(deadlineAt) - Date.parse(startedAt)).toBe(90 * MINUTE_MS);
});

test('racing starts in one area open one test', async () => {
  const replies = await Promise.all(Array.from({ length: 8 }, () => startTest()));
  expect(replies.map(({ status, body }) => [status, body.id])).toEqual(
    Array(8).fill([200, replies[0].body.id]),
  );
});

test('repeating a start after its submit returns the stored attempt', async () => {
  const { id } = await finishTest();
  expect((await startTest({ id })).body).toMatchObject({ id, status: 'submitted' });
});

test('a third free test in an area needs pro', async () => {
  await finishTest();
  await finishTest();
  expect(await startTest()).toMatchObject({ status: 402, body: { code: 'pro_required' } });
});

test('free tests are counted per area', async () => {
  await finishTest();
  await finishTest();
  expect((await startTest({ areaCode: 'A5' })).status).toBe(200);
});

test('quitting does not return a free test', async () => {
  const id = randomUUID();
  await startTest({ id });
  await learner.post(`/attempts/${id}/abandon`);
  const { areas } = (await learner.get('/attempts/summary')).body;
  expect(areas.find(({ areaCode }) => areaCode === 'A6')).toMatchObject({
    freeTestsUsed: 1,
    openFullTest: null,
  });
});

test('tests started on pro do not use the free tests', async () => {
  await grantPro(DAY_MS);
  await finishTest();
  await finishTest();
  server.clock.advance(DAY_MS);
  expect((await startTest()).status).toBe(200);
});

test('a test can be submitted after pro lapses', async () => {
  await finishTest();
  await finishTest();
  await grantPro(MINUTE_MS);
  const { id, deadlineAt } = (await startTest()).body;
  server.clock.advance(10 * MINUTE_MS);
  expect((await learner.post(`/attempts/${id}/submit`, { answers: [] })).body).toMatchObject({
    status: 'submitted',
    deadlineAt,
  });
});

test.each(['A1', 'A2', 'A3', 'A4', 'A5', 'A6', 'A7', 'A8'])(
  'three %s tests in a row share no question',
  async (areaCode) => {
    await grantPro(DAY_MS);
    const questionIds = [];
    for (let testCount = 0; testCount < 3; testCount += 1) {
      const { body: attempt } = await startTest({ areaCode });
      await learner.post(`/attempts/${attempt.id}/submit`, { answers: [] });
      questionIds.push(...attempt.questionIds);
    }
    expect(new Set(questionIds).size).toBe(questionIds.length);
  },
);
