import { randomUUID } from 'node:crypto';
import { DAY_MS, MINUTE_MS, SECOND_MS } from '@droplight/core/rules/time';
import { beforeEach, describe, expect, test } from 'vitest';
import { startTestServer } from '../../../test/harness.ts';
import { closeExpiredAttempts } from './expireAttempts.ts';
import { loadAttempt } from './loadAttempt.ts';

const server = await startTestServer();
let learner;
let attempt;
let tenCorrectAnswers;

beforeEach(async () => {
  learner = await server.signUpLearner();
  attempt = (await learner.post('/attempts', { areaCode: 'A6', kind: 'full' })).body;
  const { questions } = await loadAttempt(server.context, learner.profileId, attempt.id);
  tenCorrectAnswers = questions.slice(0, 10).map(({ id, correctIndex }) => ({
    questionId: id,
    chosenIndex: correctIndex,
    flagged: true,
    changedAt: attempt.startedAt,
  }));
});

const submitAnswers = (answers) => learner.post(`/attempts/${attempt.id}/submit`, { answers });
const saveAnswers = (answers) =>
  learner.put(`/attempts/${attempt.id}/answers`, { answers, currentIndex: 9 });
const fetchAttempt = async () => (await learner.get(`/attempts/${attempt.id}`)).body;
const listActivityDates = () =>
  server.queryRows('select local_date::text from activity_days where profile_id = $1', [
    learner.profileId,
  ]);

test('blanks count as wrong', async () => {
  expect((await submitAnswers(tenCorrectAnswers)).body.scorePct).toBe(20);
});

test('a repeated submit returns the stored result', async () => {
  const first = await submitAnswers(tenCorrectAnswers.slice(0, 5));
  expect((await submitAnswers(tenCorrectAnswers)).body).toEqual(first.body);
});

test('racing submits count once in the analysis', async () => {
  await Promise.all(Array.from({ length: 5 }, () => submitAnswers(tenCorrectAnswers)));
  const { areas } = (await learner.get('/analysis')).body;
  expect(areas.find(({ areaCode }) => areaCode === 'A6').attemptCount).toBe(10);
});

test('an answer to a question outside the test is refused', async () => {
  const reply = await submitAnswers([{ questionId: randomUUID(), chosenIndex: 0 }]);
  expect(reply).toMatchObject({ status: 400, body: { code: 'unknown_question' } });
});

test('reopening restores answers, flags and position', async () => {
  await saveAnswers(tenCorrectAnswers);
  expect(await fetchAttempt()).toMatchObject({
    currentIndex: 9,
    answers: expect.arrayContaining(tenCorrectAnswers),
  });
});

test('a quit test cannot be submitted', async () => {
  await learner.post(`/attempts/${attempt.id}/abandon`);
  expect((await submitAnswers(tenCorrectAnswers)).status).toBe(409);
});

test('a quit test earns no streak day', async () => {
  await learner.post(`/attempts/${attempt.id}/abandon`);
  expect(await listActivityDates()).toEqual([]);
});

test('a test stays open during the grace period', async () => {
  server.clock.advance(90 * MINUTE_MS + SECOND_MS);
  await closeExpiredAttempts(server.context);
  expect((await fetchAttempt()).status).toBe('in_progress');
});

describe('when the server closes the test two days late', () => {
  beforeEach(async () => {
    await saveAnswers(tenCorrectAnswers.slice(0, 5));
    server.clock.advance(2 * DAY_MS);
    await closeExpiredAttempts(server.context);
  });

  test('the saved answers are scored as of the deadline', async () => {
    expect(await fetchAttempt()).toMatchObject({ scorePct: 10, submittedAt: attempt.deadlineAt });
  });

  test("the streak day is the deadline's", async () => {
    expect(await listActivityDates()).toEqual([{ local_date: attempt.deadlineAt.slice(0, 10) }]);
  });

  test('one late submit of in-time answers amends the score', async () => {
    expect((await submitAnswers(tenCorrectAnswers)).body.scorePct).toBe(20);
  });

  test('answers changed after the deadline do not count', async () => {
    const changedAt = server.clock.now().toISOString();
    expect(
      (await submitAnswers(tenCorrectAnswers.map((answer) => ({ ...answer, changedAt })))).body
        .scorePct,
    ).toBe(10);
  });

  test('nothing amends the score once the keys were served', async () => {
    await fetchAttempt();
    expect((await submitAnswers(tenCorrectAnswers)).body.scorePct).toBe(10);
  });
});
