import { readFile, stat } from 'node:fs/promises';
import { basename, resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { formatChangedFields } from '@droplight/core/authoring/compareDrafts';
import {
  FILE_TOO_LARGE_MESSAGE,
  formatImportCounts,
  MAX_IMPORT_BYTES,
  type ImportedRow,
} from '@droplight/core/contract/admin/spreadsheets';
import { COMMAND_LINE_EDITOR_ID } from '../features/editors/authors.ts';
import { importSpreadsheet } from '../features/spreadsheets/importSpreadsheet.ts';
import { runCommand } from './runCommand.ts';
import { runWithDatabase } from './runWithDatabase.ts';

const USAGE = 'Usage: npm run content:import -- FILE [--dry-run]';

function describeRow({ location, status, key, errors, warnings, changes }: ImportedRow): string[] {
  const outcomes = {
    new: [`new ${key}`],
    changed: [`changed ${key} (${formatChangedFields(changes)})`],
    unchanged: [],
    refused: [`refused. ${errors.join(' ')}`],
  };
  return [...outcomes[status], ...warnings.map((warning) => `warning. ${warning}`)].map(
    (message) => `${location}: ${message}`,
  );
}

await runCommand(async () => {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { 'dry-run': { type: 'boolean', default: false } },
  });
  const [fileArgument] = positionals;
  if (!fileArgument || positionals.length > 1) throw new Error(USAGE);

  // npm runs scripts from the repository root, and keeps the caller's directory in INIT_CWD.
  const path = resolve(process.env.INIT_CWD ?? '', fileArgument);
  if ((await stat(path)).size > MAX_IMPORT_BYTES) throw new Error(FILE_TOO_LARGE_MESSAGE);
  const file = { name: basename(path), bytes: await readFile(path) };

  const { counts, warnings, rows } = await runWithDatabase((context) =>
    importSpreadsheet(context, COMMAND_LINE_EDITOR_ID, file, { isDryRun: values['dry-run'] }),
  );
  for (const line of [...warnings, ...rows.flatMap(describeRow)]) {
    // Messages quote cells, whose control characters a terminal would interpret.
    console.log(line.replace(/\p{Cc}+/gu, ' '));
  }
  console.log(formatImportCounts(counts));
  if (counts.refused > 0) process.exitCode = 1;
});
