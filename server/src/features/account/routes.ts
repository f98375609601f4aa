import { emptyReplySchema } from '@droplight/core/contract/common';
import type { Feature } from '../../http/feature.ts';
import { deleteAccount } from './deleteAccount.ts';

export const accountFeature: Feature = {
  registerLearnerRoutes(app, context) {
    app.delete(
      '/account',
      { schema: { response: { 200: emptyReplySchema } } },
      async ({ session }) => {
        await deleteAccount(context, session.profileId);
        return {};
      },
    );
  },
};
