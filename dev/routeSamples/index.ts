import { createLearner } from '../seed/createLearner.ts';
import { seedProPlan } from '../seed/seedProPlan.ts';
import { signInEditor } from '../seed/signInEditor.ts';
import type { DevServer } from '../server/startDevServer.ts';
import { ACCOUNT_SAMPLES } from './accountSamples.ts';
import { EDITOR_SAMPLES } from './editorSamples.ts';
import { MATCH_SAMPLES } from './matchSamples.ts';
import { PUBLIC_SAMPLES, SAMPLE_LOGIN } from './publicSamples.ts';
import { SCENARIO_SAMPLES } from './scenarioSamples.ts';
import { createLearnerHeaders, sendRequest } from './sendRequest.ts';
import { STUDY_SAMPLES } from './studySamples.ts';
import type { RouteSample, SampleFixture, SampleRequest } from './types.ts';

export const ROUTE_SAMPLES: RouteSample[] = [
  ...PUBLIC_SAMPLES,
  ...ACCOUNT_SAMPLES,
  ...STUDY_SAMPLES,
  ...SCENARIO_SAMPLES,
  ...MATCH_SAMPLES,
  ...EDITOR_SAMPLES,
];

export async function createSampleFixture(server: DevServer): Promise<SampleFixture> {
  const learner = await createLearner(server.context, { password: SAMPLE_LOGIN.password });
  await seedProPlan(server.context, learner.profileId);
  const editorHeaders = await signInEditor(server, SAMPLE_LOGIN);
  const headers = { ...createLearnerHeaders(learner), ...editorHeaders };

  return {
    server,
    learner,
    editorHeaders,
    async callRoute(route, request) {
      const { status, text } = await sendRequest(server.url, route, { headers, ...request });
      if (status !== 200) throw new Error(`${route} returned ${status}: ${text}`);
      return JSON.parse(text);
    },
  };
}

/** Returns a valid request for `sample`, with only the credentials that its `access` requires. */
export async function prepareRequest(
  fixture: SampleFixture,
  sample: RouteSample,
): Promise<SampleRequest> {
  const learnerHeaders = createLearnerHeaders(fixture.learner);
  const headersByAccess = {
    public: {},
    learner: learnerHeaders,
    owner: learnerHeaders,
    editor: fixture.editorHeaders,
  };
  return { headers: headersByAccess[sample.access], ...(await sample.prepare?.(fixture)) };
}
