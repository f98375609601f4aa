import { AppState, DeviceEventEmitter, NativeModules } from 'react-native';
import { createNetInfoReachability } from './netInfoReachability';

// Registers a fake native module, then loads the library's real JavaScript on top of it.
jest.mock('@react-native-community/netinfo', () => {
  require('react-native').NativeModules.RNCNetInfo = {
    configure: jest.fn(),
    getCurrentState: jest.fn(),
    addListener: jest.fn(),
    removeListeners: jest.fn(),
  };
  return jest.requireActual('@react-native-community/netinfo');
});

const WIFI_STATE = { type: 'wifi', isConnected: true };
const DISCONNECTED_STATE = { type: 'none', isConnected: false };
const PROBE_RETRY_MS = 5000;

let fetchMock;

beforeEach(() => {
  jest.useFakeTimers();
  fetchMock = jest.spyOn(globalThis, 'fetch').mockResolvedValue({ status: 200 });
});

afterEach(() => {
  fetchMock.mockRestore();
  jest.useRealTimers();
});

async function subscribeWithState(nativeState) {
  NativeModules.RNCNetInfo.getCurrentState.mockResolvedValue(nativeState);
  const listener = jest.fn();
  const unsubscribe = createNetInfoReachability('https://api.example.com').subscribe(listener);
  await jest.advanceTimersByTimeAsync(0);
  return { listener, unsubscribe };
}

function emitNativeState(nativeState) {
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', nativeState);
}

test("the probe goes to the backend's health route and nowhere else", async () => {
  await subscribeWithState(WIFI_STATE);
  const urls = new Set(fetchMock.mock.calls.map(([url]) => url));
  expect([...urls]).toEqual(['https://api.example.com/health']);
});

test('the device is online while the probe is pending', async () => {
  fetchMock.mockReturnValue(new Promise(() => {}));
  const { listener } = await subscribeWithState(WIFI_STATE);
  expect(listener).toHaveBeenLastCalledWith(true);
});

test('a failed probe reports offline', async () => {
  fetchMock.mockRejectedValue(new TypeError('Network request failed'));
  const { listener } = await subscribeWithState(WIFI_STATE);
  expect(listener).toHaveBeenLastCalledWith(false);
});

test('a successful retry of the probe reports online', async () => {
  fetchMock.mockRejectedValue(new TypeError('Network request failed'));
  const { listener } = await subscribeWithState(WIFI_STATE);
  fetchMock.mockResolvedValue({ status: 200 });
  await jest.advanceTimersByTimeAsync(PROBE_RETRY_MS);
  expect(listener).toHaveBeenLastCalledWith(true);
});

test('a server error does not report offline', async () => {
  fetchMock.mockResolvedValue({ status: 503 });
  const { listener } = await subscribeWithState(WIFI_STATE);
  expect(listener).toHaveBeenLastCalledWith(true);
});

test("Android's own result reports offline on a network without internet access", async () => {
  const { listener } = await subscribeWithState({ ...WIFI_STATE, isInternetReachable: false });
  expect(listener).toHaveBeenLastCalledWith(false);
});

test('losing the connection reports offline', async () => {
  const { listener } = await subscribeWithState(WIFI_STATE);
  emitNativeState(DISCONNECTED_STATE);
  expect(listener).toHaveBeenLastCalledWith(false);
});

test('returning to the foreground reports a change that happened in the background', async () => {
  const { listener } = await subscribeWithState(DISCONNECTED_STATE);
  NativeModules.RNCNetInfo.getCurrentState.mockResolvedValue(WIFI_STATE);
  const [, handleAppStateChange] = AppState.addEventListener.mock.lastCall;
  handleAppStateChange('active');
  await jest.advanceTimersByTimeAsync(0);
  expect(listener).toHaveBeenLastCalledWith(true);
});

test('an unsubscribed listener receives no change', async () => {
  const { listener, unsubscribe } = await subscribeWithState(WIFI_STATE);
  unsubscribe();
  emitNativeState(DISCONNECTED_STATE);
  expect(listener).not.toHaveBeenCalledWith(false);
});
