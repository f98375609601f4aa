import { writeFile } from 'node:fs/promises';
import { MAX_IMPORT_BYTES } from '@droplight/core/contract/admin/spreadsheets';
import { listExportRows } from '@droplight/server/features/spreadsheets/listExportRows';
import { writeSpreadsheet } from '@droplight/server/features/spreadsheets/writeSpreadsheet';
import { createQuestionRows } from '../../dev/seed/questionSheet.ts';
import { getButton, getText, tapButton } from '../support/actions.ts';
import { startWarmup } from '../support/testActions.ts';
import { auditAdminScreen, expect, fillFields, getField, test } from './fixtures.ts';

async function chooseFile(page, name, bytes) {
  const path = test.info().outputPath(name);
  await writeFile(path, bytes);
  await getField(page, 'Choose a file').setInputFiles(path);
}

test('a workbook is checked, and its good rows are imported', async ({
  page,
  editor,
  openAdmin,
}) => {
  const rows = createQuestionRows('workbook', 8).map((row) => ({ ...row, Pool: 'exam' }));
  rows[2].Answer = 'E';
  rows[5]['Focus area'] = 'Disk brakes';
  await openAdmin('/import');
  await expect(getField(page, 'Pasted cells')).toBeVisible();
  await auditAdminScreen(page, 'import');
  await chooseFile(page, 'Brakes.xlsx', await writeSpreadsheet(rows, 'xlsx'));
  await expect(page.getByRole('row', { name: /^Row 4 / })).toContainText('Answer: "E" is neither');
  await auditAdminScreen(page, 'dry-run', 'dark');

  await getButton(page, 'Import 6 rows').dblclick();

  await expect(page.getByText('Imported: 6 new, 0 changed, 0 unchanged, 2 refused.')).toBeVisible();
  expect((await editor.read('/items?kind=question&search=workbook-')).totalCount).toBe(6);
});

test('pasted cells are checked like a file', async ({ page, openAdmin }) => {
  const [row] = createQuestionRows('pasted', 1);
  await openAdmin('/import');
  await fillFields(page, {
    'Pasted cells': `${Object.keys(row).join('\t')}\n${Object.values(row).join('\t')}`,
  });

  await tapButton(page, 'Check the cells');

  await expect(getButton(page, 'Import 1 row')).toBeEnabled();
});

test('a file past the size limit is refused without being uploaded', async ({
  page,
  openAdmin,
}) => {
  await openAdmin('/import');
  await page.route('**/api/import*', (route) => route.abort());

  await chooseFile(page, 'large.csv', Buffer.alloc(MAX_IMPORT_BYTES + 1));

  await expect(page.getByRole('alert')).toContainText('over 10 MB');
});

test("an edit reaches the app's downloaded questions", async ({ page, stack, editor, openApp }) => {
  const waitForDownload = () => page.waitForResponse(/\/questions\?area=A7/);
  await Promise.all([waitForDownload(), openApp()]);
  const rows = (await listExportRows(stack.context.db, 'A7')).filter(
    ({ Pool }) => Pool === 'practice',
  );
  await editor.importRows(rows.map((row) => ({ ...row, Question: `Revised. ${row.Question}` })));

  const [download] = await Promise.all([waitForDownload(), page.reload()]);
  await download.finished();
  await page.context().setOffline(true);
  await startWarmup(page, 'A7');

  await expect(getText(page, /^Revised\./)).toBeVisible();
});
