import { profileSchema, profileUpdateSchema } from '@droplight/core/contract/profile';
import type { Feature } from '../../http/feature.ts';
import { getProfile, updateProfile } from './queries.ts';

export const profilesFeature: Feature = {
  registerLearnerRoutes(app, { db }) {
    const response = { 200: profileSchema };

    app.get('/profile', { schema: { response } }, ({ session }) =>
      getProfile(db, session.profileId),
    );

    app.patch(
      '/profile',
      { schema: { body: profileUpdateSchema, response } },
      ({ session, body }) => updateProfile(db, session.profileId, body),
    );
  },
};
