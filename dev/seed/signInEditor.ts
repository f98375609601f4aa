import type { Server } from '@droplight/server/createServer';
import { seedEditor } from './seedEditor.ts';

/** Creates the editor if needed, signs in, and returns the session's cookie and CSRF headers. */
export async function signInEditor(
  { app, context }: Server,
  login: { email: string; password: string },
): Promise<Record<string, string>> {
  await seedEditor(context, login);
  const response = await app.inject({ method: 'POST', url: '/admin/api/session', payload: login });
  return {
    cookie: response.cookies.map(({ name, value }) => `${name}=${value}`).join('; '),
    'x-csrf-token': response.json<{ csrfToken: string }>().csrfToken,
  };
}
