import { join } from 'node:path';
import { REPOSITORY_DIRECTORY } from '@droplight/server/paths';

export const APP_DIRECTORY = join(REPOSITORY_DIRECTORY, 'app');
export const NODE_MODULES_DIRECTORY = join(REPOSITORY_DIRECTORY, 'node_modules');
export const ANDROID_RESOURCE_DIRECTORY = join(APP_DIRECTORY, 'android/app/src/main/res');
export const IOS_ASSET_CATALOG_DIRECTORY = join(APP_DIRECTORY, 'ios/Droplight/Images.xcassets');
