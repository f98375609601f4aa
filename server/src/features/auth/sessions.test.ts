import { HOUR_MS } from '@droplight/core/rules/time';
import { expect, test } from 'vitest';
import { createLearner } from '../../../../dev/seed/createLearner.ts';
import { startTestServer } from '../../../test/harness.ts';

const server = await startTestServer();

const refreshTokens = ({ refreshToken }) =>
  server.anonymous.post('/auth/refresh', { refreshToken });
const getProfileStatus = async ({ sessionToken }) =>
  (await server.createSessionClient(sessionToken).get('/profile')).status;

test('a session token expires after an hour', async () => {
  const { tokens } = await createLearner(server.context);
  server.clock.advance(HOUR_MS);
  expect(await getProfileStatus(tokens)).toBe(401);
});

test('a refresh whose reply was lost can be retried an hour later', async () => {
  const { tokens } = await createLearner(server.context);
  await refreshTokens(tokens);
  server.clock.advance(HOUR_MS);

  const retry = await refreshTokens(tokens);

  expect(await getProfileStatus(retry.body)).toBe(200);
});

test('reusing a refresh token after its successor was used ends the session', async () => {
  const { tokens } = await createLearner(server.context);
  const second = await refreshTokens(tokens);
  const third = await refreshTokens(second.body);

  const reuse = await refreshTokens(tokens);

  expect(reuse.status).toBe(401);
  expect(await getProfileStatus(third.body)).toBe(401);
});

test('signing out invalidates both tokens', async () => {
  const learner = await server.signUpLearner();

  await learner.post('/auth/sign-out');

  expect(await getProfileStatus(learner.tokens)).toBe(401);
  expect((await refreshTokens(learner.tokens)).status).toBe(401);
});
