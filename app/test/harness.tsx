import { AppState } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { NoticeHost } from '../src/components/organisms/NoticeHost';
import { ServicesContext } from '../src/hooks/useServices';
import { reachabilityChanged } from '../src/store/connectionSlice';
import { createAppStore } from '../src/store/createAppStore';
import { restoreSession } from '../src/store/session/sessionThunks';
import { createFakeServer } from './fakeServer';
import { CREDENTIALS } from './fixtures';
import {
  createMemoryReminders,
  createMemoryStorage,
  createMemoryTokenVault,
} from './memoryServices';

const SAFE_AREA_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
};

// Importing the harness enables fake timers. Advance them with `jest.advanceTimersByTimeAsync`.
jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

/** Runs pending promises, storage writes and batched store notifications to completion. */
export function flushAsyncWork() {
  return jest.advanceTimersByTimeAsync(50);
}

/** Notifies the app's `AppState` listeners, with "active" or "background". */
export function emitAppState(status) {
  const { calls, results } = AppState.addEventListener.mock;
  for (const [index, [, listener]] of calls.entries()) {
    const isRemoved = results[index].value.remove.mock.calls.length > 0;
    if (!isRemoved) listener(status);
  }
}

/**
 * Launches the real store on in-memory services, signed in unless `credentials` is null, and waits
 * for its first synchronization. `routes` and `services` replace or add to the defaults.
 */
export async function launchTestApp({ routes, services, credentials = CREDENTIALS } = {}) {
  const server = createFakeServer(routes);

  const app = {
    server,
    store: null,
    services: {
      apiUrl: 'http://localhost',
      httpAdapter: server.adapter,
      tokenVault: createMemoryTokenVault(credentials),
      storage: createMemoryStorage(),
      reminders: createMemoryReminders(),
      DateTimePicker: () => null,
      ...services,
    },
    dispatch: (action) => app.store.dispatch(action),
    getState: () => app.store.getState(),

    setOnline(isOnline) {
      server.isReachable = isOnline;
      app.dispatch(reachabilityChanged(isOnline));
    },

    /** Simulates a cold start: a new store on the same services. */
    async restart() {
      app.store = createAppStore(app.services);
      app.setOnline(server.isReachable);
      await app.dispatch(restoreSession());
      await flushAsyncWork();
    },

    /** The `wrapper` option of `render` and `renderHook`. */
    wrapper: ({ children }) => (
      <SafeAreaProvider initialMetrics={SAFE_AREA_METRICS}>
        <ServicesContext value={app.services}>
          <Provider store={app.store}>
            <NoticeHost>{children}</NoticeHost>
          </Provider>
        </ServicesContext>
      </SafeAreaProvider>
    ),
  };

  await app.restart();
  return app;
}
