import { expect, test } from 'vitest';
import { writeTemporaryFile } from '../../test/stores/localVendor.ts';
import { createStoreAdapters, storeSettingsSchema } from './storeAdapters.ts';

const malformedKeyFile = writeTemporaryFile('secret contents');
const createAdapters = (environment) => createStoreAdapters(storeSettingsSchema.parse(environment));

test('unset and blank settings give null adapters', () => {
  expect(createAdapters({ GOOGLE_CLIENT_IDS: ' ', APP_STORE_APP_ID: '' })).toEqual({
    appleSignIn: null,
    googleSignIn: null,
    appStore: null,
    playStore: null,
  });
});

test('a half-set group names the missing settings', () => {
  expect(() => createAdapters({ APPLE_TEAM_ID: 'TEAM' })).toThrow(
    'APPLE_KEY_ID, APPLE_KEY_FILE must be set together with APPLE_TEAM_ID',
  );
});

test('Apple sign-in on Android requires the Apple key', () => {
  expect(() => createAdapters({ APPLE_SERVICE_ID: 'id', APPLE_REDIRECT_URI: 'uri' })).toThrow(
    'APPLE_SERVICE_ID requires',
  );
});

test('a malformed key file is reported by setting name, without its contents', () => {
  const environment = {
    PLAY_KEY_FILE: malformedKeyFile,
    PLAY_PUSH_AUDIENCE: 'audience',
    PLAY_PUSH_EMAIL: 'push@project.example',
  };
  expect(() => createAdapters(environment)).toThrow(
    new Error(
      `PLAY_KEY_FILE: the file "${malformedKeyFile}" is missing, unreadable or in the wrong format`,
    ),
  );
});

test('a bundle id in place of the numeric app id is refused', () => {
  expect(storeSettingsSchema.safeParse({ APP_STORE_APP_ID: 'app.droplight' }).success).toBe(false);
});
