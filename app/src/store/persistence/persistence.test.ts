import { HttpFailure } from '../../../test/fakeServer';
import { createFlashcard, CREDENTIALS } from '../../../test/fixtures';
import { flushAsyncWork, launchTestApp } from '../../../test/harness';
import { reviewCard } from '../cards/reviewCard';
import { selectStudyCards } from '../cards/selectStudyCards';
import { synchronizeData } from '../offline/synchronize';
import { selectPendingCount } from '../queue/queueSlice';
import { selectConnectionMessage } from '../selectConnectionMessage';
import { selectAppStage } from '../session/selectAppStage';
import { signInWithTokens, signOut } from '../session/sessionThunks';

const CARD = createFlashcard('A5', 0);

async function launchWithQueuedReview(options) {
  const app = await launchTestApp(options);
  app.setOnline(false);
  await app.dispatch(reviewCard(CARD, 0));
  return app;
}

async function signIn(app, profileId) {
  app.setOnline(true);
  app.server.setRoute('GET /auth/session', () => ({ profileId, idPrefix: CREDENTIALS.idPrefix }));
  await app.dispatch(signInWithTokens(CREDENTIALS));
  await flushAsyncWork();
}

test('a cold start with no network opens signed in', async () => {
  const app = await launchWithQueuedReview();
  await app.restart();
  expect(selectAppStage(app.getState())).toBe('main');
});

test.each(['', 'x'])('a deck over 2 MB is read back intact, with prefix "%s"', async (prefix) => {
  // One of the two prefixes puts a surrogate pair across a chunk boundary.
  const explanation = prefix + '🔧'.repeat(600_000);
  const getDeck = ({ params }) => ({
    contentVersion: 1,
    flashcards: params.area === 'A5' ? [{ ...CARD, explanation }] : [],
  });
  const app = await launchWithQueuedReview({ routes: { 'GET /flashcards': getDeck } });

  await app.restart();

  expect(selectStudyCards(app.getState())[0].explanation === explanation).toBe(true);
  expect(selectPendingCount(app.getState())).toBe(1);
});

test('a corrupt entry does not prevent the queue from loading', async () => {
  const app = await launchWithQueuedReview();
  const { entries } = app.services.storage;
  const deckKey = [...entries.keys()].find((key) => key.includes('getDeck'));
  entries.set(deckKey, '{"flashcards": [');

  await app.restart();

  expect(selectPendingCount(app.getState())).toBe(1);
});

test('a failed storage write is reported until a later write succeeds', async () => {
  const app = await launchWithQueuedReview();
  const writeSpy = jest.spyOn(app.services.storage, 'writeEntries');
  writeSpy.mockRejectedValue(new Error('Disk full'));
  await app.dispatch(reviewCard(CARD, 0));
  expect(selectConnectionMessage(app.getState())).toMatch("Can't save on this phone");

  writeSpy.mockRestore();
  await app.dispatch(reviewCard(CARD, 0));
  await app.restart();

  expect(selectConnectionMessage(app.getState())).toMatch('3 items waiting');
});

test('signing out with an empty queue erases the stored data', async () => {
  const app = await launchTestApp();
  await app.dispatch(signOut());
  await flushAsyncWork();
  expect(app.services.storage.entries.size).toBe(0);
});

test('writes left by an offline sign-out are sent when that learner signs in again', async () => {
  const app = await launchWithQueuedReview();
  await app.dispatch(signOut());
  await signIn(app, CREDENTIALS.profileId);
  expect(app.server.listRequests('POST /reviews')).toHaveLength(1);
});

test("one learner's writes are never sent for another", async () => {
  const app = await launchWithQueuedReview();
  await app.dispatch(signOut());
  await signIn(app, 'another-profile');
  expect(app.server.listRequests('POST /reviews')).toEqual([]);
});

test('an expired session keeps the queue for the next sign-in', async () => {
  const refuseRequest = () => Promise.reject(new HttpFailure(401));
  const app = await launchWithQueuedReview({
    routes: { 'POST /reviews': refuseRequest, 'POST /auth/refresh': refuseRequest },
  });
  app.setOnline(true);
  await app.dispatch(synchronizeData());
  await flushAsyncWork();
  expect(selectAppStage(app.getState())).toBe('entry');

  const acceptReviews = jest.fn(() => ({ reviews: [] }));
  app.server.setRoute('POST /reviews', acceptReviews);
  await signIn(app, CREDENTIALS.profileId);

  expect(acceptReviews).toHaveBeenCalledTimes(1);
});
