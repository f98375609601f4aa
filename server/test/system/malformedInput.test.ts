import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  createSampleFixture,
  prepareRequest,
  ROUTE_SAMPLES,
} from '../../../dev/routeSamples/index.ts';
import { sendRequest } from '../../../dev/routeSamples/sendRequest.ts';
import { startTestServer } from '../harness.ts';
import { applyMutation, DEEPLY_NESTED_JSON, mutationArbitrary } from './mutations.ts';

const PROPERTY_OPTIONS = { seed: 20270108, numRuns: 50, endOnFailure: true };
const OVERSIZED_JSON = JSON.stringify({ text: 'x'.repeat(300 * 1024) });

const server = await startTestServer();
const fixture = await createSampleFixture(server);
const writeSamples = ROUTE_SAMPLES.filter(({ route }) => !route.startsWith('GET'));

async function sendRawJson(sample, json) {
  const request = await prepareRequest(fixture, sample);
  const headers = { ...request.headers, 'content-type': 'application/json' };
  return sendRequest(server.url, sample.route, { ...request, headers, body: Buffer.from(json) });
}

test.each(writeSamples)('$route refuses truncated JSON', async (sample) => {
  const { status, text } = await sendRawJson(sample, '{"a":');
  expect(status, text).toBe(400);
});

test.each(writeSamples)('$route refuses an oversized JSON body', async (sample) => {
  expect([400, 413]).toContain((await sendRawJson(sample, OVERSIZED_JSON)).status);
});

test.each(writeSamples)('$route survives deeply nested JSON', async (sample) => {
  expect((await sendRawJson(sample, DEEPLY_NESTED_JSON)).status).toBeLessThan(500);
});

test.each(ROUTE_SAMPLES)('$route never answers a mutated request with a 5xx', async (sample) => {
  const request = await prepareRequest(fixture, sample);
  const parts = ['params', 'query', 'body'].filter((part) => part in request);
  const partArbitrary = parts.length > 0 ? fc.constantFrom(...parts) : fc.constant('query');

  const property = fc.asyncProperty(partArbitrary, mutationArbitrary, async (part, mutation) => {
    const mutated = {
      ...request,
      [part]: applyMutation(request[part] ?? { cursor: '' }, mutation),
    };
    expect((await sendRequest(server.url, sample.route, mutated)).status).toBeLessThan(500);
  });
  await fc.assert(property, PROPERTY_OPTIONS);
});
