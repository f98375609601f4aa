import type { ServerContext } from '../../context.ts';
import { ApiError } from '../../http/apiError.ts';
import type { App } from '../../http/feature.ts';
import type { Session } from './queries.ts';
import { findSession } from './sessions.ts';

declare module 'fastify' {
  interface FastifyRequest {
    /** Set on learner routes only. */
    session: Session;
  }
}

/** Makes every route in `scope` refuse requests without a valid learner session token. */
export function requireSession(scope: App, context: ServerContext): void {
  scope.decorateRequest('session');
  scope.addHook('onRequest', async (request, reply) => {
    const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
    const session = token && (await findSession(context, token));
    if (!session) throw new ApiError(401, 'unauthorized', 'Sign in to continue.');
    request.session = session;
    void reply.header('cache-control', 'no-store');
  });
}
