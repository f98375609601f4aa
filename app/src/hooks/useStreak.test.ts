import { addDays, DAY_MS, getLocalDate } from '@droplight/core/rules/time';
import { act, renderHook } from '@testing-library/react-native';
import { HttpFailure } from '../../test/fakeServer';
import { createFlashcard } from '../../test/fixtures';
import { emitAppState, flushAsyncWork, launchTestApp } from '../../test/harness';
import { getDeviceTimeZone } from '../services/timeZone';
import { reviewCard } from '../store/cards/reviewCard';
import { flushQueue } from '../store/queue/flushQueue';
import { useStreak } from './useStreak';

/** Renders the hook offline, for a learner whose only activity was yesterday. */
async function renderOfflineStreak() {
  const timeZone = getDeviceTimeZone();
  const activityDays = [{ localDate: addDays(getLocalDate(Date.now(), timeZone), -1), timeZone }];
  const app = await launchTestApp({ routes: { 'GET /progress': () => ({ activityDays }) } });
  app.setOnline(false);
  return { app, ...renderHook(useStreak, { wrapper: app.wrapper }) };
}

function dispatchAndFlush(app, action) {
  return act(async () => {
    await app.dispatch(action);
    await flushAsyncWork();
  });
}

test('a queued card review extends the streak offline', async () => {
  const { app, result } = await renderOfflineStreak();
  await dispatchAndFlush(app, reviewCard(createFlashcard('A5', 0), 0));
  expect(result.current).toMatchObject({ current: 2, isActiveToday: true });
});

test('an acknowledged review still counts when the progress reload fails', async () => {
  const { app, result } = await renderOfflineStreak();
  await dispatchAndFlush(app, reviewCard(createFlashcard('A5', 0), 0));
  app.server.isReachable = true;
  app.server.setRoute('GET /progress', () => Promise.reject(new HttpFailure(503)));

  await dispatchAndFlush(app, flushQueue());

  expect(result.current.current).toBe(2);
});

test('returning to the foreground after a missed day resets the streak offline', async () => {
  const { result } = await renderOfflineStreak();

  jest.setSystemTime(Date.now() + DAY_MS);
  act(() => emitAppState('active'));

  expect(result.current).toMatchObject({ current: 0, best: 1 });
});
