import { createStandInStoreServices } from '../../../app/dev/standIns/createStandInStoreServices';
import type { AppServices } from '../../../app/src/services/appServices';
import { createAsyncDeviceStorage } from '../../../app/src/services/native/asyncDeviceStorage';
import { BrowserDateTimePicker } from './BrowserDateTimePicker';
import { browserReachability, sendUnlessAirplaneMode } from './browserNetwork';
import { browserReminders } from './browserReminders';
import { browserTokenVault } from './browserTokenVault';

export function createBrowserServices(): AppServices {
  return {
    apiUrl: `${window.location.origin}/api`,
    httpAdapter: sendUnlessAirplaneMode,
    tokenVault: browserTokenVault,
    // In a browser, the library stores its entries in IndexedDB.
    storage: createAsyncDeviceStorage(),
    reachability: browserReachability,
    reminders: browserReminders,
    DateTimePicker: BrowserDateTimePicker,
    ...createStandInStoreServices({
      getStoreState: () => new URLSearchParams(window.location.search).get('store'),
      showMessage: (message) => window.alert(message),
    }),
  };
}
