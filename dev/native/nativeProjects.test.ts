import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { APPLICATION_ID } from '@droplight/core/rules/subscriptions';
import { expect, test } from 'vitest';
import { APP_DIRECTORY, IOS_ASSET_CATALOG_DIRECTORY } from './paths.ts';

// No native build runs in CI, so these tests compare the values that several files must share.

const KOTLIN_DIRECTORY = 'android/app/src/main/java/app/droplight';
const XCODE_PROJECT_PATH = 'ios/Droplight.xcodeproj/project.pbxproj';
const PNG_COLOR_TYPE_OFFSET = 25;
const PNG_COLOR_TYPE_RGB = 2;

function readAppFile(path) {
  return readFileSync(join(APP_DIRECTORY, path), 'utf8');
}

function listPathData(markup) {
  return [...markup.matchAll(/\bd="([^"]+)"/g)].map(([, pathData]) => pathData);
}

test('both projects use the application id that the server verifies', () => {
  expect(readAppFile('android/app/build.gradle')).toContain(`applicationId "${APPLICATION_ID}"`);
  expect(readAppFile(XCODE_PROJECT_PATH)).toMatch(
    new RegExp(`PRODUCT_BUNDLE_IDENTIFIER = "?${APPLICATION_ID}"?;`),
  );
});

test('both projects start the component that the app registers', () => {
  const { name } = JSON.parse(readAppFile('app.json'));
  expect(readAppFile(`${KOTLIN_DIRECTORY}/MainActivity.kt`)).toContain(`String = "${name}"`);
  expect(readAppFile('ios/Droplight/SceneDelegate.swift')).toContain(`withModuleName: "${name}"`);
});

test.each(readdirSync(join(APP_DIRECTORY, 'assets/fonts')))(
  'the iOS project copies and registers %s',
  (fileName) => {
    expect(readAppFile(XCODE_PROJECT_PATH)).toContain(`${fileName} in Resources */,`);
    expect(readAppFile('ios/Droplight/Info.plist')).toContain(`<string>${fileName}</string>`);
  },
);

test('the iOS URL scheme is the reversed Google client id, if one is set', () => {
  const { googleIosClientId } = JSON.parse(readAppFile('src/config/buildSettings.json'));
  const expectedScheme = googleIosClientId
    ? googleIosClientId.split('.').reverse().join('.')
    : '$(PRODUCT_BUNDLE_IDENTIFIER)';
  expect(readAppFile('ios/Settings.xcconfig')).toContain(`GOOGLE_URL_SCHEME = ${expectedScheme}`);
});

test.each(['AppIcon.appiconset', 'LaunchMark.imageset'])('every image in %s exists', (setName) => {
  const directory = join(IOS_ASSET_CATALOG_DIRECTORY, setName);
  const { images } = JSON.parse(readFileSync(join(directory, 'Contents.json'), 'utf8'));
  expect(images.filter(({ filename }) => !existsSync(join(directory, filename)))).toEqual([]);
});

test('the App Store icon has no alpha channel', () => {
  const png = readFileSync(join(IOS_ASSET_CATALOG_DIRECTORY, 'AppIcon.appiconset/icon-1024.png'));
  expect(png[PNG_COLOR_TYPE_OFFSET]).toBe(PNG_COLOR_TYPE_RGB);
});

test("the icons' source has the same paths as the mark that the app draws", () => {
  expect(listPathData(readAppFile('assets/mark.svg'))).toEqual(
    listPathData(readAppFile('src/components/atoms/BrandMark.tsx')),
  );
});
