import { areaListSchema } from '@droplight/core/contract/areas';
import type { Feature } from '../../http/feature.ts';
import { listAreas } from './queries.ts';

export const contentFeature: Feature = {
  registerLearnerRoutes(app, { db }) {
    app.get('/areas', { schema: { response: { 200: areaListSchema } } }, async () => ({
      areas: await listAreas(db),
    }));
  },
};
