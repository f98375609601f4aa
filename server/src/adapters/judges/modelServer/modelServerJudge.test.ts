import Fastify, { type RouteHandlerMethod } from 'fastify';
import { expect, onTestFinished, test } from 'vitest';
import { gradeRun } from '../../../features/grading/gradeRun.ts';
import { getScenario, readScenarios } from '../../../features/grading/scenarioFiles.ts';
import { createJudge } from '../createJudge.ts';

const scenario = getScenario(readScenarios(), 'a6-rear-lamps-act-up');
const RUN = {
  scenario,
  stepsTaken: [{ testId: 'ground-drop', justification: 'The lamps share one ground.' }],
  chosenCause: scenario.rootCause,
};
const VALID_REPLY = {
  quotation1: 'share one ground',
  verdict1: 'sound',
  feedback: 'Step 1 showed 5.8 V on the ground, which proved it.',
};

async function startModelServer(handler: RouteHandlerMethod) {
  const server = Fastify({ forceCloseConnections: true });
  server.post('/v1/chat/completions', handler);
  onTestFinished(() => server.close());
  return server.listen({ host: '127.0.0.1', port: 0 });
}

function createCompletion(overrides = {}) {
  return { choices: [{ message: { content: JSON.stringify({ ...VALID_REPLY, ...overrides }) } }] };
}

async function gradeWithServer(
  handler: RouteHandlerMethod,
  { path = '', signal = new AbortController().signal } = {},
) {
  const url = await startModelServer(handler);
  return gradeRun(createJudge({ GRADER_URL: url + path, GRADER_MODEL: 'shop-model' }), RUN, signal);
}

test('a valid reply supplies the verdicts and the feedback', async () => {
  expect(await gradeWithServer(() => createCompletion())).toMatchObject({
    grade: 100,
    feedback: VALID_REPLY.feedback,
    judge: { kind: 'model_server', model: 'shop-model' },
  });
});

test('the request has temperature 0, a strict schema and the rubric notes', async () => {
  let requestBody: unknown;
  await gradeWithServer(({ body }) => {
    requestBody = body;
    return createCompletion();
  });
  expect(requestBody).toMatchObject({
    model: 'shop-model',
    temperature: 0,
    messages: [
      { role: 'system' },
      { role: 'user', content: expect.stringContaining(scenario.rubricNotes) },
    ],
    response_format: {
      type: 'json_schema',
      json_schema: { strict: true, schema: { required: Object.keys(VALID_REPLY) } },
    },
  });
});

test.each(['/', '/v1', '/v1/', '/v1/chat/completions'])(
  'GRADER_URL may end in %s',
  async (path) => {
    expect((await gradeWithServer(() => createCompletion(), { path })).grade).toBe(100);
  },
);

test.each(['', 'voltage drop under load'])(
  'the quotation "%s" is not in the reason and earns no credit',
  async (quotation1) => {
    const { reasonVerdicts } = await gradeWithServer(() => createCompletion({ quotation1 }));
    expect(reasonVerdicts).toMatchObject([{ verdict: 'not_credited' }]);
  },
);

test.each([
  ['cites an invented reading', { feedback: 'You measured 9.37 V at the ground.' }],
  ['is a fragment', { feedback: 'OK' }],
  ['follows an overruled verdict', { quotation1: 'not in the reason' }],
])('feedback that %s is replaced by composed feedback', async (_, overrides) => {
  const { feedback } = await gradeWithServer(() => createCompletion(overrides));
  expect(feedback).toContain('is the right call');
});

test.each([
  ['no choices', { choices: [] }],
  ['truncated JSON', { choices: [{ message: { content: '{"quotation1": "sha' } }] }],
  ['a missing verdict', createCompletion({ verdict1: undefined })],
  ['an unknown verdict', createCompletion({ verdict1: 'excellent' })],
  ['a grade field', createCompletion({ grade: 100 })],
])('a reply with %s is rejected', async (_, completion) => {
  await expect(gradeWithServer(() => completion)).rejects.toThrow('does not match the schema');
});

test('an error status is rejected with its body', async () => {
  await expect(
    gradeWithServer((_, reply) => reply.code(503).send('Loading model')),
  ).rejects.toThrow('HTTP 503: Loading model');
});

test('an abort ends a stalled request', async () => {
  const controller = new AbortController();
  const stallRequest = () => new Promise(() => controller.abort());
  await expect(gradeWithServer(stallRequest, { signal: controller.signal })).rejects.toThrow(
    'aborted',
  );
});

test('GRADER_URL without GRADER_MODEL is refused', () => {
  expect(() => createJudge({ GRADER_URL: 'http://127.0.0.1:8080' })).toThrow('Set both');
});
