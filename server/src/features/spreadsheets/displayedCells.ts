import { format, isDateFormat, isValidFormat } from 'numfmt';
import type { CellValue } from './sheet.ts';
import { visitElements } from './xmlElements.ts';

const GENERAL_FORMAT_PATTERN = /^(general|@)$/i;
const TEXT_CELL_TYPES = ['s', 'str'];
const ERROR_CELL_TYPE = 'e';
const ADDRESS_PATTERN = /^([A-Z]+)(\d+)$/;
const ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';

function parseAddress(address = ''): { rowIndex: number; columnIndex: number } {
  const [, letters, digits] = ADDRESS_PATTERN.exec(address) ?? [];
  if (!letters) throw new Error(`Invalid cell address "${address}"`);
  let columnNumber = 0;
  for (const letter of letters) {
    columnNumber = columnNumber * ALPHABET.length + ALPHABET.indexOf(letter) + 1;
  }
  return { rowIndex: Number(digits) - 1, columnIndex: columnNumber - 1 };
}

/** Returns `value` unchanged if `numberFormat` is not a usable format for a quantity. */
function formatNumber(value: number, numberFormat = 'General'): string | number {
  // The General format would abbreviate a long part number to 1.23457E+11.
  if (GENERAL_FORMAT_PATTERN.test(numberFormat) && Number.isInteger(value)) return String(value);
  if (!isValidFormat(numberFormat) || isDateFormat(numberFormat)) return value;
  // Fraction and accounting formats pad with spaces to align a column.
  return format(numberFormat, value).replace(/\s+/g, ' ');
}

/** Copies the value of a merged `range`, such as "C2:C9", to the non-empty rows that it spans. */
function fillMergedRange(rows: CellValue[][], range = ''): void {
  const [firstAddress, lastAddress = firstAddress] = range.split(':');
  const { rowIndex, columnIndex } = parseAddress(firstAddress);
  const value = rows[rowIndex]?.[columnIndex];
  if (!value) return;
  for (const row of rows.slice(rowIndex + 1, parseAddress(lastAddress).rowIndex + 1)) {
    if (row.some((cell) => cell !== null)) row[columnIndex] = value;
  }
}

/** Returns `storedRows` as a spreadsheet displays them: 25% for a stored 0.25. */
export function toDisplayedRows(
  storedRows: readonly CellValue[][],
  sheetXml: string,
  numberFormats: readonly string[],
): CellValue[][] {
  const rows = storedRows.map((row) => [...row]);
  visitElements(sheetXml, ({ name, attributes, text, parent }) => {
    if (name === 'mergeCell') fillMergedRange(rows, attributes.ref);
    if (name !== 'v' || parent?.name !== 'c') return;

    const { r: address, s: styleIndex = '0', t: cellType = '' } = parent.attributes;
    if (TEXT_CELL_TYPES.includes(cellType)) return;
    const { rowIndex, columnIndex } = parseAddress(address);
    const row = rows[rowIndex] ?? [];
    const value = row[columnIndex];
    if (typeof value === 'number') {
      row[columnIndex] = formatNumber(value, numberFormats[Number(styleIndex)]);
    } else if (typeof value === 'boolean') {
      row[columnIndex] = value ? 'TRUE' : 'FALSE';
    } else if (cellType === ERROR_CELL_TYPE) {
      // `read-excel-file` reads a formula error as an empty cell.
      row[columnIndex] = text;
    }
  });
  return rows;
}
