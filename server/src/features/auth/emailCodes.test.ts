import { randomUUID } from 'node:crypto';
import { MINUTE_MS } from '@droplight/core/rules/time';
import { beforeEach, expect, test } from 'vitest';
import { startTestServer } from '../../../test/harness.ts';

const server = await startTestServer();
let email;

beforeEach(() => {
  email = `${randomUUID()}@example.com`;
});

async function requestCode() {
  await server.anonymous.post('/auth/email/request', { email });
  return server.mailbox.findLatestCode(email);
}

const verifyCode = (code, address = email) =>
  server.anonymous.post('/auth/email/verify', { email: address, code });

test('a first code creates a profile with a neutral display name', async () => {
  const { body: tokens } = await verifyCode(await requestCode());
  const profile = await server.createSessionClient(tokens.sessionToken).get('/profile');
  expect(profile.body).toMatchObject({
    email,
    displayName: expect.stringMatching(/^Tech \d{4}$/),
    targetAreas: [],
  });
});

test('the address ignores case and outer spaces', async () => {
  expect((await verifyCode(await requestCode(), ` ${email.toUpperCase()} `)).status).toBe(200);
});

test('a code used twice at once signs in once', async () => {
  const code = await requestCode();
  const replies = await Promise.all([verifyCode(code), verifyCode(code)]);
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 400]);
});

test('a code expires after ten minutes', async () => {
  const code = await requestCode();
  server.clock.advance(10 * MINUTE_MS);
  expect((await verifyCode(code)).body.code).toBe('invalid_code');
});

test('five wrong tries lock the right code', async () => {
  const code = await requestCode();
  for (let tryCount = 0; tryCount < 5; tryCount += 1)
    await verifyCode(code === '000000' ? '000001' : '000000');
  expect((await verifyCode(code)).body.code).toBe('code_locked');
});

test('a code is stored as an Argon2id hash', async () => {
  await requestCode();
  const [row] = await server.queryRows('select code_hash from email_codes where email = $1', [
    email,
  ]);
  expect(row.code_hash).toMatch(/^\$argon2id\$/);
});

test('a sixth code for one address is throttled', async () => {
  for (let requestCount = 0; requestCount < 5; requestCount += 1) await requestCode();
  const reply = await server.anonymous.post('/auth/email/request', { email });
  expect(reply).toMatchObject({
    status: 429,
    body: { message: 'Too many tries. Try again in 15 minutes.' },
  });
});
