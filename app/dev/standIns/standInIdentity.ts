import type { IdentityProviders } from '../../src/services/identity';

/** Signs in at once as apple-learner@example.com or google-learner@example.com. */
export const standInIdentity: IdentityProviders = {
  apple: {
    authorize: async (nonce) => ({
      identityToken: `stand-in:apple-learner:${nonce}`,
      authorizationCode: 'stand-in',
      nonce,
    }),
  },
  google: { authorize: async () => ({ identityToken: 'stand-in:google-learner' }) },
};
