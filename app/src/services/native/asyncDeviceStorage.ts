import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { DeviceStorage } from '../deviceStorage';

/** SQLite on Android 11 and earlier allows 999 variables in a statement, and each key is one. */
const MAX_KEYS_PER_BATCH = 900;

function splitIntoBatches(keys: string[]): string[][] {
  const batches: string[][] = [];
  for (let start = 0; start < keys.length; start += MAX_KEYS_PER_BATCH) {
    batches.push(keys.slice(start, start + MAX_KEYS_PER_BATCH));
  }
  return batches;
}

export function createAsyncDeviceStorage(): DeviceStorage {
  const storage = createAsyncStorage('droplight');
  return {
    listKeys: () => storage.getAllKeys(),
    writeEntries: (entries) => storage.setMany(entries),

    async readEntries(keys) {
      const entries: Record<string, string | null> = {};
      for (const batch of splitIntoBatches(keys)) {
        Object.assign(entries, await storage.getMany(batch));
      }
      return entries;
    },

    async removeEntries(keys) {
      for (const batch of splitIntoBatches(keys)) await storage.removeMany(batch);
    },
  };
}
