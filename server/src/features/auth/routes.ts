import {
  emailCodeRequestSchema,
  passwordSignInRequestSchema,
  refreshRequestSchema,
  sessionInfoSchema,
  setPasswordRequestSchema,
  tokenPairSchema,
  verifyCodeRequestSchema,
} from '@droplight/core/contract/auth';
import { emptyReplySchema } from '@droplight/core/contract/common';
import { MINUTE_MS } from '@droplight/core/rules/time';
import type { Feature } from '../../http/feature.ts';
import { sendEmailCode, signInWithCode } from './emailCodes.ts';
import { setPassword, signInWithPassword } from './passwords.ts';
import { deleteExpiredAuthRows, deleteSession } from './queries.ts';
import { refreshSession } from './sessions.ts';
import { SIGN_IN_ROUTE_CONFIG } from './signInRouteConfig.ts';

const ID_PREFIX_LENGTH = 24;

export const authFeature: Feature = {
  registerPublicRoutes(app, context) {
    const config = SIGN_IN_ROUTE_CONFIG;
    const response = { 200: tokenPairSchema };

    app.post(
      '/auth/email/request',
      { config, schema: { body: emailCodeRequestSchema, response: { 200: emptyReplySchema } } },
      async ({ body }) => {
        await sendEmailCode(context, body.email);
        return {};
      },
    );

    app.post(
      '/auth/email/verify',
      { config, schema: { body: verifyCodeRequestSchema, response } },
      ({ body }) => signInWithCode(context, body),
    );

    app.post(
      '/auth/password',
      { config, schema: { body: passwordSignInRequestSchema, response } },
      ({ body }) => signInWithPassword(context, body),
    );

    app.post(
      '/auth/password/set',
      { config, schema: { body: setPasswordRequestSchema, response } },
      ({ body }) => setPassword(context, body),
    );

    app.post('/auth/refresh', { schema: { body: refreshRequestSchema, response } }, ({ body }) =>
      refreshSession(context, body.refreshToken),
    );
  },

  registerLearnerRoutes(app, { db }) {
    app.get(
      '/auth/session',
      { schema: { response: { 200: sessionInfoSchema } } },
      ({ session }) => ({
        profileId: session.profileId,
        idPrefix: session.id.slice(0, ID_PREFIX_LENGTH),
      }),
    );

    app.post(
      '/auth/sign-out',
      { schema: { response: { 200: emptyReplySchema } } },
      async ({ session }) => {
        await deleteSession(db, session.id);
        return {};
      },
    );
  },

  periodicTasks: [
    {
      name: 'deleteExpiredAuthRows',
      intervalMs: 10 * MINUTE_MS,
      run: ({ db, clock }) => deleteExpiredAuthRows(db, clock.now()),
    },
  ],
};
