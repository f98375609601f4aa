import { HttpFailure } from '../../../test/fakeServer';
import { createFlashcard } from '../../../test/fixtures';
import { flushAsyncWork, launchTestApp } from '../../../test/harness';
import { reviewCard } from '../cards/reviewCard';
import { flushQueue } from '../queue/flushQueue';
import { selectAppStage } from '../session/selectAppStage';
import { accountApi } from './accountApi';
import { changeSettings, deleteAccount } from './settingsApi';

const getCachedProfile = (app) => accountApi.endpoints.getProfile.select()(app.getState()).data;
const createFailingRoute = (status) => () => Promise.reject(new HttpFailure(status));

describe('changeSettings', () => {
  test('an offline change still shows after a restart', async () => {
    const app = await launchTestApp();
    app.setOnline(false);
    await app.dispatch(changeSettings({ examDate: '2030-05-01' }));
    await app.restart();
    expect(getCachedProfile(app).examDate).toBe('2030-05-01');
  });

  test('only the last value of each setting is sent', async () => {
    const app = await launchTestApp();
    app.setOnline(false);
    await app.dispatch(changeSettings({ reminderTime: '06:00' }));
    await app.dispatch(changeSettings({ reminderOn: true }));
    await app.dispatch(changeSettings({ reminderTime: '07:00' }));

    app.setOnline(true);
    await app.dispatch(flushQueue());

    expect(app.server.listRequests('PATCH /profile').map(({ body }) => body)).toEqual([
      { reminderOn: true },
      { reminderTime: '07:00' },
    ]);
  });

  test('a profile that loads while a change is queued does not undo it', async () => {
    const app = await launchTestApp({ routes: { 'PATCH /profile': createFailingRoute(503) } });
    await app.dispatch(changeSettings({ reminderOn: true }));

    app.dispatch(accountApi.util.invalidateTags(['Profile']));
    await flushAsyncWork();

    expect(getCachedProfile(app).reminderOn).toBe(true);
  });

  test('a refused change is undone', async () => {
    const app = await launchTestApp({ routes: { 'PATCH /profile': createFailingRoute(400) } });
    await app.dispatch(changeSettings({ reminderOn: true }));
    await flushAsyncWork();
    expect(getCachedProfile(app).reminderOn).toBe(false);
  });
});

describe('deleteAccount', () => {
  test('erases the session, the cache and the queue', async () => {
    const app = await launchTestApp({
      routes: { 'DELETE /account': () => ({}), 'POST /reviews': createFailingRoute(503) },
    });
    await app.dispatch(reviewCard(createFlashcard('A5', 0), 0));

    await app.dispatch(deleteAccount());
    await flushAsyncWork();

    expect(app.services.storage.entries.size).toBe(0);
    expect(await app.services.tokenVault.load()).toBeNull();
  });

  test('erases the stored data when the account is already gone', async () => {
    const app = await launchTestApp({
      routes: {
        'DELETE /account': createFailingRoute(401),
        'POST /auth/refresh': createFailingRoute(401),
      },
    });
    await expect(app.dispatch(deleteAccount())).rejects.toMatchObject({ status: 401 });
    await flushAsyncWork();
    expect(app.services.storage.entries.size).toBe(0);
  });

  test('leaves the learner signed in when the server is unreachable', async () => {
    const app = await launchTestApp();
    app.setOnline(false);
    await expect(app.dispatch(deleteAccount())).rejects.toMatchObject({ code: 'network_error' });
    expect(selectAppStage(app.getState())).toBe('main');
  });
});
