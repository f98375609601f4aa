import { expect, test } from 'vitest';
import { completeTest } from '../../../../dev/seed/completeTest.ts';
import { startTestServer } from '../../../test/harness.ts';

const server = await startTestServer();

function completeWarmup({ profileId }, submittedAt = server.clock.now()) {
  const context = { ...server.context, clock: { now: () => submittedAt } };
  return completeTest(context, profileId, { areaCode: 'A5', kind: 'warmup' }, { accuracy: 0.6 });
}

test('history lists only submitted attempts, newest first', async () => {
  const learner = await server.signUpLearner();
  const older = await completeWarmup(learner);
  const newer = await completeWarmup(learner);
  await learner.post('/attempts', { areaCode: 'A5', kind: 'warmup' });

  const { body } = await learner.get('/progress/history');

  expect(body).toMatchObject({
    attempts: [{ id: newer.id, scorePct: 60, correctCount: 3, questionCount: 5 }, { id: older.id }],
    nextCursor: null,
  });
});

test('pages neither repeat nor skip attempts that share a submit time', async () => {
  const learner = await server.signUpLearner();
  const submittedAt = server.clock.now();
  const expectedIds = [];
  while (expectedIds.length < 23) expectedIds.push((await completeWarmup(learner, submittedAt)).id);

  const { body: first } = await learner.get('/progress/history');
  const { body: second } = await learner.get(`/progress/history?cursor=${first.nextCursor}`);

  const actualIds = [...first.attempts, ...second.attempts].map(({ id }) => id);
  expect(actualIds.toSorted()).toEqual(expectedIds.toSorted());
});

test("another learner's attempt is not a valid cursor", async () => {
  const { id } = await completeWarmup(await server.signUpLearner());
  const learner = await server.signUpLearner();
  expect((await learner.get(`/progress/history?cursor=${id}`)).status).toBe(404);
});

test('a malformed cursor is refused', async () => {
  const learner = await server.signUpLearner();
  expect((await learner.get('/progress/history?cursor=2')).status).toBe(400);
});
