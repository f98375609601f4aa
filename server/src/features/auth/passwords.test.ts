import { expect, test } from 'vitest';
import { startTestServer } from '../../../test/harness.ts';

const server = await startTestServer();
const PASSWORD = 'torque to spec';

const signIn = (email, password) => server.anonymous.post('/auth/password', { email, password });

async function resetPassword(email, password) {
  await server.anonymous.post('/auth/email/request', { email });
  return server.anonymous.post('/auth/password/set', {
    email,
    password,
    code: server.mailbox.findLatestCode(email),
  });
}

test('the right password returns a token pair', async () => {
  const { email } = await server.signUpLearner({ password: PASSWORD });
  expect((await signIn(email, PASSWORD)).body).toEqual({
    sessionToken: expect.any(String),
    refreshToken: expect.any(String),
  });
});

test('a wrong password and an unknown address get the same refusal', async () => {
  const { email } = await server.signUpLearner({ password: PASSWORD });
  const wrongPassword = await signIn(email, 'another password');
  expect(await signIn('nobody@example.com', PASSWORD)).toMatchObject({
    status: 401,
    body: wrongPassword.body,
  });
});

test('ten failures throttle even the right password', async () => {
  const { email } = await server.signUpLearner({ password: PASSWORD });
  for (let tryCount = 0; tryCount < 10; tryCount += 1) await signIn(email, 'another password');
  expect((await signIn(email, PASSWORD)).status).toBe(429);
});

test('a password cannot be set without a valid code', async () => {
  const { email } = await server.signUpLearner();
  const reply = await server.anonymous.post('/auth/password/set', {
    email,
    password: PASSWORD,
    code: '123456',
  });
  expect(reply.body.code).toBe('invalid_code');
});

test('a reset replaces the password', async () => {
  const { email } = await server.signUpLearner({ password: PASSWORD });
  await resetPassword(email, 'a new password');
  expect((await signIn(email, PASSWORD)).status).toBe(401);
  expect((await signIn(email, 'a new password')).status).toBe(200);
});

test("a reset ends the learner's other sessions", async () => {
  const learner = await server.signUpLearner();
  await resetPassword(learner.email, PASSWORD);
  expect((await learner.get('/profile')).status).toBe(401);
});
