import { expect, test } from 'vitest';
import { findDuplicateLibraries, findForbiddenSources } from './bundleRules.ts';

test.each([
  'app/dev/standIns/standInBilling.ts',
  'dev/logins.json',
  'content/blueprint.json',
  'server/src/paths.ts',
  'node_modules/zod/index.js',
  'core/node_modules/zod/index.js',
])('%s is forbidden in a release bundle', (path) => {
  expect(findForbiddenSources([path])).toEqual([expect.stringContaining(path)]);
});

test('app, core and library sources are allowed', () => {
  const paths = ['app/src/launch.tsx', 'core/rules/time.ts', 'node_modules/library/dev/index.js'];
  expect(findForbiddenSources(paths)).toEqual([]);
});

test('a second copy of a native library is reported', () => {
  const packagePaths = ['node_modules/react-native-svg', 'app/node_modules/react-native-svg'];
  expect(findDuplicateLibraries(['react-native-svg'], packagePaths)).toEqual([
    expect.stringContaining('found 2'),
  ]);
});

test('a scoped package with the same base name is not a copy', () => {
  const packagePaths = ['node_modules/react-native', 'node_modules/@notifee/react-native'];
  expect(findDuplicateLibraries(['react-native'], packagePaths)).toEqual([]);
});
