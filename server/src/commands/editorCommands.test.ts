import { execFile } from 'node:child_process';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, expect, test } from 'vitest';
import { createQuestionRows } from '../../../dev/seed/questionSheet.ts';
import { signInNewEditor } from '../../test/editorHarness.ts';
import { startTestServer } from '../../test/harness.ts';
import { loadContent } from '../features/content/loadContent.ts';
import { writeSpreadsheet } from '../features/spreadsheets/writeSpreadsheet.ts';

const server = await startTestServer();
const workingDirectory = await mkdtemp(join(tmpdir(), 'droplight-import-'));
afterAll(() => rm(workingDirectory, { recursive: true }));

function runScript(scriptName, ...args) {
  const env = { ...process.env, DATABASE_URL: server.databaseUrl, INIT_CWD: workingDirectory };
  const nodeArgs = ['--import', 'tsx', join(import.meta.dirname, scriptName), ...args];
  return new Promise((resolve) => {
    execFile(process.execPath, nodeArgs, { env }, (error, stdout) =>
      resolve({ exitCode: error?.code ?? 0, lines: stdout.trimEnd().split('\n') }),
    );
  });
}

async function importRows(rows, ...flags) {
  await writeFile(join(workingDirectory, 'rows.csv'), await writeSpreadsheet(rows, 'csv'));
  return runScript('importContent.ts', 'rows.csv', ...flags);
}

test('a dry run lists each row and ends with the counts', async () => {
  const [goodRow, otherRow] = createQuestionRows('listed', 2);

  const result = await importRows([goodRow, { ...otherRow, Question: '' }], '--dry-run');

  expect(result).toEqual({
    exitCode: 1,
    lines: [
      'Row 2: new listed-1',
      'Row 3: refused. Question: This cannot be empty.',
      '1 new, 0 changed, 0 unchanged, 1 refused',
    ],
  });
});

test('a row imported from the shell stays live when the content files are loaded again', async () => {
  await importRows(createQuestionRows('shell', 1));
  await loadContent(server.context.pool);

  const item = await (await signInNewEditor(server)).read('/items/question/shell-1');

  expect(item).toMatchObject({ isActive: true, history: [{ author: 'Command line' }] });
});

test("a new editor's printed password signs in", async () => {
  const { lines } = await runScript('addEditor.ts', 'New.Editor@example.com');
  const login = {
    email: 'new.editor@example.com',
    password: lines.at(-1).replace('Password: ', ''),
  };

  expect((await server.anonymous.post('/admin/api/session', login)).status).toBe(200);
});
