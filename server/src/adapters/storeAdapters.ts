import { createPrivateKey, X509Certificate } from 'node:crypto';
import { z } from 'zod';
import type { AppStore, PlayStore } from '../features/billing/stores.ts';
import type { AppleSignIn } from '../features/identity/providers.ts';
import type { StoreDependencies } from '../storeDependencies.ts';
import { createAppleSignIn } from './apple/appleSignIn.ts';
import { createAppStoreAdapter, type AppStoreEndpoints } from './apple/appStore.ts';
import { createGoogleSignIn } from './google/googleSignIn.ts';
import { createPlayStoreAdapter, type GoogleEndpoints } from './google/playStore.ts';
import { parseServiceAccount } from './google/serviceAccount.ts';
import { readSettingFile, readSettingGroup, splitSettingList } from './settingGroups.ts';

const optionalText = z.string().trim().optional();

export const storeSettingsSchema = z.object({
  APPLE_TEAM_ID: optionalText.describe('Apple sign-in: the developer team id.'),
  APPLE_KEY_ID: optionalText.describe('Apple sign-in: the id of the Sign in with Apple key.'),
  APPLE_KEY_FILE: optionalText.describe("Apple sign-in: the path of that key's .p8 file."),
  APPLE_SERVICE_ID: optionalText.describe('Apple sign-in on Android: the Services ID.'),
  APPLE_REDIRECT_URI: optionalText.describe("Apple sign-in on Android: that ID's return URL."),
  GOOGLE_CLIENT_IDS: optionalText.describe(
    'Google sign-in: the web and iOS OAuth client ids, comma-separated.',
  ),
  APP_STORE_APP_ID: z
    .string()
    .regex(/^\d*$/, 'Expected digits only')
    .optional()
    .describe("App Store: the app's numeric Apple ID."),
  APP_STORE_ISSUER_ID: optionalText.describe(
    'App Store: the issuer id of the In-App Purchase key.',
  ),
  APP_STORE_KEY_ID: optionalText.describe("App Store: that key's id."),
  APP_STORE_KEY_FILE: optionalText.describe("App Store: the path of that key's .p8 file."),
  APP_STORE_ROOT_FILES: optionalText.describe(
    "App Store: the paths of Apple's root certificates, comma-separated.",
  ),
  PLAY_KEY_FILE: optionalText.describe("Google Play: the path of the service account's JSON key."),
  PLAY_PUSH_AUDIENCE: optionalText.describe("Google Play: the Pub/Sub push token's audience."),
  PLAY_PUSH_EMAIL: optionalText.describe('Google Play: the service account that signs pushes.'),
});

type StoreSettings = z.infer<typeof storeSettingsSchema>;

interface VendorEndpoints {
  appleIdUrl: string;
  appStore: AppStoreEndpoints;
  google: GoogleEndpoints;
}

const PRODUCTION_ENDPOINTS: VendorEndpoints = {
  appleIdUrl: 'https://appleid.apple.com',
  appStore: {
    productionUrl: 'https://api.storekit.apple.com',
    sandboxUrl: 'https://api.storekit-sandbox.apple.com',
    checksRevocation: true,
  },
  google: {
    keysUrl: 'https://www.googleapis.com/oauth2/v3/certs',
    tokenUrl: 'https://oauth2.googleapis.com/token',
    publisherUrl: 'https://androidpublisher.googleapis.com',
  },
};

function configureAppleSignIn(settings: StoreSettings, baseUrl: string): AppleSignIn | null {
  const group = readSettingGroup(settings, ['APPLE_TEAM_ID', 'APPLE_KEY_ID', 'APPLE_KEY_FILE']);
  const web = readSettingGroup(settings, ['APPLE_SERVICE_ID', 'APPLE_REDIRECT_URI']);
  if (web && !group) {
    throw new Error('APPLE_SERVICE_ID requires APPLE_TEAM_ID, APPLE_KEY_ID and APPLE_KEY_FILE');
  }
  if (!group) return null;
  return createAppleSignIn({
    baseUrl,
    webClient: web && { serviceId: web.APPLE_SERVICE_ID, redirectUri: web.APPLE_REDIRECT_URI },
    teamId: group.APPLE_TEAM_ID,
    keyId: group.APPLE_KEY_ID,
    privateKey: readSettingFile('APPLE_KEY_FILE', group.APPLE_KEY_FILE, createPrivateKey),
  });
}

function configureAppStore(settings: StoreSettings, endpoints: AppStoreEndpoints): AppStore | null {
  const group = readSettingGroup(settings, [
    'APP_STORE_APP_ID',
    'APP_STORE_ISSUER_ID',
    'APP_STORE_KEY_ID',
    'APP_STORE_KEY_FILE',
    'APP_STORE_ROOT_FILES',
  ]);
  if (!group) return null;
  return createAppStoreAdapter({
    ...endpoints,
    appAppleId: Number(group.APP_STORE_APP_ID),
    issuerId: group.APP_STORE_ISSUER_ID,
    keyId: group.APP_STORE_KEY_ID,
    privateKey: readSettingFile('APP_STORE_KEY_FILE', group.APP_STORE_KEY_FILE, createPrivateKey),
    rootCertificates: splitSettingList(group.APP_STORE_ROOT_FILES).map((path) =>
      readSettingFile('APP_STORE_ROOT_FILES', path, (file) => new X509Certificate(file).raw),
    ),
  });
}

function configurePlayStore(settings: StoreSettings, endpoints: GoogleEndpoints): PlayStore | null {
  const group = readSettingGroup(settings, [
    'PLAY_KEY_FILE',
    'PLAY_PUSH_AUDIENCE',
    'PLAY_PUSH_EMAIL',
  ]);
  if (!group) return null;
  return createPlayStoreAdapter({
    ...endpoints,
    serviceAccount: readSettingFile('PLAY_KEY_FILE', group.PLAY_KEY_FILE, parseServiceAccount),
    pushAudience: group.PLAY_PUSH_AUDIENCE,
    pushAccountEmail: group.PLAY_PUSH_EMAIL,
  });
}

/** Makes no request. An adapter is null if its settings are unset, and half-set settings throw. */
export function createStoreAdapters(
  settings: StoreSettings,
  endpoints = PRODUCTION_ENDPOINTS,
): StoreDependencies {
  const googleClientIds = splitSettingList(settings.GOOGLE_CLIENT_IDS ?? '');
  return {
    appleSignIn: configureAppleSignIn(settings, endpoints.appleIdUrl),
    googleSignIn:
      googleClientIds.length > 0
        ? createGoogleSignIn(endpoints.google.keysUrl, googleClientIds)
        : null,
    appStore: configureAppStore(settings, endpoints.appStore),
    playStore: configurePlayStore(settings, endpoints.google),
  };
}
