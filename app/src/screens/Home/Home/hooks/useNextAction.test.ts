import { renderHook } from '@testing-library/react-native';
import { HttpFailure } from '../../../../../test/fakeServer';
import { launchTestApp } from '../../../../../test/harness';
import { useNextAction } from './useNextAction';

async function renderNextAction(handleReviewsRequest) {
  const app = await launchTestApp({ routes: { 'GET /reviews': handleReviewsRequest } });
  return renderHook(() => useNextAction(['A5']), { wrapper: app.wrapper }).result.current;
}

test('there is no action while the first download is pending', async () => {
  expect(await renderNextAction(() => new Promise(() => {}))).toBeNull();
});

test('a failed download still leaves an action', async () => {
  const action = await renderNextAction(() => Promise.reject(new HttpFailure(503)));
  expect(action).toEqual({ type: 'warmup', areaCode: 'A5' });
});
