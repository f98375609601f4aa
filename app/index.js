import buildSettingsJson from './src/config/buildSettings.json';
import { parseBuildSettings } from './src/config/parseBuildSettings';
import { launch } from './src/launch';
import { createNativeServices } from './src/services/native/createNativeServices';
import { createNativeStoreServices } from './src/services/native/createNativeStoreServices';

const buildSettings = parseBuildSettings(buildSettingsJson);

launch({
  ...createNativeServices(buildSettings.apiUrl),
  ...createNativeStoreServices(buildSettings),
});
