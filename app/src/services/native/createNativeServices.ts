import { Platform } from 'react-native';
import type { AppServices, StoreServices } from '../appServices';
import { createAsyncDeviceStorage } from './asyncDeviceStorage';
import { AndroidDateTimePicker } from './dateTimePicker/AndroidDateTimePicker';
import { IosDateTimePicker } from './dateTimePicker/IosDateTimePicker';
import { createKeychainTokenVault } from './keychainTokenVault';
import { createNetInfoReachability } from './netInfoReachability';
import { createNotifeeReminders } from './notifeeReminders';

/** Returns the device services that release and debug builds share. */
export function createNativeServices(apiUrl: string): Omit<AppServices, keyof StoreServices> {
  const storage = createAsyncDeviceStorage();
  return {
    apiUrl,
    storage,
    tokenVault: createKeychainTokenVault(storage),
    reachability: createNetInfoReachability(apiUrl),
    reminders: createNotifeeReminders(),
    DateTimePicker: Platform.OS === 'android' ? AndroidDateTimePicker : IosDateTimePicker,
  };
}
