import { MAX_IMPORT_BYTES } from '@droplight/core/contract/admin/spreadsheets';
import { expect, test } from 'vitest';
import { createQuestionRows } from '../../../../dev/seed/questionSheet.ts';
import { exhaustExamPool, signInNewEditor } from '../../../test/editorHarness.ts';
import { startTestServer } from '../../../test/harness.ts';
import { writeSpreadsheet } from './writeSpreadsheet.ts';

const server = await startTestServer({ logLevel: 'silent' });
const editor = await signInNewEditor(server);

const countQuestions = async (search) =>
  (await editor.read(`/items?kind=question&search=${search}`)).totalCount;
const readDraft = async (itemPath) => (await editor.read(`/items/${itemPath}`)).draft;

/** Returns the cells that make a row an update of the stored question `key`. */
async function readIdentityCells(key) {
  return { ID: key, Question: (await readDraft(`question/${key}`)).stem };
}

/** Imports one valid row, whose ID is `${idPrefix}-1`, with `changes`. Returns its outcome. */
async function importRow(idPrefix, changes) {
  const [row] = createQuestionRows(idPrefix, 1);
  return (await editor.importRows([{ ...row, ...changes }])).rows[0];
}

const PLANTED_ERRORS = [
  [{ Answer: 'E' }, 'Answer: "E" is neither A, B, C or D nor the text of an option.'],
  [{ Answer: '' }, 'Answer: This cannot be empty.'],
  [{ Question: '' }, 'Question: This cannot be empty.'],
  [{ C: '' }, 'Option C: This cannot be empty.'],
  [{ Explanation: 'x'.repeat(2001) }, 'Explanation: Use at most 2000 characters.'],
  [{ A: 'Same', B: 'same' }, 'Options: Two options are the same.'],
  [{ D: 'All of the above' }, 'Options: Replace "all of the above"'],
  [{ Area: 'A9' }, 'Area: "A9" is not one of A1 to A8.'],
  [{ 'Focus area': 'A6.C' }, 'Focus area: "A6.C" is not a focus area of A5.'],
  [{ Difficulty: '6' }, 'Difficulty: "6" is not a whole number from 1 to 5.'],
  [{ Pool: 'final' }, 'Pool: "final" is not one of exam, practice, card.'],
  [{ ID: 'planted-1' }, 'ID: planted-1 is already used in this file (Row 2).'],
];

test('300 rows with 12 planted errors give 288 questions and 12 messages', async () => {
  const rows = createQuestionRows('planted', 300);
  const expectedRefusals = PLANTED_ERRORS.map(([cells, message], errorIndex) => {
    const rowIndex = 10 + errorIndex * 25;
    Object.assign(rows[rowIndex], cells);
    return { location: `Row ${rowIndex + 2}`, errors: [expect.stringContaining(message)] };
  });

  const result = await editor.importRows(rows);

  expect(result.rows.filter(({ status }) => status === 'refused')).toMatchObject(expectedRefusals);
  expect(await countQuestions('planted-')).toBe(288);
});

test('a dry run reports the rows and stores nothing', async () => {
  const file = await writeSpreadsheet(createQuestionRows('dryrun', 3), 'csv');
  const { body } = await editor.importFile('rows.csv', file, true);
  expect([body.counts.new, await countQuestions('dryrun-')]).toEqual([3, 0]);
});

test('a failure after the rows are written stores none of them', async () => {
  await server.queryRows("alter table editor_activity add check (subject <> 'failing.csv')");
  const file = await writeSpreadsheet(createQuestionRows('rollback', 3), 'csv');

  const { status } = await editor.importFile('failing.csv', file);

  expect([status, await countQuestions('rollback-')]).toEqual([500, 0]);
});

test.each([
  ['with IDs', createQuestionRows('again', 3)],
  ['without IDs', createQuestionRows('anonymous', 3).map((row) => ({ ...row, ID: '' }))],
])('a second import of rows %s adds nothing', async (_name, rows) => {
  await editor.importRows(rows);
  expect((await editor.importRows(rows)).counts).toEqual({
    new: 0,
    changed: 0,
    unchanged: 3,
    refused: 0,
  });
});

test('parallel imports of one file add each row once', async () => {
  const rows = createQuestionRows('parallel', 3);
  const results = await Promise.all([editor.importRows(rows), editor.importRows(rows)]);
  expect(results.map(({ counts }) => counts.new).sort()).toEqual([0, 3]);
});

test('a corrected answer changes a row that has no ID', async () => {
  await importRow('corrected', { ID: '', Answer: 'A' });
  const outcome = await importRow('corrected', { ID: '', Answer: 'B' });
  expect(outcome.changes).toEqual([{ label: 'Answer', before: 'A', after: 'B' }]);
});

test('an accepted row reports its answer', async () => {
  expect((await importRow('reported', { Answer: 'b' })).answer).toBe('B: A restricted brake hose');
});

test('a known ID with a reworded question updates the item', async () => {
  await importRow('reworded');
  expect((await importRow('reworded', { Question: 'Why?' })).status).toBe('changed');
});

test.each([
  ['another area', { Area: 'A1', 'Focus area': 'A1.A' }],
  ['other options', { A: 'Oil', B: 'Fuel', C: 'Coolant', D: 'Water' }],
])('a known ID with an unrelated question and %s is refused', async (_name, cells) => {
  await importRow('reused');
  const { errors } = await importRow('reused', { Question: 'What makes blue smoke?', ...cells });
  expect(errors).toEqual([expect.stringContaining('reused-1 belongs to a different question')]);
});

test('curly quotes and no-break spaces change nothing', async () => {
  await importRow('typography', { ID: '', A: "The driver's 2 mm pad" });
  const { status } = await importRow('typography', { ID: '', A: 'The driver’s 2\u00A0mm pad' });
  expect(status).toBe('unchanged');
});

test('a new row that repeats a stored question gets a warning', async () => {
  await importRow('original');
  const { warnings } = await importRow('original', { ID: 'copy' });
  expect(warnings).toEqual([expect.stringContaining('original-1 asks the same question')]);
});

test.each([
  ['defaults', {}, { pool: 'practice', difficulty: 3, format: 'direct' }],
  ['answer-text', { Answer: 'grease on ONE  set of pads' }, { correctIndex: 2 }],
  ['answer-letter', { Answer: 'd)' }, { correctIndex: 3 }],
  ['answer-labeled', { Answer: 'B) A restricted brake hose' }, { correctIndex: 1 }],
  ['focus-letter', { 'Focus area': 'b' }, { focusArea: 'A5.B' }],
  ['names', { Area: 'brakes', 'Focus area': 'DRUM BRAKES' }, { focusArea: 'A5.B' }],
  ['no-area', { Area: '', 'Focus area': 'Wheel & Tire' }, { focusArea: 'A4.D' }],
  ['format', { Question: 'All of these cause a pull EXCEPT:' }, { format: 'except' }],
  [
    'answer-note',
    { 'Note A': 'Right.', 'Note B': 'Wrong.' },
    { optionNotes: [null, 'Wrong.', null, null] },
  ],
])('cells are interpreted: %s', async (idPrefix, cells, expectedFields) => {
  await importRow(idPrefix, cells);
  expect(await readDraft(`question/${idPrefix}-1`)).toMatchObject(expectedFields);
});

test('a row with a concept becomes a flashcard in the deck', async () => {
  await importRow('card', { Concept: 'Imported concept', 'Card explanation': 'Explained.' });
  const learner = await server.signUpLearner();

  const { flashcards } = (await learner.get('/flashcards?area=A5')).body;

  expect(flashcards.find(({ concept }) => concept === 'Imported concept').quiz.stem).toContain(
    'Fleet van',
  );
});

test.each([
  [
    'an answer that is also the text of another option',
    { A: 'B', B: 'A', Answer: 'A' },
    'Write "Option A" or "Option B"',
  ],
  [
    'a concept but no card explanation',
    { Concept: 'Alone' },
    'Card explanation: This cannot be empty.',
  ],
  ['a concept and the exam pool', { Concept: 'Card', Pool: 'exam' }, 'cannot be in the exam pool'],
  [
    "a concept and a question's ID",
    { ...(await readIdentityCells('a1-a-001')), Concept: 'Card' },
    'it matches a question',
  ],
  ["the ID of a card's quiz", { ID: 'a1-a-012' }, 'is the quiz of the card a1-a-card-01'],
  ['a formula error', { B: '#NAME?' }, 'under B holds the formula error #NAME?'],
  [
    "one option's letter and another's text",
    { Answer: 'A) A restricted brake hose' },
    'is neither',
  ],
  ['only an ID and area', { Question: '', A: '', B: '', C: '', D: '' }, 'no question or options'],
  ['an unusable ID', { ID: 'a/b' }, 'ID: "a/b" is not usable.'],
])('a row with %s is refused', async (_name, cells, expectedMessage) => {
  expect((await importRow('refused', cells)).errors).toEqual([
    expect.stringContaining(expectedMessage),
  ]);
});

test('a row that would leave the full test short is refused', async () => {
  const [{ key }] = await exhaustExamPool(editor, 'A3');
  expect((await importRow('short', await readIdentityCells(key))).errors).toEqual([
    expect.stringContaining('A full test needs'),
  ]);
});

test('a file past the size limit is refused with the limit', async () => {
  const response = await editor.importFile('large.csv', Buffer.alloc(MAX_IMPORT_BYTES + 1));
  expect(response).toMatchObject({
    status: 413,
    body: { message: expect.stringContaining('10 MB') },
  });
});

test('a body that is not a file is refused', async () => {
  expect((await editor.send('POST', '/import?fileName=a.csv&dryRun=true', {})).status).toBe(400);
});
