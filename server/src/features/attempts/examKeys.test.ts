import { beforeEach, expect, test } from 'vitest';
import { startTestServer } from '../../../test/harness.ts';

const KEY_FIELD_PATTERN = /"(correctIndex|explanation|optionNotes|takeaway|correct)":/;

const server = await startTestServer();
let learner;
let attempt;

beforeEach(async () => {
  learner = await server.signUpLearner();
  attempt = (await learner.post('/attempts', { areaCode: 'A5', kind: 'full' })).body;
});

function drillFirstQuestion() {
  return learner.post('/attempts', {
    areaCode: 'A5',
    kind: 'targeted',
    target: { type: 'missed' },
    revisionIds: [attempt.questions[0].revisionId],
  });
}

test('a started test has no keys', () => {
  expect(attempt.questions).toHaveLength(45);
  expect(JSON.stringify(attempt)).not.toMatch(KEY_FIELD_PATTERN);
});

test("another learner's results add no keys to an open test with the same questions", async () => {
  const otherLearner = await server.signUpLearner();
  for (let testCount = 0; testCount < 2; testCount += 1) {
    const { body } = await otherLearner.post('/attempts', { areaCode: 'A5', kind: 'full' });
    await otherLearner.post(`/attempts/${body.id}/submit`, { answers: [] });
  }
  const resumed = await learner.post('/attempts', { areaCode: 'A5', kind: 'full' });
  expect(resumed.body).toEqual(attempt);
});

test('a quit test has no keys', async () => {
  await learner.post(`/attempts/${attempt.id}/abandon`);
  const { body } = await learner.get(`/attempts/${attempt.id}`);
  expect(body.status).toBe('abandoned');
  expect(JSON.stringify(body)).not.toMatch(KEY_FIELD_PATTERN);
});

test('the question list holds only the practice pool', async () => {
  const { questions } = (await learner.get('/questions?area=A5&kind=warmup')).body;
  expect(new Set(questions.map(({ pool }) => pool))).toEqual(new Set(['practice']));
});

test('the exam pool cannot be listed', async () => {
  expect((await learner.get('/questions?area=A5&kind=full')).status).toBe(403);
});

test('a question of an open test cannot be saved', async () => {
  expect(
    (await learner.put(`/questions/${attempt.questionIds[0]}/saved`, { isSaved: true })).status,
  ).toBe(403);
});

test('a question of an open test cannot be drilled', async () => {
  expect((await drillFirstQuestion()).status).toBe(403);
});

test('a question can be drilled after its test is submitted', async () => {
  await learner.post(`/attempts/${attempt.id}/submit`, { answers: [] });
  expect((await drillFirstQuestion()).status).toBe(200);
});

test.each(['full', 'warmup'])(
  "starting a %s test with another learner's attempt id reveals nothing",
  async (kind) => {
    const stranger = await server.signUpLearner();
    expect(
      (await stranger.post('/attempts', { id: attempt.id, areaCode: 'A5', kind })).status,
    ).toBe(404);
  },
);
