import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { DeviceStorage } from '../deviceStorage';

export function createAsyncDeviceStorage(): DeviceStorage {
  const storage = createAsyncStorage('droplight');
  return {
    listKeys: () => storage.getAllKeys(),
    readEntries: (keys) => storage.getMany(keys),
    writeEntries: (entries) => storage.setMany(entries),
    removeEntries: (keys) => storage.removeMany(keys),
  };
}
