import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, describe, expect, test } from 'vitest';
import { seedEditor } from '../../../../dev/seed/seedEditor.ts';
import { signInNewEditor } from '../../../test/editorHarness.ts';
import { startTestServer } from '../../../test/harness.ts';
import { setEditorPassword } from './setEditorPassword.ts';
import { EDITOR_SESSION_LIFETIME_MS, EDITOR_SIGN_IN_POLICY } from './signInEditor.ts';

const temporaryDirectory = mkdtempSync(join(tmpdir(), 'droplight-admin-'));
const adminDirectory = join(temporaryDirectory, 'dist');
const server = await startTestServer({ adminDirectory });
afterAll(() => rmSync(temporaryDirectory, { recursive: true }));

const signIn = ({ email, password }, headers) =>
  server.anonymous.post('/admin/api/session', { email, password }, headers);
const getSessionStatus = async (editor) => (await editor.send('GET', '/session')).status;

const protectedRoutes = Object.entries(server.app.swagger().paths)
  .filter(([path]) => path.startsWith('/admin/api/'))
  .flatMap(([path, operations]) =>
    Object.keys(operations).map((method) => [
      method.toUpperCase(),
      path.slice('/admin/api'.length),
    ]),
  )
  .filter(([method, path]) => `${method} ${path}` !== 'POST /session');

test.each(protectedRoutes)("%s %s refuses a learner's token", async (method, path) => {
  const learner = await server.signUpLearner();
  const cookie = `droplight_editor=${learner.tokens.sessionToken}`;

  const response = await learner.send(method, `/admin/api${path}`, undefined, { cookie });

  expect(response.status).toBe(401);
});

describe('without the CSRF token', async () => {
  const editor = await signInNewEditor(server);

  test.each(protectedRoutes.filter(([method]) => method !== 'GET'))(
    '%s %s is refused',
    async (method, path) => {
      const response = await editor.send(method, path, undefined, { 'x-csrf-token': '' });
      expect(response.body.code).toBe('invalid_csrf_token');
    },
  );
});

test("a learner's password does not sign in an editor", async () => {
  const login = { email: 'learner@example.com', password: 'learner-password' };
  await server.signUpLearner(login);
  expect((await signIn(login)).status).toBe(401);
});

test('the session cookie is HttpOnly, Secure and SameSite', async () => {
  const { headers } = await signIn(await signInNewEditor(server), { host: 'droplight.example' });
  expect(headers['set-cookie']).toMatch(/Path=\/admin; HttpOnly; Secure; SameSite=Strict$/);
});

test('repeated wrong passwords block even the right one', async () => {
  const editor = await signInNewEditor(server);
  for (let count = 0; count < EDITOR_SIGN_IN_POLICY.maxCount; count += 1)
    await signIn({ ...editor, password: 'wrong' });

  expect((await signIn(editor)).status).toBe(429);
});

test('signing out ends the session on the server', async () => {
  const editor = await signInNewEditor(server);
  await editor.send('DELETE', '/session');
  expect(await getSessionStatus(editor)).toBe(401);
});

test('a new password ends existing sessions', async () => {
  const editor = await signInNewEditor(server);
  await setEditorPassword(server.context, editor.email, 'another-password');
  expect(await getSessionStatus(editor)).toBe(401);
});

test('a revoked editor cannot sign in', async () => {
  const editor = await signInNewEditor(server);
  await setEditorPassword(server.context, editor.email, null);
  expect((await signIn(editor)).status).toBe(401);
});

test('seeding an existing editor keeps the session', async () => {
  const editor = await signInNewEditor(server);
  await seedEditor(server.context, editor);
  expect(await getSessionStatus(editor)).toBe(200);
});

test('a session expires', async () => {
  const editor = await signInNewEditor(server);
  server.clock.advance(EDITOR_SESSION_LIFETIME_MS);
  expect(await getSessionStatus(editor)).toBe(401);
});

describe('a page that was built after startup', () => {
  mkdirSync(join(adminDirectory, 'assets'), { recursive: true });
  writeFileSync(join(adminDirectory, 'index.html'), 'the page');

  test.each(['/admin', '/admin/', '/admin/questions/a1-a-001/edit'])(
    'is served at %s',
    async (path) => {
      expect((await server.anonymous.get(path)).body).toBe('the page');
    },
  );

  test('may run only its own scripts', async () => {
    const { headers } = await server.anonymous.get('/admin');
    expect(headers['content-security-policy']).toContain("default-src 'none'; script-src 'self';");
  });

  test.each(['/admin/api/unknown', '/admin/assets/missing.js'])(
    'is not served at %s',
    async (path) => {
      expect((await server.anonymous.get(path)).status).toBe(404);
    },
  );
});
