import { randomUUID } from 'node:crypto';
import { DAY_MS, HOUR_MS } from '@droplight/core/rules/time';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createReviewEvent } from '../../../../dev/seed/createReviewEvent.ts';
import { startTestServer } from '../../../test/harness.ts';
import { listFlashcards } from './listFlashcards.ts';

// The five days before it include the start of daylight saving in both zones.
const NOW = new Date('2027-03-16T18:00:00Z');
const HISTORY_HOURS = 5 * 24;
const DEVICE_TIME_ZONES = ['America/New_York', 'America/Los_Angeles'];

const server = await startTestServer({ clock: { now: () => NOW } });
const cards = (await listFlashcards(server.context, 'A5')).flashcards.slice(0, 3);
const questions = (
  await server.context.content.getBank(server.context.db, 'A5')
).practicePool.slice(0, 5);

const activityFields = { deviceIndex: fc.nat(1), hoursAgo: fc.nat(HISTORY_HOURS) };
const activitiesArbitrary = fc.array(
  fc.oneof(
    {
      weight: 3,
      arbitrary: fc.record({
        ...activityFields,
        cardIndex: fc.nat(cards.length - 1),
        isCorrect: fc.boolean(),
      }),
    },
    {
      weight: 1,
      arbitrary: fc.record({
        ...activityFields,
        choices: fc.tuple(...questions.map(() => fc.nat(3))),
      }),
    },
  ),
  { minLength: 6, maxLength: 16 },
);
const syncStepsArbitrary = fc.array(
  fc.record({
    deviceIndex: fc.nat(1),
    batchSize: fc.integer({ min: 1, max: 4 }),
    isReplyLost: fc.boolean(),
  }),
  { minLength: 4, maxLength: 24 },
);

/** Returns the writes that a phone queues for one card review or one warm-up. */
function createWrites({ deviceIndex, hoursAgo, cardIndex, isCorrect, choices }, activityIndex) {
  const time = new Date(NOW - hoursAgo * HOUR_MS);
  const timeZone = DEVICE_TIME_ZONES[deviceIndex];
  if (!choices) {
    // Ids break ties between equal times, so both learners must use the same ones.
    const id = `00000000-0000-4000-8000-${String(activityIndex).padStart(12, '0')}`;
    const event = createReviewEvent(cards[cardIndex], { isCorrect, reviewedAt: time, timeZone });
    return [{ deviceIndex, event: { ...event, id } }];
  }

  const id = randomUUID();
  const revisionIds = questions.map(({ revisionId }) => revisionId);
  const answers = questions.map((question, index) => ({
    questionId: question.id,
    chosenIndex: choices[index],
    changedAt: time,
  }));
  return [
    {
      deviceIndex,
      url: '/attempts',
      body: { id, areaCode: 'A5', kind: 'warmup', revisionIds, startedAt: time },
    },
    { deviceIndex, url: `/attempts/${id}/submit`, body: { answers, submittedAt: time, timeZone } },
  ];
}

async function createLearnerWithWrites(activities) {
  const learner = await server.signUpLearner();
  await server.queryRows('update profiles set created_at = $2 where id = $1', [
    learner.profileId,
    new Date(NOW - 30 * DAY_MS),
  ]);
  const writes = activities
    .toSorted((left, right) => right.hoursAgo - left.hoursAgo)
    .flatMap(createWrites);
  return { learner, writes };
}

/** Sends the head of `queue`, and removes it unless the reply is lost. */
async function sendNextBatch(learner, queue, { batchSize = 1, isReplyLost = false } = {}) {
  const [write] = queue;
  if (!write) return;
  const events = [];
  while (events.length < batchSize && queue[events.length]?.event)
    events.push(queue[events.length].event);

  const { status } = await (write.event
    ? learner.post('/reviews', { events })
    : learner.post(write.url, write.body));

  expect(status).toBe(200);
  if (!isReplyLost) queue.splice(0, Math.max(events.length, 1));
}

async function drainQueue(learner, queue) {
  while (queue.length > 0) await sendNextBatch(learner, queue);
}

async function readLearnerState(learner) {
  const { streak, totals } = (
    await learner.get('/progress', { 'x-time-zone': DEVICE_TIME_ZONES[0] })
  ).body;
  const scores = await server.queryRows(
    'select submitted_at, score_pct, status from attempts where profile_id = $1 order by 1, 2',
    [learner.profileId],
  );
  return { streak, totals, scores, reviews: (await learner.get('/reviews')).body.reviews };
}

async function syncOnceInOrder(activities) {
  const { learner, writes } = await createLearnerWithWrites(activities);
  await drainQueue(learner, writes);
  return readLearnerState(learner);
}

async function syncFromTwoDevices(activities, steps) {
  const { learner, writes } = await createLearnerWithWrites(activities);
  const queues = DEVICE_TIME_ZONES.map((_timeZone, index) =>
    writes.filter(({ deviceIndex }) => deviceIndex === index),
  );
  for (const step of steps) await sendNextBatch(learner, queues[step.deviceIndex], step);
  await Promise.all(queues.map((queue) => drainQueue(learner, queue)));
  return readLearnerState(learner);
}

test('any order, repetition or interruption of sync gives the same boxes, scores and streak', async () => {
  await fc.assert(
    fc.asyncProperty(activitiesArbitrary, syncStepsArbitrary, async (activities, steps) => {
      const expected = await syncOnceInOrder(activities);
      expect(expected.streak.best).toBeGreaterThan(0);
      expect(await syncFromTwoDevices(activities, steps)).toEqual(expected);
    }),
    { seed: 20270316, numRuns: 30 },
  );
});
