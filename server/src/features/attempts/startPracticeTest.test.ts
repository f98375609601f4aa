import { DAY_MS, MINUTE_MS } from '@droplight/core/rules/time';
import { beforeEach, expect, test } from 'vitest';
import { completeTest } from '../../../../dev/seed/completeTest.ts';
import { shiftClock } from '../../../../dev/seed/shiftClock.ts';
import { startTestServer } from '../../../test/harness.ts';

const WARMUP = { areaCode: 'A5', kind: 'warmup' };
const MISSED_TEST = { areaCode: 'A5', kind: 'targeted', target: { type: 'missed' } };

const server = await startTestServer();
let learner;

beforeEach(async () => {
  learner = await server.signUpLearner();
});

const finishTest = (request, performance) =>
  completeTest(server.context, learner.profileId, request, performance);
const listMissedIds = async () => (await learner.get('/question-history?area=A5')).body.missedIds;
const getA5Accuracy = async () =>
  (await learner.get('/analysis')).body.areas.find(({ areaCode }) => areaCode === 'A5');

test('a warm-up has five questions and no deadline', async () => {
  const { body } = await learner.post('/attempts', WARMUP);
  expect([body.questions.length, body.deadlineAt]).toEqual([5, null]);
});

test('a new untimed test abandons the open one', async () => {
  const { body: first } = await learner.post('/attempts', WARMUP);
  await learner.post('/attempts', WARMUP);
  expect((await learner.get(`/attempts/${first.id}`)).body.status).toBe('abandoned');
});

test('a warm-up that another phone replaced can still be submitted', async () => {
  const { body: first } = await learner.post('/attempts', WARMUP);
  await learner.post('/attempts', WARMUP);
  expect((await learner.post(`/attempts/${first.id}/submit`, { answers: [] })).body.status).toBe(
    'submitted',
  );
});

test('a start time in the future is clamped, not refused', async () => {
  const { body } = await learner.post('/attempts', {
    ...WARMUP,
    startedAt: '2099-01-01T00:00:00Z',
  });
  expect(Date.parse(body.startedAt)).toBeLessThanOrEqual(server.clock.now().getTime());
});

test('a miss stays listed until it is answered right', async () => {
  await finishTest(WARMUP, { accuracy: 0.2 });
  await finishTest(MISSED_TEST, { accuracy: 0.75 });
  expect(await listMissedIds()).toHaveLength(1);
});

test('an older miss that syncs late does not undo a newer right answer', async () => {
  server.clock.advance(10 * MINUTE_MS);
  const { questions } = await finishTest(WARMUP, { accuracy: 1 });
  const sameQuestions = { ...WARMUP, revisionIds: questions.map(({ revisionId }) => revisionId) };

  await completeTest(shiftClock(server.context, -5 * MINUTE_MS), learner.profileId, sameQuestions, {
    accuracy: 0,
  });

  expect(await listMissedIds()).toEqual([]);
});

test('blanks do not count toward accuracy', async () => {
  await finishTest(WARMUP, { accuracy: 1, answeredCount: 2 });
  expect(await getA5Accuracy()).toMatchObject({ attemptCount: 2, accuracyPct: 100 });
});

test('answers older than 90 days do not count toward accuracy', async () => {
  await finishTest(WARMUP, { accuracy: 0 });
  server.clock.advance(90 * DAY_MS + MINUTE_MS);
  expect(await getA5Accuracy()).toMatchObject({ attemptCount: 0, isWeak: false });
});

test('the summary keeps the best warm-up apart from the best full test', async () => {
  await finishTest(WARMUP, { accuracy: 1 });
  await finishTest({ areaCode: 'A5', kind: 'full' }, { accuracy: 0.4 });
  const { areas } = (await learner.get('/attempts/summary')).body;
  expect(areas.find(({ areaCode }) => areaCode === 'A5')).toMatchObject({
    bestWarmupScorePct: 100,
    bestFullScorePct: 40,
  });
});
