import { NativeModules } from 'react-native';
import { createAsyncDeviceStorage } from './asyncDeviceStorage';

// Registers a fake native module, then loads the library's real JavaScript on top of it.
jest.mock('@react-native-async-storage/async-storage', () => {
  require('react-native').NativeModules.RNAsyncStorage = {};
  return jest.requireActual('@react-native-async-storage/async-storage');
});

const SQLITE_MAX_VARIABLE_COUNT = 999;
const LARGE_QUEUE = Object.fromEntries(
  Array.from({ length: 2000 }, (_, index) => [`queue/${index}`, String(index)]),
);

let storage;

function checkVariableCount(keys) {
  if (keys.length > SQLITE_MAX_VARIABLE_COUNT) throw new Error('too many SQL variables');
}

beforeEach(() => {
  const rows = new Map();
  Object.assign(NativeModules.RNAsyncStorage, {
    getKeys: async () => [...rows.keys()],
    async setValues(_databaseName, entries) {
      for (const { key, value } of entries) rows.set(key, value);
    },
    async getValues(_databaseName, keys) {
      checkVariableCount(keys);
      return keys.map((key) => ({ key, value: rows.get(key) ?? null }));
    },
    async removeValues(_databaseName, keys) {
      checkVariableCount(keys);
      for (const key of keys) rows.delete(key);
    },
  });
  storage = createAsyncDeviceStorage();
});

test('written entries are read back, and a missing key reads as null', async () => {
  await storage.writeEntries({ first: '1' });
  expect(await storage.readEntries(['first', 'missing'])).toEqual({ first: '1', missing: null });
});

test('a removed key is no longer listed', async () => {
  await storage.writeEntries({ first: '1', second: '2' });
  await storage.removeEntries(['first']);
  expect(await storage.listKeys()).toEqual(['second']);
});

test('more keys than one SQLite statement allows can be read', async () => {
  await storage.writeEntries(LARGE_QUEUE);
  expect(await storage.readEntries(Object.keys(LARGE_QUEUE))).toEqual(LARGE_QUEUE);
});

test('more keys than one SQLite statement allows can be removed', async () => {
  await storage.writeEntries(LARGE_QUEUE);
  await storage.removeEntries(Object.keys(LARGE_QUEUE));
  expect(await storage.listKeys()).toEqual([]);
});

test('a failed native write rejects', async () => {
  NativeModules.RNAsyncStorage.setValues = () => Promise.reject(new Error('disk is full'));
  await expect(storage.writeEntries({ first: '1' })).rejects.toThrow('disk is full');
});
