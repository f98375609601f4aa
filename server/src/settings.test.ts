import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { parseEnv } from 'node:util';
import { expect, test } from 'vitest';
import { createProductionDependencies } from './createProductionDependencies.ts';
import { REPOSITORY_DIRECTORY } from './paths.ts';
import { readSettings, settingsSchema } from './settings.ts';

const EXAMPLE_PATH = join(REPOSITORY_DIRECTORY, '.env.example');
const MISSING_PATH = join(REPOSITORY_DIRECTORY, '.env.missing');
const DATABASE_URL = 'postgres://127.0.0.1/droplight';

function readWithoutFile(environment = {}) {
  return readSettings({ DATABASE_URL, ...environment }, MISSING_PATH);
}

test('.env.example lists exactly the settings that the server reads', () => {
  const exampleNames = Object.keys(parseEnv(readFileSync(EXAMPLE_PATH, 'utf8')));
  expect(exampleNames.sort()).toEqual(Object.keys(settingsSchema.shape).sort());
});

test('.env.example holds the default of every optional setting', () => {
  expect(readSettings({ DATABASE_URL }, EXAMPLE_PATH)).toEqual(readWithoutFile());
});

test('the file supplies a setting that the environment lacks', () => {
  expect(readSettings({}, EXAMPLE_PATH).DATABASE_URL).toContain('droplight:password@');
});

test('the environment takes precedence over the file', () => {
  expect(readSettings({ PORT: '8080' }, EXAMPLE_PATH).PORT).toBe(8080);
});

test('an empty value gets the default', () => {
  expect(readWithoutFile({ PORT: '' }).PORT).toBe(4000);
});

test.each([
  ['DATABASE_URL', ''],
  ['DATABASE_URL', 'mysql://127.0.0.1/droplight'],
  ['DATABASE_POOL_SIZE', '1'],
  ['PORT', 'http'],
  ['PORT', '70000'],
  ['TRUSTED_PROXY_COUNT', 'true'],
  ['LOG_LEVEL', 'verbose'],
  ['SMTP_URL', 'mail.example.com'],
  ['OPERATOR_EMAIL', 'support'],
])('%s="%s" is refused by name', (name, value) => {
  expect(() => readWithoutFile({ [name]: value })).toThrow(name);
});

test('a refusal does not repeat the value, which may hold a password', () => {
  expect(() => readWithoutFile({ SMTP_URL: 'imap://user:secret@example.com' })).toThrow(
    expect.objectContaining({ message: expect.not.stringContaining('secret') }),
  );
});

test.each([
  ['MAIL_FROM', { SMTP_URL: 'smtp://127.0.0.1' }],
  ['OPERATOR_EMAIL', { OPERATOR_NAME: 'Example Training LLC' }],
])('a partly set group is refused for lacking %s', (missingName, environment) => {
  const settings = readWithoutFile(environment);
  expect(() => createProductionDependencies(settings)).toThrow(`${missingName} must be set`);
});

test('an adapter without settings is null', async () => {
  const { pool, ...dependencies } = createProductionDependencies(readWithoutFile());
  await pool.end();
  expect(dependencies).toMatchObject({
    mailer: null,
    appleSignIn: null,
    googleSignIn: null,
    appStore: null,
    playStore: null,
  });
});
