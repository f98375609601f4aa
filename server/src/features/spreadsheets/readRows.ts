import { extname } from 'node:path';
import { MAX_IMPORT_ROWS } from '@droplight/core/contract/admin/spreadsheets';
import { normalizeText } from '@droplight/core/rules/text';
import { unescapeCell } from './cellEscaping.ts';
import { REQUIRED_COLUMNS, type Cells, type Column } from './columns.ts';
import { readDelimitedText } from './readDelimitedText.ts';
import { readWorkbook } from './readWorkbook.ts';
import {
  createFileError,
  createRowLimitError,
  isHeaderRow,
  mapHeadings,
  MAX_HEADER_ROW_NUMBER,
  type CellValue,
  type Sheet,
} from './sheet.ts';

const FORMULA_ERROR_PATTERN = /^#(N\/A|NAME\?|DIV\/0!|[A-Z]+!)$/;
// Excel turns a typed 3/8 or 1/32 into a date, and writes it to CSV as 8-Mar or Jan-32.
const MONTH = '(Jan|Feb|Mar|Apr|May|Jun|Jul|Aug|Sep|Oct|Nov|Dec)';
const CONVERTED_DATE_PATTERN = new RegExp(`^(\\d{1,2}-${MONTH}|${MONTH}-\\d{2})$`);
const UNSUPPORTED_EXTENSIONS = ['.xls', '.xlsb', '.xlsm', '.ods', '.numbers'];

export interface SpreadsheetFile {
  name: string;
  bytes: Buffer;
}

export interface SourceRow {
  location: string;
  cells: Cells;
  errors: string[];
}

interface Table extends Sheet {
  headerIndex: number;
  headings: string[];
  /** By cell index; undefined for a column that is not ours. */
  columns: (Column | undefined)[];
}

function toText(value: CellValue | undefined): string {
  return unescapeCell(normalizeText(String(value ?? '')).replace(/\r\n?/g, '\n'));
}

function findTable(sheet: Sheet): Table | null {
  const headerIndex = sheet.rows.slice(0, MAX_HEADER_ROW_NUMBER).findIndex(isHeaderRow);
  const headings = sheet.rows[headerIndex]?.map(toText);
  if (!headings) return null;

  const columns = mapHeadings(headings);
  const headerName = sheet.name ? `The header row of sheet "${sheet.name}"` : 'The header row';
  const missing = REQUIRED_COLUMNS.filter((column) => !columns.includes(column));
  if (missing.length > 0)
    throw createFileError(`${headerName} has no column for: ${missing.join(', ')}.`);
  const repeated = columns.find((column, index) => column && columns.indexOf(column) < index);
  if (repeated) throw createFileError(`${headerName} has two columns for ${repeated}. Remove one.`);
  return { ...sheet, headerIndex, headings, columns };
}

function describeUnusableCell(value: CellValue | undefined, column: Column): string | null {
  const text = toText(value);
  if (FORMULA_ERROR_PATTERN.test(text)) {
    return `The cell under ${column} holds the formula error ${text}.`;
  }
  if (value instanceof Date || CONVERTED_DATE_PATTERN.test(text)) {
    return `The spreadsheet turned the cell under ${column} into a date or time.`;
  }
  // `readWorkbook` has converted every number with a usable format to text.
  if (typeof value === 'number') return `The cell under ${column} has an unknown number format.`;
  return null;
}

function readRow(values: CellValue[], columns: Table['columns'], location: string): SourceRow {
  const row: SourceRow = { location, cells: {}, errors: [] };
  for (const [index, column] of columns.entries()) {
    if (!column) continue;
    const value = values[index];
    row.cells[column] = toText(value);
    const problem = describeUnusableCell(value, column);
    if (problem) row.errors.push(`${problem} Format it as Text and type it again.`);
  }
  if (values.slice(columns.length).some((value) => toText(value) !== '')) {
    row.errors.push(
      'This row has more cells than the header. Remove the extra cells, or put quotation marks around text that holds the separator.',
    );
  }
  return row;
}

function readTable({ name, rows, headerIndex, columns }: Table, isOnlyTable: boolean): SourceRow[] {
  return rows.flatMap((values, index) => {
    const isData = index > headerIndex && values.some((value) => toText(value) !== '');
    if (!isData || isHeaderRow(values)) return [];
    return readRow(values, columns, isOnlyTable ? `Row ${index + 1}` : `${name}, row ${index + 1}`);
  });
}

function describeIgnoredParts(sheets: Sheet[], tables: Table[]): string[] {
  const ignoredSheets = sheets.filter(
    (sheet) => sheet.rows.length > 0 && !tables.some(({ name }) => name === sheet.name),
  );
  const ignoredHeadings = tables.flatMap(({ headings, columns }) =>
    headings.filter((heading, index) => heading !== '' && !columns[index]),
  );
  return [
    ...ignoredSheets.map(({ name }) => `The sheet "${name}" has no header row and is ignored.`),
    ...[...new Set(ignoredHeadings)].map((heading) => `The column "${heading}" is ignored.`),
  ];
}

async function readSheets({ name, bytes }: SpreadsheetFile): Promise<Sheet[]> {
  const extension = extname(name).toLowerCase();
  if (UNSUPPORTED_EXTENSIONS.includes(extension)) {
    throw createFileError(
      `The import cannot read ${extension} files. Save or export this one as "Excel Workbook (.xlsx)", or paste its cells.`,
    );
  }
  return extension === '.xlsx' ? readWorkbook(bytes) : [readDelimitedText(bytes)];
}

/** Reads the data rows of every sheet that has a header row. Throws a 4xx for an unusable file. */
export async function readRows(
  file: SpreadsheetFile,
): Promise<{ rows: SourceRow[]; warnings: string[] }> {
  const sheets = await readSheets(file);
  const tables = sheets.flatMap((sheet) => findTable(sheet) ?? []);
  if (tables.length === 0) {
    throw createFileError(
      `No header row found. Add a row that names the columns: ${REQUIRED_COLUMNS.join(', ')}.`,
    );
  }

  const rows = tables.flatMap((table) => readTable(table, tables.length === 1));
  if (rows.length > MAX_IMPORT_ROWS) throw createRowLimitError();
  return { rows, warnings: describeIgnoredParts(sheets, tables) };
}
