import { randomUUID } from 'node:crypto';
import { MINUTE_MS } from '@droplight/core/rules/time';
import { expect, test } from 'vitest';
import { createAppleIdStandIn } from '../../../test/stores/appleIdStandIn.ts';
import { JOB_POLL_OPTIONS, waitForFailedJob } from '../../../test/stores/jobRetries.ts';
import { createTokenSigner } from '../../../test/stores/keys.ts';
import { startServerWithVendor } from '../../../test/stores/localVendor.ts';
import { runInTransaction } from '../../database/client.ts';
import { queueAppleRevocation } from './appleRevocation.ts';

const { server, vendor } = await startServerWithVendor(createAppleIdStandIn);

const requestNonce = async () => (await server.anonymous.post('/auth/apple/nonce')).body.nonce;
const createRequest = async (claims, signer) =>
  vendor.authorizeUser(await requestNonce(), claims, signer);
const sendRequest = (request) => server.anonymous.post('/auth/apple', request);

async function signInAs(claims) {
  const request = await createRequest(claims);
  const reply = await sendRequest(request);
  expect(reply.status).toBe(200);
  const client = server.createSessionClient(reply.body.sessionToken);
  const profile = (await client.get('/profile')).body;
  return { client, profile, refreshToken: `refresh-${request.authorizationCode}` };
}

test('a valid token creates an account with its verified address', async () => {
  const { profile } = await signInAs({ email: 'Relay@Example.com', email_verified: true });
  expect(profile.email).toBe('relay@example.com');
});

test('iOS and Android tokens for one subject open the same account', async () => {
  const sub = randomUUID();
  const ios = await signInAs({ sub });
  const android = await signInAs({ sub, aud: vendor.settings.APPLE_SERVICE_ID });
  expect(android.profile.id).toBe(ios.profile.id);
});

test.each([true, 'true'])(
  'email_verified %j links to the account with that address',
  async (flag) => {
    const { email, profileId } = await server.signUpLearner();
    expect((await signInAs({ email, email_verified: flag })).profile.id).toBe(profileId);
  },
);

test.each([false, 'false', undefined])(
  'email_verified %j creates an account without an address',
  async (flag) => {
    const { email } = await server.signUpLearner();
    expect((await signInAs({ email, email_verified: flag })).profile.email).toBeNull();
  },
);

test('two school accounts with empty addresses stay separate', async () => {
  const first = await signInAs({ email: '', email_verified: true });
  const second = await signInAs({ email: '', email_verified: true });
  expect(second.profile.id).not.toBe(first.profile.id);
});

test("a subject keeps its account when its address changes to another learner's", async () => {
  const sub = randomUUID();
  const { profile } = await signInAs({ sub });
  const { email } = await server.signUpLearner();
  expect((await signInAs({ sub, email, email_verified: true })).profile.id).toBe(profile.id);
});

test('parallel first sign-ins of one subject create one account', async () => {
  const sub = randomUUID();
  const results = await Promise.all(Array.from({ length: 5 }, () => signInAs({ sub })));
  expect(new Set(results.map(({ profile }) => profile.id)).size).toBe(1);
});

test.each([
  ['an expiry in the past', { exp: 1 }],
  ['no expiry', { exp: undefined }],
  ['another audience', { aud: 'app.other' }],
  ['another issuer', { iss: 'https://issuer.example' }],
  ['no nonce', { nonce: undefined }],
  ['no subject', { sub: undefined }],
])('a token with %s is refused', async (_name, claims) => {
  expect((await sendRequest(await createRequest(claims))).status).toBe(401);
});

test("a token signed by another key under Apple's key id is refused", async () => {
  const request = await createRequest({}, createTokenSigner(vendor.keyId));
  expect((await sendRequest(request)).status).toBe(401);
});

test('a development stand-in token is refused', async () => {
  const request = await createRequest();
  const identityToken = `stand-in:apple-learner:${request.nonce}`;
  expect((await sendRequest({ ...request, identityToken })).status).toBe(401);
});

test('a nonce works once', async () => {
  const nonce = await requestNonce();
  await sendRequest(await vendor.authorizeUser(nonce));
  expect((await sendRequest(await vendor.authorizeUser(nonce))).status).toBe(401);
});

test('a nonce expires after 15 minutes', async () => {
  const nonce = await requestNonce();
  server.clock.advance(15 * MINUTE_MS);
  expect((await sendRequest(await vendor.authorizeUser(nonce))).status).toBe(401);
});

test('a nonce that the server did not issue is refused', async () => {
  expect((await sendRequest(await vendor.authorizeUser('client-nonce'))).status).toBe(401);
});

test('a token issued for another nonce is refused', async () => {
  const request = { ...(await createRequest()), nonce: await requestNonce() };
  expect((await sendRequest(request)).status).toBe(401);
});

test('an unknown authorization code is refused', async () => {
  const request = { ...(await createRequest()), authorizationCode: 'unknown' };
  expect((await sendRequest(request)).status).toBe(401);
});

test("another subject's authorization code is refused", async () => {
  const { authorizationCode } = await createRequest();
  expect((await sendRequest({ ...(await createRequest()), authorizationCode })).status).toBe(401);
});

test('an outage at Apple gets a retryable status', async () => {
  vendor.startOutage();
  expect((await sendRequest(await createRequest())).status).toBe(503);
});

test("account deletion revokes Apple's token, retrying after a failure", async () => {
  const { client, refreshToken } = await signInAs();
  vendor.startOutage();
  expect((await client.delete('/account')).status).toBe(200);
  await waitForFailedJob(server);

  vendor.endOutage();

  await expect.poll(() => vendor.revokedTokens, JOB_POLL_OPTIONS).toContain(refreshToken);
});

test('the revocation job holds no profile id or address', async () => {
  const { profile, refreshToken } = await signInAs({
    email: 'a@example.com',
    email_verified: true,
  });

  const { rows } = await runInTransaction(server.context.pool, async (tx) => {
    await queueAppleRevocation(tx, profile.id);
    return tx.$client.query('select payload from graphile_worker._private_jobs order by id desc');
  });

  expect(rows[0].payload).toEqual({ clientId: 'app.droplight', refreshToken });
});
