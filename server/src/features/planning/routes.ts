import {
  areaParamsSchema,
  areaPlanListSchema,
  calendarQuerySchema,
  dailyCalendarSchema,
  dateParamsSchema,
  saveAreaRequestSchema,
  scheduleRequestSchema,
} from '@droplight/core/contract/admin/planning';
import { emptyReplySchema } from '@droplight/core/contract/common';
import type { ServerContext } from '../../context.ts';
import type { App } from '../../http/feature.ts';
import { listAreaPlans } from './areaQueries.ts';
import { getCalendar } from './getCalendar.ts';
import { saveArea } from './saveArea.ts';
import { scheduleDay } from './scheduleDay.ts';

export function registerPlanningRoutes(app: App, context: ServerContext): void {
  app.get('/areas', { schema: { response: { 200: areaPlanListSchema } } }, async () => ({
    areas: await listAreaPlans(context.db),
  }));

  app.put(
    '/areas/:code',
    {
      schema: {
        params: areaParamsSchema,
        body: saveAreaRequestSchema,
        response: { 200: emptyReplySchema },
      },
    },
    async ({ editor, params, body }) => {
      await saveArea(context, editor.id, params.code, body);
      return {};
    },
  );

  app.get(
    '/calendar',
    { schema: { querystring: calendarQuerySchema, response: { 200: dailyCalendarSchema } } },
    ({ query }) => getCalendar(context, query.month),
  );

  app.put(
    '/calendar/:date',
    {
      schema: {
        params: dateParamsSchema,
        body: scheduleRequestSchema,
        response: { 200: emptyReplySchema },
      },
    },
    async ({ editor, params, body }) => {
      await scheduleDay(context, editor.id, params.date, body.key);
      return {};
    },
  );
}
