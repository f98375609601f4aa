import type { ReactElement } from 'react';
import { AppRegistry } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { name as appName } from '../app.json';
import { CrashGuard, NoticeHost } from './components/organisms';
import { ServicesContext } from './hooks/useServices';
import { AppShell } from './navigation/AppShell';
import type { AppServices } from './services/appServices';
import { reachabilityChanged } from './store/connectionSlice';
import { createAppStore } from './store/createAppStore';
import { restoreSession } from './store/session/sessionThunks';
import { SystemThemeProvider } from './theme/SystemThemeProvider';

/** Builds the app on `services` and registers its root component. */
export function launch(services: AppServices): void {
  const store = createAppStore(services);
  services.reachability.subscribe((isOnline) => store.dispatch(reachabilityChanged(isOnline)));
  void store.dispatch(restoreSession());

  function Root(): ReactElement {
    return (
      <GestureHandlerRootView>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <ServicesContext value={services}>
            <Provider store={store}>
              <SystemThemeProvider>
                <CrashGuard>
                  <NoticeHost>
                    <AppShell />
                  </NoticeHost>
                </CrashGuard>
              </SystemThemeProvider>
            </Provider>
          </ServicesContext>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    );
  }

  AppRegistry.registerComponent(appName, () => Root);
}
