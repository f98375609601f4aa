import { DAY_MS, SECOND_MS } from '@droplight/core/rules/time';
import { act, renderHook } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { flushAsyncWork, launchTestApp } from '../../test/harness';
import { synchronizeData } from '../store/offline/synchronize';
import { useAchievementNotices } from './useAchievementNotices';

const createEarned = (title, ageMs = 0) => ({
  id: title,
  title,
  earnedAt: new Date(Date.now() - ageMs).toISOString(),
});

/** Loads each achievement list in turn and returns the notices that were announced. */
async function collectNotices(initialAchievements, ...laterLists) {
  const app = await launchTestApp({
    routes: { 'GET /progress': () => ({ achievements: initialAchievements }) },
  });
  AccessibilityInfo.announceForAccessibility.mockClear();
  renderHook(useAchievementNotices, { wrapper: app.wrapper });

  for (const achievements of laterLists) {
    app.server.setRoute('GET /progress', () => ({ achievements }));
    await act(() => Promise.all([app.dispatch(synchronizeData()), flushAsyncWork()]));
    await act(() => jest.advanceTimersByTimeAsync(10 * SECOND_MS));
  }
  return AccessibilityInfo.announceForAccessibility.mock.calls.flat();
}

test('each new achievement is announced once', async () => {
  const first = createEarned('First Start');
  const second = createEarned('Full Week');
  expect(await collectNotices([], [first], [first], [first, second])).toEqual([
    'Achievement earned: First Start',
    'Achievement earned: Full Week',
  ]);
});

test('achievements earned together share one notice', async () => {
  const earned = [createEarned('First Start'), createEarned('Clean Sweep')];
  expect(await collectNotices([], earned)).toEqual(['Achievements earned: First Start and 1 more']);
});

test('achievements in the first load are not announced', async () => {
  const earned = [createEarned('First Start')];
  expect(await collectNotices(earned, earned)).toEqual([]);
});

test('an achievement earned a day ago on another phone is not announced', async () => {
  expect(await collectNotices([], [createEarned('First Start', DAY_MS)])).toEqual([]);
});
