import { subscribe } from 'node:diagnostics_channel';
import { expect, test } from 'vitest';
import {
  createSampleFixture,
  prepareRequest,
  ROUTE_SAMPLES,
} from '../../../dev/routeSamples/index.ts';
import { createLearnerHeaders, sendRequest } from '../../../dev/routeSamples/sendRequest.ts';
import { startTestServer } from '../harness.ts';

// The page's static files, the admin API's 404, and the socket, which has its own access tests.
const ROUTES_WITHOUT_DATA = [
  'GET /admin',
  'GET /admin/*',
  'GET /admin/assets/:name',
  'GET /admin/api/*',
  'GET /matches/socket',
];

const registeredRoutes = [];
subscribe('fastify.initialization', ({ fastify }) => {
  fastify.addHook('onRoute', ({ method, url }) => {
    const methods = [method].flat().filter((name) => name !== 'HEAD');
    const pathWithoutPattern = url.replace(/\(.*\)/, '');
    registeredRoutes.push(...methods.map((name) => `${name} ${pathWithoutPattern}`));
  });
});

const server = await startTestServer();
const fixture = await createSampleFixture(server);
const strangerHeaders = createLearnerHeaders(await server.signUpLearner());

const listSamples = (...accessKinds) =>
  ROUTE_SAMPLES.filter(({ access }) => accessKinds.includes(access));

async function sendSample(sample, overrides) {
  return sendRequest(server.url, sample.route, {
    ...(await prepareRequest(fixture, sample)),
    ...overrides,
  });
}

test('every registered route has a sample', () => {
  const knownRoutes = [...ROUTE_SAMPLES.map(({ route }) => route), ...ROUTES_WITHOUT_DATA];
  expect(registeredRoutes.toSorted()).toEqual(knownRoutes.toSorted());
});

test.each(ROUTE_SAMPLES)('$route accepts its $access caller', async (sample) => {
  const { status, text } = await sendSample(sample);
  expect(status, text).toBe(200);
});

test.each(listSamples('learner', 'owner', 'editor'))(
  '$route refuses an anonymous caller',
  async (sample) => {
    expect((await sendSample(sample, { headers: {} })).status).toBe(401);
  },
);

test.each(listSamples('learner', 'owner'))("$route refuses an editor's session", async (sample) => {
  expect((await sendSample(sample, { headers: fixture.editorHeaders })).status).toBe(401);
});

test.each(listSamples('editor'))("$route refuses a learner's token", async (sample) => {
  expect((await sendSample(sample, { headers: strangerHeaders })).status).toBe(401);
});

test.each(listSamples('owner'))('$route hides the record from another learner', async (sample) => {
  expect((await sendSample(sample, { headers: strangerHeaders })).status).toBe(404);
});
