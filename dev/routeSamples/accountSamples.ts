import { createLearner } from '../seed/createLearner.ts';
import { createLearnerHeaders } from './sendRequest.ts';
import type { RouteSample, SampleFixture, SampleRequest } from './types.ts';

export async function prepareNewLearner({ server }: SampleFixture): Promise<SampleRequest> {
  return { headers: createLearnerHeaders(await createLearner(server.context)) };
}

export const ACCOUNT_SAMPLES: RouteSample[] = [
  { route: 'GET /auth/session', access: 'learner' },
  { route: 'POST /auth/sign-out', access: 'learner', prepare: prepareNewLearner },
  { route: 'DELETE /account', access: 'learner', prepare: prepareNewLearner },
  { route: 'GET /profile', access: 'learner' },
  {
    route: 'PATCH /profile',
    access: 'learner',
    prepare: () => ({
      body: {
        displayName: 'Bay Four',
        targetAreas: ['A5', 'A6'],
        examDate: '2030-01-01',
        reminderTime: '07:30',
      },
    }),
  },
  { route: 'GET /entitlement', access: 'learner' },
  { route: 'GET /billing', access: 'learner' },
  {
    route: 'POST /billing/purchases',
    access: 'learner',
    prepare: ({ learner }) => ({
      body: { store: 'appStore', purchaseToken: `stand-in:yearly:${learner.profileId}` },
    }),
  },
];
