import { randomUUID } from 'node:crypto';
import { afterEach, expect, test } from 'vitest';
import { completeTest } from '../../../../dev/seed/completeTest.ts';
import { startTestServer } from '../../../test/harness.ts';
import { loadContent } from './loadContent.ts';
import { readAllContent, readBlueprint } from './readContentFiles.ts';
import { applyItemChanges, planItemChanges } from './saveItems.ts';

const server = await startTestServer();
const { pool, db } = server.context;
const learner = await server.signUpLearner();
const [a1Content, ...otherContent] = readAllContent();

const loadA1Questions = (questions) =>
  loadContent(pool, readBlueprint(), [{ ...a1Content, questions }, ...otherContent]);
const listPracticeStems = async () =>
  (await learner.get('/questions?area=A1')).body.questions.map(({ stem }) => stem);

afterEach(() => loadA1Questions(a1Content.questions));

test('loading unchanged files leaves every content version as it was', async () => {
  const before = await learner.get('/areas');
  await loadContent(pool);
  expect((await learner.get('/areas')).body).toEqual(before.body);
});

test('a changed file reaches the practice pool', async () => {
  await loadA1Questions(a1Content.questions.map((question) => ({ ...question, stem: 'Revised' })));
  expect(new Set(await listPracticeStems())).toEqual(new Set(['Revised']));
});

test('a past attempt reviews identically after its questions are revised and retired', async () => {
  const { id } = await completeTest(
    server.context,
    learner.profileId,
    { areaCode: 'A1', kind: 'warmup' },
    { accuracy: 0.6 },
  );
  const before = await learner.get(`/attempts/${id}`);

  await loadA1Questions(a1Content.questions.map((question) => ({ ...question, correctIndex: 0 })));
  await loadA1Questions([]);

  expect((await learner.get(`/attempts/${id}`)).body).toEqual(before.body);
});

test('a bank too small for a full test is refused plainly', async () => {
  await loadA1Questions(a1Content.questions.slice(0, 20));
  const reply = await learner.post('/attempts', { areaCode: 'A1', kind: 'full' });
  expect(reply).toMatchObject({ status: 409, body: { code: 'bank_too_small' } });
});

test("loading files does not overwrite an editor's change", async () => {
  const content = {
    ...a1Content.questions.find((question) => question.pool === 'practice'),
    stem: 'Edited',
  };
  await applyItemChanges(
    db,
    await planItemChanges(db, [{ kind: 'question', content }]),
    randomUUID(),
  );

  await loadContent(pool);

  expect(await listPracticeStems()).toContain('Edited');
});
