import {
  historyPageSchema,
  historyQuerySchema,
  progressSchema,
} from '@droplight/core/contract/progress';
import type { Feature } from '../../http/feature.ts';
import { getRequestTimeZone } from '../../http/timeZone.ts';
import { getHistoryPage } from './getHistoryPage.ts';
import { getProgress } from './getProgress.ts';

export const progressFeature: Feature = {
  registerLearnerRoutes(app, context) {
    app.get('/progress', { schema: { response: { 200: progressSchema } } }, (request) =>
      getProgress(context, request.session.profileId, getRequestTimeZone(request)),
    );

    app.get(
      '/progress/history',
      { schema: { querystring: historyQuerySchema, response: { 200: historyPageSchema } } },
      ({ session, query }) => getHistoryPage(context.db, session.profileId, query.cursor),
    );
  },
};
