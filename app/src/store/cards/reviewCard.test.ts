import { scheduleCard } from '@droplight/core/rules/flashcards';
import { DAY_MS } from '@droplight/core/rules/time';
import { createFlashcard } from '../../../test/fixtures';
import { flushAsyncWork, launchTestApp } from '../../../test/harness';
import { synchronizeData } from '../offline/synchronize';
import { reviewCard } from './reviewCard';
import { selectReviewsByCardId } from './selectStudyCards';

const CARD = createFlashcard('A5', 0);
const CORRECT_INDEX = CARD.quiz.correctIndex;

const getBox = (app) => selectReviewsByCardId(app.getState()).get(CARD.id)?.box;

function replyWithBoxFour({ body }) {
  const reviewedAt = new Date(body.events[0].reviewedAt);
  return {
    reviews: [scheduleCard({ box: 3 }, { flashcardId: CARD.id, correct: true, reviewedAt })],
  };
}

test('an offline review moves the card, and still shows after a restart', async () => {
  const app = await launchTestApp();
  app.setOnline(false);
  await app.dispatch(reviewCard(CARD, CORRECT_INDEX));
  await app.restart();
  expect(getBox(app)).toBe(2);
});

test("the server's box replaces the phone's prediction", async () => {
  const app = await launchTestApp({ routes: { 'POST /reviews': replyWithBoxFour } });
  await app.dispatch(reviewCard(CARD, CORRECT_INDEX));
  await flushAsyncWork();
  expect(getBox(app)).toBe(4);
});

test('a review list that predates an acknowledged review does not undo it', async () => {
  const app = await launchTestApp({ routes: { 'POST /reviews': replyWithBoxFour } });
  await app.dispatch(reviewCard(CARD, CORRECT_INDEX));

  await app.dispatch(synchronizeData());
  await flushAsyncWork();

  expect(getBox(app)).toBe(4);
});

test.each([-2, 2])("a phone clock %i days off reports the server's time", async (dayCount) => {
  const app = await launchTestApp();
  app.server.clockOffsetMs = dayCount * DAY_MS;
  await app.dispatch(synchronizeData());
  const expectedTime = new Date(Date.now() + dayCount * DAY_MS).toISOString();

  await app.dispatch(reviewCard(CARD, CORRECT_INDEX));
  await flushAsyncWork();

  expect(app.server.listRequests('POST /reviews')[0].body.events[0].reviewedAt).toBe(expectedTime);
});

test('reviews of one card stay in order when the phone clock goes back offline', async () => {
  const app = await launchTestApp();
  app.setOnline(false);
  await app.dispatch(reviewCard(CARD, CORRECT_INDEX));
  jest.setSystemTime(Date.now() - DAY_MS);

  await app.dispatch(reviewCard(CARD, CORRECT_INDEX));

  expect(getBox(app)).toBe(3);
});
