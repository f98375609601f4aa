import { reportListQuerySchema, reportPageSchema } from '@droplight/core/contract/admin/reports';
import { emptyReplySchema, idParamsSchema } from '@droplight/core/contract/common';
import type { ServerContext } from '../../context.ts';
import type { App } from '../../http/feature.ts';
import { listReports } from './listReports.ts';
import { resolveReport } from './resolveReport.ts';

export function registerReportQueueRoutes(app: App, context: ServerContext): void {
  app.get(
    '/reports',
    { schema: { querystring: reportListQuerySchema, response: { 200: reportPageSchema } } },
    ({ query }) => listReports(context.db, query),
  );

  app.post(
    '/reports/:id/resolve',
    { schema: { params: idParamsSchema, response: { 200: emptyReplySchema } } },
    async ({ editor, params }) => {
      await resolveReport(context, editor.id, params.id);
      return {};
    },
  );
}
