import { completeRankedMatch } from '../seed/completeRankedMatch.ts';
import { createLearner } from '../seed/createLearner.ts';
import { prepareNewLearner } from './accountSamples.ts';
import type { RouteSample, SampleFixture, SampleRequest } from './types.ts';

async function prepareFinishedMatch({
  server: { context },
  learner,
}: SampleFixture): Promise<SampleRequest> {
  const opponent = await createLearner(context);
  return {
    params: {
      id: await completeRankedMatch(context, [learner.profileId, opponent.profileId], [7, 5]),
    },
  };
}

export const MATCH_SAMPLES: RouteSample[] = [
  { route: 'GET /leaderboard', access: 'learner', prepare: () => ({ query: { view: 'global' } }) },
  { route: 'GET /matches/summary', access: 'learner' },
  { route: 'GET /matches/current', access: 'learner' },
  { route: 'GET /matches/:id', access: 'owner', prepare: prepareFinishedMatch },
  { route: 'POST /matches/:id/quit', access: 'owner', prepare: prepareFinishedMatch },
  { route: 'POST /matches/find', access: 'learner', prepare: prepareNewLearner },
  {
    route: 'POST /matches/code',
    access: 'learner',
    prepare: async (fixture) => ({
      ...(await prepareNewLearner(fixture)),
      body: { areaCode: 'A5' },
    }),
  },
  {
    route: 'POST /matches/join',
    access: 'learner',
    async prepare(fixture) {
      const { code } = await fixture.callRoute<{ code: string }>(
        'POST /matches/code',
        await prepareNewLearner(fixture),
      );
      return { ...(await prepareNewLearner(fixture)), body: { code } };
    },
  },
  {
    route: 'POST /matches/cancel',
    access: 'learner',
    async prepare(fixture) {
      const request = await prepareNewLearner(fixture);
      await fixture.callRoute('POST /matches/find', request);
      return request;
    },
  },
];
