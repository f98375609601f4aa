import { act, renderHook, screen } from '@testing-library/react-native';
import { HttpFailure } from '../../test/fakeServer';
import { createFlashcard } from '../../test/fixtures';
import { emitAppState, flushAsyncWork, launchTestApp } from '../../test/harness';
import { reviewCard } from '../store/cards/reviewCard';
import { selectDownloadedAreaCount } from '../store/offline/offlineQueries';
import { selectPendingCount } from '../store/queue/queueSlice';
import { useBackgroundSync } from './useBackgroundSync';

const RETRY_INTERVAL_MS = 10_000;
const REFUSING_ROUTES = {
  'POST /reviews': () => Promise.reject(new HttpFailure(404, 'No such card.')),
};

async function mountWithQueuedReview(routes) {
  const app = await launchTestApp({ routes });
  app.setOnline(false);
  await app.dispatch(reviewCard(createFlashcard('A5', 0), 0));
  renderHook(useBackgroundSync, { wrapper: app.wrapper });
  return app;
}

test('the queue is sent on reconnect', async () => {
  const app = await mountWithQueuedReview();
  act(() => app.setOnline(true));
  await act(flushAsyncWork);
  expect(selectPendingCount(app.getState())).toBe(0);
});

test('the queue is sent on return to the foreground', async () => {
  const app = await mountWithQueuedReview();
  app.server.isReachable = true;
  act(() => emitAppState('active'));
  await act(flushAsyncWork);
  expect(selectPendingCount(app.getState())).toBe(0);
});

test('the queue is retried although reachability still reports offline', async () => {
  const app = await mountWithQueuedReview();
  app.server.isReachable = true;
  await act(() => jest.advanceTimersByTimeAsync(RETRY_INTERVAL_MS));
  expect(selectPendingCount(app.getState())).toBe(0);
});

test('a failed download is retried without any user action', async () => {
  const app = await launchTestApp({
    routes: { 'GET /flashcards': () => Promise.reject(new HttpFailure(503)) },
  });
  renderHook(useBackgroundSync, { wrapper: app.wrapper });
  app.server.setRoute('GET /flashcards', () => ({ contentVersion: 1, flashcards: [] }));

  await act(() => jest.advanceTimersByTimeAsync(RETRY_INTERVAL_MS));

  expect(selectDownloadedAreaCount(app.getState())).toBe(8);
});

test("a refusal shows the server's message", async () => {
  const app = await mountWithQueuedReview(REFUSING_ROUTES);
  act(() => app.setOnline(true));
  await act(flushAsyncWork);
  expect(screen.getByText('No such card.')).toBeOnTheScreen();
});

test('a refusal from an earlier launch is not announced again', async () => {
  const app = await launchTestApp({ routes: REFUSING_ROUTES });
  await app.dispatch(reviewCard(createFlashcard('A5', 0), 0));
  await flushAsyncWork();
  await app.restart();

  renderHook(useBackgroundSync, { wrapper: app.wrapper });

  expect(screen.queryByText('No such card.')).toBeNull();
});

test('a failed refresh of cached data is retried, without the queries that succeeded', async () => {
  const app = await launchTestApp();
  app.server.setRoute('GET /attempts/summary', () => Promise.reject(new HttpFailure(503)));
  await app.restart();
  renderHook(useBackgroundSync, { wrapper: app.wrapper });
  app.server.requests = [];

  await act(() => jest.advanceTimersByTimeAsync(RETRY_INTERVAL_MS));

  expect(app.server.requests.map(({ route }) => route)).toEqual(['GET /attempts/summary']);
});
