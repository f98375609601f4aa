import readXlsxFile from 'read-excel-file/node';
import { ApiError } from '../../http/apiError.ts';
import { toDisplayedRows } from './displayedCells.ts';
import { createFileError, type CellValue, type Sheet } from './sheet.ts';
import { readWorkbookParts } from './workbookParts.ts';
import { visitElements } from './xmlElements.ts';

// A cell with content, to the right of column BZ or below row 99,999.
const DISTANT_CELL_PATTERN = /c r="((?:[C-Z][A-Z]|[A-Z]{3})\d+|[A-Z]{1,2}\d{6,})"[^>/]{0,200}>/;

/** Bounds memory use: the reader allocates the whole rectangle up to a sheet's farthest cell. */
function assertNoDistantCell(sheetXml: string): void {
  const address = DISTANT_CELL_PATTERN.exec(sheetXml)?.[1];
  if (address)
    throw createFileError(`Cell ${address} is too far from the table. Clear it and save again.`);
}

/** The reader drops font styles, which would turn 10 with a superscript 3 into 103. */
function assertNoStyledExponent(sharedStringsXml: string): void {
  let precedingText = '';
  let isSuperscript = false;
  visitElements(sharedStringsXml, ({ name, attributes, text }) => {
    if (name === 'si') precedingText = '';
    if (name === 'vertAlign') isSuperscript = attributes.val === 'superscript';
    if (name !== 't') return;
    if (isSuperscript && /\d$/.test(precedingText) && /^[-−]?\d/.test(text)) {
      throw createFileError(
        `The raised "${text}" after "${precedingText}" would become part of the number. Type it as ^${text} and save again.`,
      );
    }
    precedingText = text;
    isSuperscript = false;
  });
}

export async function readWorkbook(bytes: Buffer): Promise<Sheet[]> {
  try {
    const { sheetXmlByName, numberFormats, sharedStringsXml } = readWorkbookParts(bytes);
    if (sharedStringsXml?.includes('superscript')) assertNoStyledExponent(sharedStringsXml);
    for (const sheetXml of sheetXmlByName.values()) assertNoDistantCell(sheetXml);
    return (await readXlsxFile(bytes)).map(({ sheet: name, data }) => {
      const sheetXml = sheetXmlByName.get(name);
      if (!sheetXml) throw new Error(`The workbook has no XML for sheet "${name}"`);
      return { name, rows: toDisplayedRows(data as CellValue[][], sheetXml, numberFormats) };
    });
  } catch (error) {
    if (error instanceof ApiError) throw error;
    throw createFileError(
      'This is not a readable .xlsx file. Open it in your spreadsheet and save it as "Excel Workbook (.xlsx)", without a password.',
      error,
    );
  }
}
