import { HOUR_MS } from '@droplight/core/rules/time';
import cookie from '@fastify/cookie';
import type { ServerContext } from '../../context.ts';
import { handleNotFound } from '../../http/errorHandler.ts';
import type { App, Feature } from '../../http/feature.ts';
import { registerEditingRoutes } from '../editing/routes.ts';
import { deleteExpiredEditorSessions } from '../editors/queries.ts';
import { requireEditor } from '../editors/requireEditor.ts';
import { registerEditorRoutes, registerSignInRoute } from '../editors/routes.ts';
import { registerPlanningRoutes } from '../planning/routes.ts';
import { registerReportQueueRoutes } from '../reportQueue/routes.ts';
import { registerSpreadsheetRoutes } from '../spreadsheets/routes.ts';
import { servePage } from './servePage.ts';

async function registerApi(api: App, context: ServerContext): Promise<void> {
  await api.register(cookie);
  api.addHook('onRequest', async (_request, reply) => {
    void reply.header('cache-control', 'no-store');
  });
  // Without this route, an unknown API path would be answered with the page.
  api.get('/*', { schema: { hide: true } }, handleNotFound);

  registerSignInRoute(api, context);
  await api.register(async (scope: App) => {
    requireEditor(scope, context);
    registerEditorRoutes(scope, context);
    registerEditingRoutes(scope, context);
    registerPlanningRoutes(scope, context);
    registerReportQueueRoutes(scope, context);
    registerSpreadsheetRoutes(scope, context);
  });
}

export const adminFeature: Feature = {
  async registerPublicRoutes(app, context) {
    await app.register((api: App) => registerApi(api, context), { prefix: '/admin/api' });
    await servePage(app, context);
  },

  periodicTasks: [
    {
      name: 'deleteExpiredEditorSessions',
      intervalMs: HOUR_MS,
      run: ({ db, clock }) => deleteExpiredEditorSessions(db, clock.now()),
    },
  ],
};
