import { entitlementSchema } from '@droplight/core/contract/entitlement';
import type { Feature } from '../../http/feature.ts';
import { getEntitlement } from './queries.ts';

export const entitlementsFeature: Feature = {
  registerLearnerRoutes(app, { db, clock }) {
    app.get('/entitlement', { schema: { response: { 200: entitlementSchema } } }, ({ session }) =>
      getEntitlement(db, session.profileId, clock.now()),
    );
  },
};
