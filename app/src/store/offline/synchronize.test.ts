import { HttpFailure } from '../../../test/fakeServer';
import { AREAS } from '../../../test/fixtures';
import { flushAsyncWork, launchTestApp } from '../../../test/harness';
import { selectDownloadedAreaCount } from './offlineQueries';
import { synchronizeData } from './synchronize';

const listRequestedDecks = (app) =>
  app.server.listRequests('GET /flashcards').map(({ params }) => params.area);

async function synchronizeAgain(app) {
  app.server.requests = [];
  await app.dispatch(synchronizeData());
  await flushAsyncWork();
}

test('every area is downloaded once after sign-in', async () => {
  const app = await launchTestApp();
  expect(listRequestedDecks(app).sort()).toEqual(AREAS.map(({ code }) => code));
});

test('other areas are not requested while a target area is downloading', async () => {
  const app = await launchTestApp({ routes: { 'GET /flashcards': () => new Promise(() => {}) } });
  expect(listRequestedDecks(app)).toEqual(['A5']);
});

test('a restart does not download unchanged content', async () => {
  const app = await launchTestApp();
  app.server.requests = [];
  await app.restart();
  expect(listRequestedDecks(app)).toEqual([]);
});

test('only an area whose content version changed is downloaded again', async () => {
  const app = await launchTestApp();
  const areas = AREAS.map((area) => (area.code === 'A3' ? { ...area, contentVersion: 2 } : area));
  app.server.setRoute('GET /areas', () => ({ areas }));

  await synchronizeAgain(app);

  expect(listRequestedDecks(app)).toEqual(['A3']);
});

test('a failed download is repeated by the next synchronization', async () => {
  const app = await launchTestApp({
    routes: { 'GET /flashcards': () => Promise.reject(new HttpFailure(503)) },
  });
  expect(selectDownloadedAreaCount(app.getState())).toBe(0);
  app.server.setRoute('GET /flashcards', () => ({ contentVersion: 1, flashcards: [] }));

  await synchronizeAgain(app);

  expect(selectDownloadedAreaCount(app.getState())).toBe(8);
});

test('restored content stays cached during a long offline session', async () => {
  const app = await launchTestApp();
  app.setOnline(false);
  await app.restart();

  await jest.advanceTimersByTimeAsync(3_600_000);

  expect(selectDownloadedAreaCount(app.getState())).toBe(8);
});
