import { HOUR_MS, MINUTE_MS } from '@droplight/core/rules/time';
import { decodeJwt, UnsecuredJWT } from 'jose';
import { afterAll, expect, test, vi } from 'vitest';
import { createGoogleIdStandIn } from '../../../test/stores/googleIdStandIn.ts';
import { createTokenSigner } from '../../../test/stores/keys.ts';
import { startServerWithVendor } from '../../../test/stores/localVendor.ts';

const { server, vendor } = await startServerWithVendor(createGoogleIdStandIn);

const sendToken = (identityToken) => server.anonymous.post('/auth/google', { identityToken });
const signInAs = async (claims, signer) => sendToken(await vendor.issueToken(claims, signer));
const getProfile = async ({ body }) =>
  (await server.createSessionClient(body.sessionToken).get('/profile')).body;

// jose times its key cache by the system clock.
const ageKeyCache = (durationMs) => vi.setSystemTime(Date.now() + durationMs);
afterAll(() => vi.useRealTimers());

test.each([
  { aud: 'web-client', azp: 'android-client' },
  { aud: 'ios-client' },
  { iss: 'accounts.google.com' },
])('a valid token with %o signs in', async (claims) => {
  expect((await signInAs(claims)).status).toBe(200);
});

test.each([
  ['Gmail', { email: 'linked@gmail.com', email_verified: true }],
  ['Workspace', { email: 'linked@school.example', email_verified: true, hd: 'school.example' }],
])('a %s address links to the existing account', async (_name, claims) => {
  const { profileId } = await server.signUpLearner({ email: claims.email });
  expect((await getProfile(await signInAs(claims))).id).toBe(profileId);
});

test.each([
  ['hosted elsewhere', { email: 'separate@example.com', email_verified: true }],
  ['unverified', { email: 'separate@gmail.com', email_verified: false }],
])('an address that is %s does not link', async (_name, claims) => {
  await server.signUpLearner({ email: claims.email });
  expect((await getProfile(await signInAs(claims))).email).toBeNull();
});

test("a new account's display name is neutral", async () => {
  const reply = await signInAs({
    name: 'Full Name',
    email: 'named@gmail.com',
    email_verified: true,
  });
  expect((await getProfile(reply)).displayName).toMatch(/^Tech \d+$/);
});

test.each([{ exp: 1 }, { aud: 'other-client' }, { iss: 'https://issuer.example' }])(
  'a token with %o is refused',
  async (claims) => {
    expect((await signInAs(claims)).status).toBe(401);
  },
);

test("a token signed by another key under Google's key id is refused", async () => {
  expect((await signInAs({}, createTokenSigner(vendor.getKeyId()))).status).toBe(401);
});

test('a token with an unknown key id is refused', async () => {
  expect((await signInAs({}, createTokenSigner())).status).toBe(401);
});

test('an unsigned token is refused', async () => {
  const claims = decodeJwt(await vendor.issueToken());
  expect((await sendToken(new UnsecuredJWT(claims).encode())).status).toBe(401);
});

test.each(['stand-in:google-learner', 'a.b.c', '..'])(
  'the malformed token "%s" is refused',
  async (token) => {
    expect((await sendToken(token)).status).toBe(401);
  },
);

test('a provider without settings says that it is unavailable', async () => {
  const reply = await server.anonymous.post('/auth/apple/nonce');
  expect(reply).toMatchObject({ status: 503, body: { code: 'provider_unavailable' } });
});

test('the key set is fetched again after a key rotation', async () => {
  await signInAs();
  vendor.rotateKey();
  ageKeyCache(MINUTE_MS);
  expect((await signInAs()).status).toBe(200);
});

test('an unreachable key set gets a retryable status', async () => {
  ageKeyCache(HOUR_MS);
  vendor.startOutage();
  expect((await signInAs()).status).toBe(503);
});
