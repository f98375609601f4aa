import { analysisSchema } from '@droplight/core/contract/analysis';
import type { Feature } from '../../http/feature.ts';
import { getAnalysis } from './getAnalysis.ts';

export const analysisFeature: Feature = {
  registerLearnerRoutes(app, context) {
    app.get('/analysis', { schema: { response: { 200: analysisSchema } } }, ({ session }) =>
      getAnalysis(context, session.profileId),
    );
  },
};
