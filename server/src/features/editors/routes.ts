import { activityPageSchema } from '@droplight/core/contract/admin/activity';
import { pageQuerySchema } from '@droplight/core/contract/admin/paging';
import { editorSessionSchema } from '@droplight/core/contract/admin/session';
import { passwordSignInRequestSchema } from '@droplight/core/contract/auth';
import { emptyReplySchema } from '@droplight/core/contract/common';
import type { ServerContext } from '../../context.ts';
import type { App } from '../../http/feature.ts';
import { listActivity } from './activityQueries.ts';
import { deleteEditorSession } from './queries.ts';
import { createCookieOptions, deriveCsrfToken, SESSION_COOKIE_NAME } from './sessionCookie.ts';
import { signInEditor } from './signInEditor.ts';

export function registerSignInRoute(app: App, context: ServerContext): void {
  app.post(
    '/session',
    { schema: { body: passwordSignInRequestSchema, response: { 200: editorSessionSchema } } },
    async (request, reply) => {
      const token = await signInEditor(context, request.body);
      void reply.setCookie(SESSION_COOKIE_NAME, token, createCookieOptions(request));
      return { email: request.body.email, csrfToken: deriveCsrfToken(token) };
    },
  );
}

export function registerEditorRoutes(app: App, { db }: ServerContext): void {
  app.get('/session', { schema: { response: { 200: editorSessionSchema } } }, ({ editor }) => ({
    email: editor.email,
    csrfToken: editor.csrfToken,
  }));

  app.delete(
    '/session',
    { schema: { response: { 200: emptyReplySchema } } },
    async (request, reply) => {
      await deleteEditorSession(db, request.editor.tokenHash);
      void reply.clearCookie(SESSION_COOKIE_NAME, createCookieOptions(request));
      return {};
    },
  );

  app.get(
    '/activity',
    { schema: { querystring: pageQuerySchema, response: { 200: activityPageSchema } } },
    ({ query }) => listActivity(db, query.page),
  );
}
