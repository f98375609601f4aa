import { MAX_IMPORT_ROWS } from '@droplight/core/contract/admin/spreadsheets';
import { countWhere } from '@droplight/core/rules/collections';
import { ApiError } from '../../http/apiError.ts';
import { findColumn, REQUIRED_COLUMNS, type Column } from './columns.ts';

export const MAX_HEADER_ROW_NUMBER = 50;
const MIN_HEADER_MATCH_COUNT = 4;

export type CellValue = string | number | boolean | Date | null;

export interface Sheet {
  name: string;
  /** Includes empty rows, so that an index plus 1 is the spreadsheet's row number. */
  rows: CellValue[][];
}

/** Returns the refusal of a whole file. */
export function createFileError(message: string, cause?: unknown): ApiError {
  return new ApiError(400, 'unreadable_file', message, { cause });
}

export function createRowLimitError(): ApiError {
  const message = `That file has over ${MAX_IMPORT_ROWS.toLocaleString('en-US')} rows. Split it into smaller files.`;
  return new ApiError(413, 'too_large', message);
}

export function mapHeadings(row: readonly CellValue[]): (Column | undefined)[] {
  return row.map((value) => (typeof value === 'string' ? findColumn(value) : undefined));
}

export function isHeaderRow(row: readonly CellValue[]): boolean {
  const columns = mapHeadings(row);
  // A data row's options can be the letters A to D, so those alone do not make a header.
  const hasWordHeading = columns.some((column) => column !== undefined && column.length > 1);
  const matchCount = countWhere(REQUIRED_COLUMNS, (column) => columns.includes(column));
  return hasWordHeading && matchCount >= MIN_HEADER_MATCH_COUNT;
}
