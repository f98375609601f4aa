import { tokenPairSchema } from '@droplight/core/contract/auth';
import {
  appleNonceSchema,
  appleSignInRequestSchema,
  googleSignInRequestSchema,
} from '@droplight/core/contract/identity';
import { MINUTE_MS } from '@droplight/core/rules/time';
import type { Feature } from '../../http/feature.ts';
import { SIGN_IN_ROUTE_CONFIG } from '../auth/signInRouteConfig.ts';
import { APPLE_REVOCATION_JOB, revokeAppleGrant } from './appleRevocation.ts';
import type { AppleGrant } from './providers.ts';
import { deleteExpiredNonces } from './queries.ts';
import {
  signInWithAppleToken,
  signInWithGoogleToken,
  startAppleSignIn,
} from './signInWithProvider.ts';

export const identityFeature: Feature = {
  registerPublicRoutes(app, context) {
    const config = SIGN_IN_ROUTE_CONFIG;
    const response = { 200: tokenPairSchema };

    app.post('/auth/apple/nonce', { config, schema: { response: { 200: appleNonceSchema } } }, () =>
      startAppleSignIn(context),
    );

    app.post(
      '/auth/apple',
      { config, schema: { body: appleSignInRequestSchema, response } },
      ({ body }) => signInWithAppleToken(context, body),
    );

    app.post(
      '/auth/google',
      { config, schema: { body: googleSignInRequestSchema, response } },
      ({ body }) => signInWithGoogleToken(context, body),
    );
  },

  createJobHandlers: (context) => ({
    [APPLE_REVOCATION_JOB]: (payload) => revokeAppleGrant(context, payload as AppleGrant),
  }),

  periodicTasks: [
    {
      name: 'deleteExpiredNonces',
      intervalMs: 10 * MINUTE_MS,
      run: ({ db, clock }) => deleteExpiredNonces(db, clock.now()),
    },
  ],
};
