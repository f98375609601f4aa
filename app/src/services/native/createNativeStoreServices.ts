import type { StoreServices } from '../appServices';
import { createAppleProvider, type AppleSettings } from './appleProvider';
import { createGoogleProvider, type GoogleSettings } from './googleProvider';
import { createStoreBilling } from './storeBilling';

interface StoreBuildSettings extends AppleSettings, GoogleSettings {
  apiUrl: string;
}

export function createNativeStoreServices(buildSettings: StoreBuildSettings): StoreServices {
  return {
    billing: createStoreBilling(),
    identity: {
      apple: createAppleProvider(buildSettings),
      google: createGoogleProvider(buildSettings),
    },
  };
}
