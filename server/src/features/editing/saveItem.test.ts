import { expect, test } from 'vitest';
import { completeTest } from '../../../../dev/seed/completeTest.ts';
import { exhaustExamPool, signInNewEditor } from '../../../test/editorHarness.ts';
import { startTestServer } from '../../../test/harness.ts';
import { loadContent } from '../content/loadContent.ts';

const server = await startTestServer();
const editor = await signInNewEditor(server);
const learner = await server.signUpLearner();

const downloadQuestions = async (areaCode) =>
  (await learner.get(`/questions?area=${areaCode}`)).body;
const downloadCards = async (areaCode) =>
  (await learner.get(`/flashcards?area=${areaCode}`)).body.flashcards;

test('an edit reaches the download under a new content version', async () => {
  const before = await downloadQuestions('A1');
  const [{ id }] = before.questions;

  await editor.editItem(`question/${await editor.getKey(id)}`, { takeaway: 'Edited.' });

  const after = await downloadQuestions('A1');
  expect(after.contentVersion).toBeGreaterThan(before.contentVersion);
  expect(after.questions[0]).toMatchObject({ id, takeaway: 'Edited.' });
});

test('an old attempt reviews identically after its question is edited and retired', async () => {
  const attempt = await completeTest(
    server.context,
    learner.profileId,
    { areaCode: 'A2', kind: 'warmup' },
    { accuracy: 0.6 },
  );
  const before = await learner.get(`/attempts/${attempt.id}`);
  const itemPath = `question/${await editor.getKey(attempt.questionIds[0])}`;

  const edit = await editor.editItem(itemPath, {
    format: 'direct',
    stem: 'Rewritten?',
    options: ['W', 'X', 'Y', 'Z'],
  });
  const retirement = await editor.setActive(itemPath, false);

  expect([edit.status, retirement.status]).toEqual([200, 200]);
  expect((await learner.get(`/attempts/${attempt.id}`)).body).toEqual(before.body);
});

test('of two parallel saves from one version, one gets 409', async () => {
  const { version, draft } = await editor.read('/items/question/a3-a-001');
  const saveTakeaway = (takeaway) =>
    editor.send('PUT', '/items/question/a3-a-001', {
      baseVersion: version,
      draft: { ...draft, takeaway },
    });

  const responses = await Promise.all([saveTakeaway('First.'), saveTakeaway('Second.')]);

  expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
});

test('a repeated save returns the stored item', async () => {
  const { draft } = await editor.read('/items/question/a3-a-002');
  const first = await editor.send('PUT', '/items/question/repeated', { baseVersion: 0, draft });

  const second = await editor.send('PUT', '/items/question/repeated', { baseVersion: 0, draft });

  expect(second).toEqual({ status: 200, body: first.body });
});

test.each([
  ['equal options', { format: 'direct', options: ['Same', 'same', 'C', 'D'] }, 'invalid_content'],
  ['an unknown focus area', { focusArea: 'A3.Z' }, 'unknown_focus_area'],
  [
    'an unknown drawing',
    { figure: { kind: 'drawing', alt: 'A part.', drawingId: 'none' } },
    'unknown_drawing',
  ],
  [
    'inline SVG',
    { figure: { kind: 'drawing', alt: 'A part.', drawingId: 'a6-wiper-circuit', svg: '<svg/>' } },
    'invalid_request',
  ],
])('a question with %s is refused', async (_name, changes, expectedCode) => {
  expect((await editor.editItem('question/a3-a-003', changes)).body.code).toBe(expectedCode);
});

test('a question without notes or a takeaway is saved', async () => {
  const changes = { optionNotes: [null, null, null, null], takeaway: undefined };
  expect((await editor.editItem('question/a3-a-004', changes)).status).toBe(200);
});

test('the log names the editor and the changed fields', async () => {
  await editor.editItem('question/a3-a-005', { explanation: 'Edited.' });

  const [entry] = (await editor.read('/activity')).rows;

  expect(entry).toMatchObject({
    author: editor.email,
    action: 'edited',
    subject: 'a3-a-005',
    detail: 'Explanation',
  });
});

test("a flashcard's history covers edits of the card and of its quiz", async () => {
  const { draft } = await editor.read('/items/flashcard/a1-a-card-01');
  await editor.editItem('flashcard/a1-a-card-01', { takeaway: 'Quiz edit.' });

  const { body } = await editor.editItem('flashcard/a1-a-card-01', { concept: 'Card edit' });

  expect(body.history.map((version) => version.draft)).toEqual([
    draft,
    { ...draft, takeaway: 'Quiz edit.' },
    { ...draft, takeaway: 'Quiz edit.', concept: 'Card edit' },
  ]);
});

test('a flashcard moves to another area with its quiz', async () => {
  const [card] = await downloadCards('A7');

  await editor.editItem(`flashcard/${await editor.getKey(card.id)}`, { focusArea: 'A8.A' });

  expect((await downloadCards('A8')).find(({ id }) => id === card.id).quiz.id).toBe(card.quiz.id);
});

test('a retired flashcard leaves the deck until it is restored', async () => {
  const [card, ...otherCards] = await downloadCards('A4');
  const itemPath = `flashcard/${await editor.getKey(card.id)}`;

  await editor.setActive(itemPath, false);
  expect(await downloadCards('A4')).toEqual(otherCards);

  await editor.setActive(itemPath, true);
  expect(await downloadCards('A4')).toEqual([card, ...otherCards]);
});

test("loading the content files again keeps an editor's work", async () => {
  await editor.editItem('question/a6-a-001', { takeaway: 'Edited.' });
  await editor.setActive('question/a6-a-002', false);

  await loadContent(server.context.pool);

  expect((await editor.read('/items/question/a6-a-001')).draft.takeaway).toBe('Edited.');
  expect((await editor.read('/items/question/a6-a-002')).isActive).toBe(false);
});

test.each([
  ['retired', (itemPath) => editor.setActive(itemPath, false)],
  ['moved to the practice pool', (itemPath) => editor.editItem(itemPath, { pool: 'practice' })],
  ['moved to another focus area', (itemPath) => editor.editItem(itemPath, { focusArea: 'A5.B' })],
])('a question that the full test needs cannot be %s', async (_name, changeItem) => {
  const [{ key }] = await exhaustExamPool(editor, 'A5');
  expect((await changeItem(`question/${key}`)).body.code).toBe('bank_too_short');
});
