import { MAX_IMPORT_ROWS } from '@droplight/core/contract/admin/spreadsheets';
import { CsvError, parse, type Options } from 'csv-parse/sync';
import {
  createFileError,
  createRowLimitError,
  isHeaderRow,
  MAX_HEADER_ROW_NUMBER,
  type Sheet,
} from './sheet.ts';

const DELIMITERS = ['\t', ',', ';', '|'];
// Checked before parsing. It leaves room for empty rows and line breaks inside cells.
const MAX_LINE_COUNT = 10 * MAX_IMPORT_ROWS;
const NOT_UTF8_MESSAGE =
  'This file is not UTF-8 text. In your spreadsheet, choose Save As and pick "CSV UTF-8" or "Excel Workbook (.xlsx)".';

function decodeText(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch (error) {
    throw createFileError(NOT_UTF8_MESSAGE, error);
  }
}

/** Returns the delimiter of the header row. Title rows and cell text would mislead a count. */
function findDelimiter(lines: string[]): string | undefined {
  return DELIMITERS.find((delimiter) => lines.some((line) => isHeaderRow(line.split(delimiter))));
}

function createParserOptions(delimiter: string): Options {
  return {
    delimiter,
    record_delimiter: ['\r\n', '\n', '\r'],
    relax_column_count: true,
    // Spreadsheets leave an inch mark unquoted when cells are copied.
    relax_quotes: true,
    // Trimming would reject a copied cell that starts with a quoted word.
    trim: delimiter !== '\t',
  };
}

/** Reads a CSV file or pasted cells. The sheet has no rows if the text has no header row. */
export function readDelimitedText(bytes: Uint8Array): Sheet {
  const text = decodeText(bytes);
  // UTF-16 without a byte order mark is valid UTF-8 that is full of NULs.
  if (text.includes('\0')) throw createFileError(NOT_UTF8_MESSAGE);
  const lines = text.split(/\r\n|\n|\r/, MAX_LINE_COUNT + 1);
  if (lines.length > MAX_LINE_COUNT) throw createRowLimitError();
  const delimiter = findDelimiter(lines.slice(0, MAX_HEADER_ROW_NUMBER));
  try {
    return { name: '', rows: delimiter ? parse(text, createParserOptions(delimiter)) : [] };
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    const message = `Row ${Number(error.records) + 1} has an unmatched quotation mark. Fix it, or save the file again from your spreadsheet.`;
    throw createFileError(message, error);
  }
}
