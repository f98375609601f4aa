import { unzipSync } from 'fflate';
import readXlsxFile from 'read-excel-file/node';
import { ApiError } from '../../http/apiError.ts';
import { createFileError, type CellValue, type Sheet } from './sheet.ts';

const MAX_UNCOMPRESSED_BYTES = 100 * 1024 * 1024;

/** Sums the sizes in the archive's directory without extracting anything. */
function getUncompressedSize(bytes: Uint8Array): number {
  let totalSize = 0;
  unzipSync(bytes, {
    filter({ originalSize }) {
      totalSize += originalSize;
      return false;
    },
  });
  return totalSize;
}

export async function readWorkbook(bytes: Buffer): Promise<Sheet[]> {
  try {
    if (getUncompressedSize(bytes) <= MAX_UNCOMPRESSED_BYTES) {
      const sheets = await readXlsxFile(bytes);
      return sheets.map(({ sheet, data }) => ({ name: sheet, rows: data as CellValue[][] }));
    }
  } catch (error) {
    throw createFileError(
      'This is not a readable .xlsx file. Open it in your spreadsheet and save it as "Excel Workbook (.xlsx)", without a password.',
      error,
    );
  }
  throw new ApiError(
    413,
    'too_large',
    'That workbook holds too much. Split it into smaller files.',
  );
}
