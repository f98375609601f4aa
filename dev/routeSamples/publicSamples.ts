import { randomUUID } from 'node:crypto';
import type { RouteSample, SampleFixture } from './types.ts';

export const SAMPLE_LOGIN = { email: 'sample@example.com', password: 'sample password' };

function createEmail(): string {
  return `${randomUUID()}@example.com`;
}

async function requestCode({ server, callRoute }: SampleFixture): Promise<object> {
  const email = createEmail();
  await callRoute('POST /auth/email/request', { body: { email } });
  return { email, code: server.mailbox.findLatestCode(email) };
}

const SAMPLES: Omit<RouteSample, 'access'>[] = [
  { route: 'GET /health' },
  { route: 'GET /openapi.json' },
  { route: 'GET /privacy' },
  { route: 'GET /terms' },
  { route: 'GET /delete-account' },
  { route: 'GET /assets/*', prepare: () => ({ params: { '*': 'OFL.txt' } }) },
  { route: 'POST /delete-account', prepare: () => ({ body: { email: createEmail() } }) },
  {
    route: 'POST /delete-account/confirm',
    prepare: async (fixture) => ({ body: await requestCode(fixture) }),
  },
  { route: 'POST /auth/email/request', prepare: () => ({ body: { email: createEmail() } }) },
  {
    route: 'POST /auth/email/verify',
    prepare: async (fixture) => ({ body: await requestCode(fixture) }),
  },
  {
    route: 'POST /auth/password',
    prepare: ({ learner }) => ({ body: { ...SAMPLE_LOGIN, email: learner.email } }),
  },
  {
    route: 'POST /auth/password/set',
    prepare: async (fixture) => ({ body: { ...SAMPLE_LOGIN, ...(await requestCode(fixture)) } }),
  },
  { route: 'POST /auth/refresh', prepare: ({ learner }) => ({ body: learner.tokens }) },
  { route: 'POST /auth/apple/nonce' },
  {
    route: 'POST /auth/apple',
    async prepare({ callRoute }) {
      const { nonce } = await callRoute<{ nonce: string }>('POST /auth/apple/nonce');
      return {
        body: { nonce, identityToken: `stand-in:apple:${nonce}`, authorizationCode: 'code' },
      };
    },
  },
  { route: 'POST /auth/google', prepare: () => ({ body: { identityToken: 'stand-in:google' } }) },
  {
    route: 'POST /billing/notifications/apple',
    prepare: () => ({ body: { signedPayload: 'a.b.c' } }),
  },
  {
    route: 'POST /billing/notifications/google',
    prepare: () => ({ body: { message: { data: 'e30=' } } }),
  },
  { route: 'POST /admin/api/session', prepare: () => ({ body: SAMPLE_LOGIN }) },
];

export const PUBLIC_SAMPLES = SAMPLES.map((sample): RouteSample => ({
  ...sample,
  access: 'public',
}));
