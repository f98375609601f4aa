import { launchTestApp } from '../../test/harness';
import { recordServerTime } from './deviceSlice';

const ROUND_TRIP_MS = 10_000;

test.each([
  ['a slow reply does not set the clock back', -9000, 0],
  ['a device clock that is ahead by more than the round trip is corrected', -60_000, -60_000],
  ['a device clock that is behind is corrected even by a slow reply', 5000, 5000],
])('%s', async (_description, measuredOffsetMs, expectedOffsetMs) => {
  const app = await launchTestApp();
  app.dispatch(recordServerTime(Date.now() + measuredOffsetMs, ROUND_TRIP_MS));
  expect(app.getState().device.serverOffsetMs).toBe(expectedOffsetMs);
});
