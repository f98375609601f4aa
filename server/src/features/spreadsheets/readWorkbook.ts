import { strFromU8, unzipSync } from 'fflate';
import readXlsxFile from 'read-excel-file/node';
import { ApiError } from '../../http/apiError.ts';
import { createFileError, type CellValue, type Sheet } from './sheet.ts';

const MAX_UNCOMPRESSED_BYTES = 100 * 1024 * 1024;
// A cell with content, to the right of column BZ or below row 99,999.
const DISTANT_CELL_PATTERN = /c r="((?:[C-Z][A-Z]|[A-Z]{3})\d+|[A-Z]{1,2}\d{6,})"[^>/]{0,200}>/;

/** Bounds memory use: the reader allocates the whole rectangle up to a sheet's farthest cell. */
function assertWorkbookFits(bytes: Uint8Array): void {
  let totalSize = 0;
  const worksheets = unzipSync(bytes, {
    filter({ name, originalSize }) {
      totalSize += originalSize;
      if (totalSize > MAX_UNCOMPRESSED_BYTES) {
        throw new ApiError(
          413,
          'too_large',
          'That workbook holds too much. Split it into smaller files.',
        );
      }
      return name.includes('worksheets/');
    },
  });
  for (const xml of Object.values(worksheets)) {
    const address = DISTANT_CELL_PATTERN.exec(strFromU8(xml))?.[1];
    if (address)
      throw createFileError(`Cell ${address} is too far from the table. Clear it and save again.`);
  }
}

export async function readWorkbook(bytes: Buffer): Promise<Sheet[]> {
  try {
    assertWorkbookFits(bytes);
    const sheets = await readXlsxFile(bytes);
    return sheets.map(({ sheet, data }) => ({ name: sheet, rows: data as CellValue[][] }));
  } catch (error) {
    if (error instanceof ApiError) throw error;
    throw createFileError(
      'This is not a readable .xlsx file. Open it in your spreadsheet and save it as "Excel Workbook (.xlsx)", without a password.',
      error,
    );
  }
}
