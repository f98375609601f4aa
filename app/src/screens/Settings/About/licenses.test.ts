import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { dependencies } from '../../../../package.json';
import { LIBRARIES_BY_LICENSE } from './licenses';

const MODULES_DIRECTORY = join(__dirname, '../../../../../node_modules');

function readLicense(packageName) {
  return JSON.parse(readFileSync(join(MODULES_DIRECTORY, packageName, 'package.json'))).license;
}

test('every third-party dependency is listed under the license in its manifest', () => {
  const listed = Object.entries(LIBRARIES_BY_LICENSE).flatMap(([license, names]) =>
    names.map((name) => [name, license]),
  );
  const expected = Object.keys(dependencies)
    .filter((name) => !name.startsWith('@droplight/'))
    .map((name) => [name, readLicense(name)]);

  expect(Object.fromEntries(listed)).toEqual(Object.fromEntries(expected));
});
