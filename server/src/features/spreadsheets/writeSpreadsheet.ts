import type { SpreadsheetFormat } from '@droplight/core/contract/admin/spreadsheets';
import { stringify } from 'csv-stringify/sync';
import writeXlsxFile, { type Cell } from 'write-excel-file/node';
import { escapeCell } from './cellEscaping.ts';
import { COLUMNS, type Cells, type Column } from './columns.ts';

// In characters.
const DEFAULT_COLUMN_WIDTH = 32;
const COLUMN_WIDTHS: Partial<Record<Column, number>> = {
  ID: 16,
  Area: 8,
  'Focus area': 12,
  Question: 64,
  Answer: 9,
  Explanation: 64,
  Difficulty: 10,
  Pool: 10,
  Format: 12,
  'Card explanation': 64,
};

function writeCsv(rows: string[][]): Buffer {
  const records = [[...COLUMNS], ...rows.map((row) => row.map(escapeCell))];
  // Excel reads a CSV file as UTF-8 only if it starts with a byte order mark.
  return Buffer.from(stringify(records, { bom: true, quoted: true, record_delimiter: 'windows' }));
}

function createTextCell(text: string): Cell {
  // A text cell is never evaluated. Only a leading apostrophe must survive the import's unescaping.
  const value = text.startsWith("'") ? escapeCell(text) : text;
  return { value, type: String, format: '@', wrap: true, alignVertical: 'top' };
}

function writeWorkbook(rows: string[][]): Promise<Buffer> {
  const header = COLUMNS.map((value): Cell => ({ value, fontWeight: 'bold' }));
  return writeXlsxFile([header, ...rows.map((row) => row.map(createTextCell))], {
    sheet: 'Questions and cards',
    stickyRowsCount: 1,
    columns: COLUMNS.map((column) => ({ width: COLUMN_WIDTHS[column] ?? DEFAULT_COLUMN_WIDTH })),
  }).toBuffer();
}

export async function writeSpreadsheet(
  rows: readonly Cells[],
  format: SpreadsheetFormat,
): Promise<Buffer> {
  const texts = rows.map((cells) => COLUMNS.map((column) => cells[column] ?? ''));
  return format === 'csv' ? writeCsv(texts) : writeWorkbook(texts);
}
