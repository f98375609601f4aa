import { AxiosError } from 'axios';
import { HttpFailure } from '../../../test/fakeServer';
import { createFlashcard, createQuestion } from '../../../test/fixtures';
import { flushAsyncWork, launchTestApp } from '../../../test/harness';
import { reviewCard } from '../cards/reviewCard';
import { setQuestionSaved } from '../questionThunks';
import { selectConnectionMessage } from '../selectConnectionMessage';
import { signOut } from '../session/sessionThunks';
import { flushQueue } from './flushQueue';
import { selectPendingCount, selectRefusedItems, writesRetried } from './queueSlice';

const QUESTION = createQuestion('A5', 0);
const SAVE_ROUTE = `PUT /questions/${QUESTION.id}/saved`;
const SLOW_REPLY_MS = 5000;

let app;
beforeEach(async () => {
  app = await launchTestApp({ routes: { [SAVE_ROUTE]: () => ({}) } });
});

async function queueReviews(count) {
  app.setOnline(false);
  const cards = Array.from({ length: count }, (_, index) => createFlashcard('A5', index));
  await Promise.all(cards.map((card) => app.dispatch(reviewCard(card, 0))));
}

function reconnectAndFlush() {
  app.setOnline(true);
  return app.dispatch(flushQueue());
}

const failRoute = (route, error) => app.server.setRoute(route, () => Promise.reject(error));
const delayRoute = (route, reply) =>
  app.server.setRoute(
    route,
    () => new Promise((resolve) => setTimeout(resolve, SLOW_REPLY_MS, reply)),
  );
const listBatchSizes = () =>
  app.server.listRequests('POST /reviews').map(({ body }) => body.events.length);

test('a write is stored on the device before it is reported as done', async () => {
  await queueReviews(1);
  const keys = [...app.services.storage.entries.keys()];
  expect(keys.filter((key) => key.includes('/queue/'))).toHaveLength(1);
});

test('queued writes are sent after a restart', async () => {
  await queueReviews(3);
  app.setOnline(true);
  await app.restart();
  expect(listBatchSizes()).toEqual([3]);
});

test('reviews are sent in batches of at most 200', async () => {
  await queueReviews(450);
  await reconnectAndFlush();
  expect(listBatchSizes()).toEqual([200, 200, 50]);
});

test('batching keeps the order of reviews and other writes', async () => {
  await queueReviews(2);
  await app.dispatch(setQuestionSaved(QUESTION, true));
  await queueReviews(1);

  await reconnectAndFlush();

  const writes = app.server.requests.filter(({ route }) => !route.startsWith('GET'));
  expect(writes.map(({ route }) => route)).toEqual(['POST /reviews', SAVE_ROUTE, 'POST /reviews']);
});

test.each([
  ['a network error', new AxiosError('Network Error', AxiosError.ERR_NETWORK)],
  ['a timeout', new AxiosError('Timeout', AxiosError.ECONNABORTED)],
  ...[401, 408, 429, 500, 503].map((status) => [`a ${status}`, new HttpFailure(status)]),
])('a write stays queued after %s', async (_description, error) => {
  failRoute('POST /reviews', error);
  await queueReviews(1);
  await reconnectAndFlush();
  expect(selectPendingCount(app.getState())).toBe(1);
});

test('one refused review is set aside and the rest of its batch is sent', async () => {
  const refusedId = createFlashcard('A5', 13).id;
  const acceptedIds = [];
  app.server.setRoute('POST /reviews', ({ body }) => {
    const cardIds = body.events.map(({ flashcardId }) => flashcardId);
    if (cardIds.includes(refusedId)) throw new HttpFailure(404, 'No such card.');
    acceptedIds.push(...cardIds);
    return { reviews: [] };
  });
  await queueReviews(40);

  await reconnectAndFlush();

  expect(acceptedIds).toHaveLength(39);
  expect(selectRefusedItems(app.getState())).toMatchObject([
    { refusal: 'No such card.', write: { event: { flashcardId: refusedId } } },
  ]);
});

test('a refused write is sent again only after a retry', async () => {
  failRoute('POST /reviews', new HttpFailure(400));
  await queueReviews(1);
  await reconnectAndFlush();
  await reconnectAndFlush();
  expect(listBatchSizes()).toEqual([1]);

  app.dispatch(writesRetried(selectRefusedItems(app.getState())));
  await reconnectAndFlush();

  expect(listBatchSizes()).toEqual([1, 1]);
});

test('a write that replaces one in flight is still sent', async () => {
  delayRoute(SAVE_ROUTE, {});
  await app.dispatch(setQuestionSaved(QUESTION, true));
  await app.dispatch(setQuestionSaved(QUESTION, false));

  await jest.advanceTimersByTimeAsync(3 * SLOW_REPLY_MS);

  expect(app.server.listRequests(SAVE_ROUTE).map(({ body }) => body.isSaved)).toEqual([
    true,
    false,
  ]);
});

test('a query is not reloaded while a write that affects it is still pending', async () => {
  const otherQuestion = createQuestion('A5', 1);
  failRoute(`PUT /questions/${otherQuestion.id}/saved`, new HttpFailure(503));
  app.setOnline(false);
  await app.dispatch(setQuestionSaved(QUESTION, true));
  await app.dispatch(setQuestionSaved(otherQuestion, true));
  app.server.requests = [];

  await reconnectAndFlush();
  await flushAsyncWork();

  expect(app.server.listRequests('GET /question-history')).toEqual([]);
});

test('sign-out waits for a flush that is already running', async () => {
  delayRoute('POST /reviews', { reviews: [] });
  await app.dispatch(reviewCard(createFlashcard('A5', 0), 0));

  void app.dispatch(signOut());
  await flushAsyncWork();
  expect(app.server.listRequests('POST /auth/sign-out')).toHaveLength(0);

  await jest.advanceTimersByTimeAsync(SLOW_REPLY_MS);
  expect(app.server.listRequests('POST /auth/sign-out')).toHaveLength(1);
});

test('the connection message counts the items that wait', async () => {
  await queueReviews(3);
  expect(selectConnectionMessage(app.getState())).toBe("You're offline · 3 items waiting to sync");
});

test('sign-out does not wait for the server after a failed flush', async () => {
  failRoute('POST /reviews', new AxiosError('Timeout', AxiosError.ECONNABORTED));
  delayRoute('POST /auth/sign-out', {});
  await app.dispatch(reviewCard(createFlashcard('A5', 0), 0));

  void app.dispatch(signOut());
  await flushAsyncWork();

  expect(app.getState().session.status).toBe('signedOut');
});
