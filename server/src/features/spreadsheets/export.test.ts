import { parse } from 'csv-parse/sync';
import { stringify } from 'csv-stringify/sync';
import { describe, expect, test } from 'vitest';
import { signInNewEditor } from '../../../test/editorHarness.ts';
import { startTestServer } from '../../../test/harness.ts';
import { readAllContent } from '../content/readContentFiles.ts';
import { REQUIRED_COLUMNS } from './columns.ts';

const editor = await signInNewEditor(await startTestServer());
const bankQuestions = readAllContent().flatMap(({ questions }) => questions);

const { body: awkwardItem } = await editor.editItem('question/a3-a-001', {
  format: 'direct',
  stem: '=SUM(A1:A2)\nsays the "sheet"; <b>&amp;</b>\t_x000D_ Ω 🔧',
  options: ['-40 °F', '1/2', '0.010', 'A'],
  correctIndex: 0,
  optionNotes: [null, "'=quoted", '@home', "'98 pickup"],
  takeaway: '+12 V',
});

async function exportRow(key) {
  const rows = parse(await editor.read('/export?format=csv'), { bom: true, columns: true });
  return rows.find(({ ID }) => ID === key);
}

describe.each(['csv', 'xlsx'])('as %s', (format) => {
  test('the whole bank imports back unchanged', async () => {
    const { body } = await editor.importFile(
      `bank.${format}`,
      await editor.read(`/export?format=${format}`),
    );
    expect(body.counts).toEqual({
      new: 0,
      changed: 0,
      unchanged: bankQuestions.length,
      refused: 0,
    });
  });

  test('the template imports without a warning', async () => {
    const { body } = await editor.importFile(
      `template.${format}`,
      await editor.read(`/template?format=${format}`),
      true,
    );
    expect(body.rows).toMatchObject([
      { status: 'new', warnings: [] },
      { status: 'new', warnings: [] },
    ]);
  });
});

test('a CSV export escapes the cells that a spreadsheet would evaluate or convert', async () => {
  expect(await exportRow(awkwardItem.key)).toMatchObject({
    Question: `'${awkwardItem.draft.stem}`,
    A: "'-40 °F",
    B: "'1/2",
    C: "'0.010",
    'Note C': "'@home",
    Takeaway: "'+12 V",
  });
});

test('a changed row keeps its figure and the fields whose columns the file lacks', async () => {
  const { id } = bankQuestions.find(
    ({ figure, pool }) => figure?.kind === 'drawing' && pool === 'exam',
  );
  const { draft } = await editor.read(`/items/question/${id}`);
  const row = { ...(await exportRow(id)), Explanation: 'Edited.' };

  await editor.importFile(
    'edit.csv',
    stringify([row], { header: true, columns: ['ID', ...REQUIRED_COLUMNS] }),
  );

  expect((await editor.read(`/items/question/${id}`)).draft).toEqual({
    ...draft,
    explanation: 'Edited.',
  });
});
