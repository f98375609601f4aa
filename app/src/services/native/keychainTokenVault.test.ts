import { NativeModules } from 'react-native';
import { createKeychainTokenVault } from './keychainTokenVault';

// Registers a fake native module, then loads the library's real JavaScript on top of it.
jest.mock('react-native-keychain', () => {
  require('react-native').NativeModules.RNKeychainManager = {};
  return jest.requireActual('react-native-keychain');
});

const CREDENTIALS = {
  sessionToken: 'session',
  refreshToken: 'refresh',
  profileId: 'profile',
  idPrefix: 'prefix',
};

const keychainModule = NativeModules.RNKeychainManager;
const keychainItems = new Map();

beforeEach(() => {
  keychainItems.clear();
  Object.assign(keychainModule, {
    setGenericPasswordForOptions: jest.fn(async ({ service }, username, password) => {
      keychainItems.set(service, { username, password });
      return { service, storage: 'keychain' };
    }),
    getGenericPasswordForOptions: jest.fn(
      async ({ service }) => keychainItems.get(service) ?? false,
    ),
    resetGenericPasswordForOptions: async ({ service }) => keychainItems.delete(service),
  });
});

function createEmptyStorage() {
  const entries = {};
  return {
    readEntries: async (keys) => Object.fromEntries(keys.map((key) => [key, entries[key] ?? null])),
    writeEntries: async (newEntries) => void Object.assign(entries, newEntries),
  };
}

async function installAndSignIn() {
  const storage = createEmptyStorage();
  const vault = createKeychainTokenVault(storage);
  await vault.load();
  await vault.save(CREDENTIALS);
  return { storage, vault };
}

test('a first launch has no credentials', async () => {
  expect(await createKeychainTokenVault(createEmptyStorage()).load()).toBeNull();
});

test('saved credentials load at the next launch', async () => {
  const { storage } = await installAndSignIn();
  expect(await createKeychainTokenVault(storage).load()).toEqual(CREDENTIALS);
});

test('erased credentials no longer load', async () => {
  const { vault } = await installAndSignIn();
  await vault.erase();
  expect(await vault.load()).toBeNull();
});

test('a reinstall erases the credentials of the previous installation', async () => {
  await installAndSignIn();
  expect(await createKeychainTokenVault(createEmptyStorage()).load()).toBeNull();
  expect(keychainItems.size).toBe(0);
});

test('credentials are restricted to this device and need no biometric prompt', async () => {
  await installAndSignIn();
  expect(keychainModule.setGenericPasswordForOptions.mock.lastCall[0]).toMatchObject({
    accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
    storage: 'KeystoreAESGCM_NoAuth',
  });
});

test('a failed keychain read rejects and keeps the credentials', async () => {
  const { vault } = await installAndSignIn();
  keychainModule.getGenericPasswordForOptions.mockRejectedValueOnce(new Error('Keychain locked'));
  await expect(vault.load()).rejects.toThrow('Keychain locked');
  expect(await vault.load()).toEqual(CREDENTIALS);
});

test('a write that the keychain reports as failed rejects', async () => {
  const { vault } = await installAndSignIn();
  keychainModule.setGenericPasswordForOptions.mockResolvedValueOnce(false);
  await expect(vault.save(CREDENTIALS)).rejects.toThrow('setGenericPassword failed');
});
