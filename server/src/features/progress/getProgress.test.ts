import { DAY_MS, HOUR_MS } from '@droplight/core/rules/time';
import { beforeEach, describe, expect, test } from 'vitest';
import { completeTest } from '../../../../dev/seed/completeTest.ts';
import { seedProPlan } from '../../../../dev/seed/seedProPlan.ts';
import { shiftClock } from '../../../../dev/seed/shiftClock.ts';
import { startTestServer } from '../../../test/harness.ts';
import { cardReviews } from '../flashcards/tables.ts';

const server = await startTestServer();
const { context } = server;
let learner;

// Each test starts at 06:00 UTC, which is still the previous date in Los Angeles.
beforeEach(async () => {
  server.clock.advance(DAY_MS - (server.clock.now().getTime() % DAY_MS) + 6 * HOUR_MS);
  learner = await server.signUpLearner();
});

function submitTest({ areaCode = 'A6', kind = 'warmup', daysAgo = 0, ...performance } = {}) {
  const pastContext = shiftClock(context, -daysAgo * DAY_MS);
  const request = { areaCode, kind };
  return completeTest(pastContext, learner.profileId, request, { accuracy: 1, ...performance });
}

/** Puts every card of the area in `box`, and returns the cards. */
async function setCardBoxes(areaCode, box) {
  const { flashcards } = await context.content.getBank(context.db, areaCode);
  const review = { profileId: learner.profileId, box, dueAt: new Date(), lastResult: true };
  await context.db
    .insert(cardReviews)
    .values(flashcards.map(({ itemId }) => ({ ...review, flashcardId: itemId })));
  return flashcards;
}

const fetchProgress = async (timeZone = 'UTC') =>
  (await learner.get('/progress', { 'x-time-zone': timeZone })).body;
const fetchArea = async (code) =>
  (await fetchProgress()).areas.find(({ areaCode }) => areaCode === code);

describe('streak', () => {
  test('tests on consecutive days extend it', async () => {
    for (const daysAgo of [2, 1, 1]) await submitTest({ daysAgo });
    expect((await fetchProgress()).streak).toMatchObject({ current: 2, best: 2 });
  });

  test('a missed day resets it to 0', async () => {
    await submitTest({ daysAgo: 2 });
    expect((await fetchProgress()).streak).toMatchObject({ current: 0, best: 1 });
  });

  test('a late submit fills the gap on the date of the work', async () => {
    await submitTest();
    server.clock.advance(DAY_MS);
    const { body: queued } = await learner.post('/attempts', { areaCode: 'A5', kind: 'warmup' });
    server.clock.advance(DAY_MS);
    await submitTest();

    await learner.post(`/attempts/${queued.id}/submit`, {
      answers: [],
      submittedAt: queued.startedAt,
    });

    expect((await fetchProgress()).streak.current).toBe(3);
  });

  test("today is the date in the request's time zone", async () => {
    const timeZone = 'America/Los_Angeles';
    await submitTest({ daysAgo: 1, timeZone });
    server.clock.advance(3 * HOUR_MS);
    expect((await fetchProgress(timeZone)).streak.current).toBe(0);
  });

  test('an abandoned attempt does not count', async () => {
    const { body } = await learner.post('/attempts', { areaCode: 'A5', kind: 'warmup' });
    await learner.post(`/attempts/${body.id}/abandon`);
    expect(await fetchProgress()).toMatchObject({
      streak: { current: 0 },
      totals: { attemptCount: 0 },
    });
  });
});

describe('readiness', () => {
  test('it is null after only a warm-up', async () => {
    await submitTest();
    expect((await fetchArea('A6')).readinessPct).toBeNull();
  });

  test('it uses the mean of the last three full tests', async () => {
    await seedProPlan(context, learner.profileId);
    for (const accuracy of [0, 0.6, 0.7, 0.8]) await submitTest({ kind: 'full', accuracy });
    expect(await fetchArea('A6')).toMatchObject({ fullTestMeanPct: 70, readinessPct: 49 });
  });

  test.each([
    [3, 56],
    [4, 86],
  ])('80 on a full test with every card in box %i gives %i', async (box, expected) => {
    await submitTest({ kind: 'full', accuracy: 0.8 });
    await setCardBoxes('A6', box);
    expect((await fetchArea('A6')).readinessPct).toBe(expected);
  });

  test('a retired card leaves both card counts', async () => {
    const [retired, ...active] = await setCardBoxes('A2', 5);

    await server.queryRows('update content_items set active = false where id = $1', [
      retired.itemId,
    ]);
    await server.queryRows('update areas set content_version = content_version + 1');

    expect(await fetchArea('A2')).toMatchObject({
      masteredCardCount: active.length,
      cardCount: active.length,
    });
  });
});

test('many warm-ups do not displace a full test from the scores', async () => {
  await submitTest({ kind: 'full', daysAgo: 1 });
  for (let count = 0; count < 14; count += 1) await submitTest();

  const { scores } = await fetchArea('A6');

  expect(scores.map(({ kind }) => kind)).toEqual(['full', ...Array(12).fill('warmup')]);
});

test("totals count only the learner's own tests", async () => {
  const other = await server.signUpLearner();
  await completeTest(context, other.profileId, { areaCode: 'A6', kind: 'warmup' }, { accuracy: 1 });
  await submitTest({ accuracy: 0.6 });
  expect((await fetchProgress()).totals).toMatchObject({ attemptCount: 1, correctAnswerCount: 3 });
});

test('an unknown time zone is refused', async () => {
  expect((await learner.get('/progress', { 'x-time-zone': 'Not/AZone' })).status).toBe(400);
});

test('progress requires a session', async () => {
  expect((await server.anonymous.get('/progress')).status).toBe(401);
});
