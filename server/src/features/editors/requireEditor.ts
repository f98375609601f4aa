import { CSRF_HEADER, type EditorSession } from '@droplight/core/contract/admin/session';
import type { ServerContext } from '../../context.ts';
import { ApiError } from '../../http/apiError.ts';
import type { App } from '../../http/feature.ts';
import { hashToken } from '../auth/secrets.ts';
import { findSessionEditor } from './queries.ts';
import { deriveCsrfToken, SESSION_COOKIE_NAME } from './sessionCookie.ts';

declare module 'fastify' {
  interface FastifyRequest {
    /** Set on editor routes only. */
    editor: EditorSession & { id: string; tokenHash: string };
  }
}

const SAFE_METHODS = ['GET', 'HEAD'];

/** Makes every route in `scope` require an editor's session cookie and, to write, its CSRF token. */
export function requireEditor(scope: App, { db, clock }: ServerContext): void {
  scope.decorateRequest('editor');
  scope.addHook('onRequest', async (request) => {
    const token = request.cookies[SESSION_COOKIE_NAME];
    const editor = token && (await findSessionEditor(db, hashToken(token), clock.now()));
    if (!editor) throw new ApiError(401, 'unauthorized', 'Sign in to continue.');

    const csrfToken = deriveCsrfToken(token);
    if (!SAFE_METHODS.includes(request.method) && request.headers[CSRF_HEADER] !== csrfToken) {
      throw new ApiError(403, 'invalid_csrf_token', 'Your session changed. Try that again.');
    }
    request.editor = { ...editor, csrfToken, tokenHash: hashToken(token) };
  });
}
