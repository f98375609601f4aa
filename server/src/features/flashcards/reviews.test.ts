import { randomUUID } from 'node:crypto';
import { flashcardListSchema } from '@droplight/core/contract/flashcards';
import { DAY_MS, getLocalDate } from '@droplight/core/rules/time';
import { beforeEach, describe, expect, test } from 'vitest';
import { createReviewEvent } from '../../../../dev/seed/createReviewEvent.ts';
import { startTestServer } from '../../../test/harness.ts';
import { applyItemChanges, planItemChanges } from '../content/saveItems.ts';
import { listFlashcards } from './listFlashcards.ts';

const server = await startTestServer();
const { db, content } = server.context;
const [card, otherCard, editedCard, retiredCard] = (await listFlashcards(server.context, 'A5'))
  .flashcards;

let learner;
beforeEach(async () => {
  learner = await server.signUpLearner();
  server.clock.advance(10 * DAY_MS);
});

function createEvent(daysAgo, isCorrect = true, reviewedCard = card) {
  const reviewedAt = new Date(server.clock.now() - daysAgo * DAY_MS);
  return createReviewEvent(reviewedCard, { isCorrect, reviewedAt });
}

const postEvents = (...events) => learner.post('/reviews', { events });
const readReviews = async () => (await learner.get('/reviews')).body.reviews;
const addDaysToTime = (time, dayCount) =>
  new Date(Date.parse(time) + dayCount * DAY_MS).toISOString();

describe('GET /flashcards', () => {
  test("lists one area's cards in the shape of the contract", async () => {
    const { flashcards } = flashcardListSchema.parse(
      (await learner.get('/flashcards?area=A6')).body,
    );
    expect(new Set(flashcards.map(({ areaCode }) => areaCode))).toEqual(new Set(['A6']));
  });

  test('lists all areas by default', async () => {
    const { flashcards } = (await learner.get('/flashcards')).body;
    expect(new Set(flashcards.map(({ areaCode }) => areaCode)).size).toBe(8);
  });

  test('refuses an unknown area', async () => {
    expect((await learner.get('/flashcards?area=A9')).status).toBe(400);
  });
});

describe('POST /reviews', () => {
  test('a wrong answer in box 3 gives box 1, due a day after the review', async () => {
    await postEvents(createEvent(9), createEvent(7));
    const wrongEvent = createEvent(3, false);

    const { body } = await postEvents(wrongEvent);

    expect(body.reviews).toEqual([
      {
        flashcardId: card.id,
        box: 1,
        dueAt: addDaysToTime(wrongEvent.reviewedAt, 1),
        lastResult: false,
      },
    ]);
  });

  test('a review sent twice moves the card once', async () => {
    const event = createEvent(1);
    await postEvents(event, event);
    await postEvents(event);
    expect(await readReviews()).toMatchObject([{ box: 2 }]);
  });

  test('a repeated id cannot change the stored answer', async () => {
    const event = createEvent(1, false);
    await postEvents(event);
    await postEvents({ ...event, chosenIndex: card.quiz.correctIndex });
    expect(await readReviews()).toMatchObject([{ box: 1 }]);
  });

  test("a stale device's older miss does not erase newer progress", async () => {
    await postEvents(createEvent(4), createEvent(2));
    await postEvents(createEvent(6, false));
    expect(await readReviews()).toMatchObject([{ box: 3 }]);
  });

  test('concurrent reviews of one card all count', async () => {
    await Promise.all([1, 2, 3, 4].map((daysAgo) => postEvents(createEvent(daysAgo))));
    expect(await readReviews()).toMatchObject([{ box: 5 }]);
  });

  test('a box or result sent by the phone is ignored', async () => {
    await postEvents({ ...createEvent(1, false), box: 5, correct: true });
    expect(await readReviews()).toMatchObject([{ box: 1, lastResult: false }]);
  });

  test("another learner's event with the same id has no effect", async () => {
    const event = createEvent(1);
    const otherLearner = await server.signUpLearner();
    await otherLearner.post('/reviews', { events: [{ ...createEvent(0, false), id: event.id }] });

    await postEvents(event);

    expect(await readReviews()).toMatchObject([{ box: 2 }]);
  });

  test('a time in the future is clamped to now', async () => {
    const { body } = await postEvents(createEvent(-2, false));
    expect(Date.parse(body.reviews[0].dueAt)).toBeLessThanOrEqual(
      server.clock.now().getTime() + DAY_MS,
    );
  });

  test('a time before the account existed is clamped to its creation', async () => {
    const { createdAt } = (await learner.get('/profile')).body;
    const { body } = await postEvents(createEvent(400, false));
    expect(body.reviews[0].dueAt).toBe(addDaysToTime(createdAt, 1));
  });

  test('a review counts toward the streak on its own local date', async () => {
    const event = { ...createEvent(5), timeZone: 'Pacific/Kiritimati' };
    await postEvents(event);
    const { streak } = (await learner.get('/progress')).body;
    expect(streak.lastActiveDate).toBe(getLocalDate(new Date(event.reviewedAt), event.timeZone));
  });

  test('an answer is marked against the revision that was shown', async () => {
    const event = createEvent(1, true, editedCard);
    const [quiz] = await content.getRevisions(db, 'question', [event.quizRevisionId]);
    const edited = { ...quiz.content, correctIndex: (event.chosenIndex + 1) % 4 };
    await applyItemChanges(
      db,
      await planItemChanges(db, [{ kind: 'question', content: edited }]),
      null,
    );

    await postEvents(event);

    expect(await readReviews()).toMatchObject([{ lastResult: true }]);
  });

  test('a review of a card that was since retired is accepted', async () => {
    await server.queryRows('update content_items set active = false where id = $1', [
      retiredCard.id,
    ]);
    expect((await postEvents(createEvent(1, true, retiredCard))).status).toBe(200);
  });

  test('an exam question is not marked as a quiz', async () => {
    const [{ revisionId }] = (await content.getBank(db, 'A5')).examPool;
    const { body } = await postEvents({ ...createEvent(1), quizRevisionId: revisionId });
    expect(body.code).toBe('unknown_question');
  });

  test.each([
    ['an unknown revision', { revisionId: randomUUID() }, 404],
    ["another card's revision", { revisionId: otherCard.revisionId }, 404],
    ["another card's quiz", { quizRevisionId: otherCard.quiz.revisionId }, 400],
    ['a choice out of range', { chosenIndex: 4 }, 400],
    ['a malformed time', { reviewedAt: 'yesterday' }, 400],
    ['an unknown time zone', { timeZone: 'Mars/Olympus' }, 400],
  ])('a batch with %s is refused as a whole', async (_description, fields, expectedStatus) => {
    const { status } = await postEvents(createEvent(2), { ...createEvent(1), ...fields });
    expect(status).toBe(expectedStatus);
    expect(await readReviews()).toEqual([]);
  });

  test.each([
    [0, 400],
    [200, 200],
    [201, 400],
  ])('a batch of %i events returns %i', async (length, expectedStatus) => {
    const events = Array.from({ length }, () => createEvent(1));
    expect((await postEvents(...events)).status).toBe(expectedStatus);
  });
});
