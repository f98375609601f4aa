import { MAX_IMPORT_ROWS } from '@droplight/core/contract/admin/spreadsheets';
import { stringify } from 'csv-stringify/sync';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { describe, expect, test } from 'vitest';
import writeXlsxFile from 'write-excel-file/node';
import { readRows } from './readRows.ts';

const CELLS = {
  'Focus area': 'A6.A',
  Question: 'A 1/2" cable reads 2 Ω, hot; why?',
  A: 'Rust',
  B: 'Heat',
  C: 'Length',
  D: 'Paint',
  Answer: 'A',
  Explanation: 'Line one.\nLine two.',
};
const HEADER = Object.keys(CELLS);
const ROW = Object.values(CELLS);
const CLEAN_CSV = stringify([HEADER, ROW]);

const readCsv = (content) => readRows({ name: 'rows.csv', bytes: Buffer.from(content) });

async function readXlsx(rowsBySheet) {
  const sheets = Object.entries(rowsBySheet).map(([sheet, data]) => ({
    sheet,
    data,
    dateFormat: 'd-mmm',
  }));
  return readRows({ name: 'Rows.XLSX', bytes: await writeXlsxFile(sheets).toBuffer() });
}

/** Reads a workbook whose cell C2 shows 0.250, after a replacement in the XML file at `path`. */
async function readPatchedXlsx(path, pattern, replacement) {
  const rows = [HEADER, ROW.with(2, { value: 0.25, format: '0.000' })];
  const files = unzipSync(await writeXlsxFile(rows).toBuffer());
  files[path] = strToU8(strFromU8(files[path]).replace(pattern, replacement));
  return readRows({ name: 'rows.xlsx', bytes: Buffer.from(zipSync(files)) });
}

describe('delimited text', () => {
  test.each([
    ['a byte order mark', `\uFEFF${CLEAN_CSV}`],
    ['Windows line ends', CLEAN_CSV.replaceAll('\n', '\r\n')],
    ['semicolons', stringify([HEADER, ROW], { delimiter: ';' })],
    ['tabs', stringify([HEADER, ROW], { delimiter: '\t' })],
    ['headings in capitals', stringify([HEADER.map((heading) => heading.toUpperCase()), ROW])],
    [
      'spaces inside cells',
      stringify([HEADER, ROW].map((row) => row.map((cell) => ` ${cell}\u00A0`))),
    ],
    ['spaces around quoted cells', stringify([HEADER, ROW], { delimiter: ' , ', quoted: true })],
    ['empty rows', `\n${stringify([HEADER, [], HEADER.map(() => ''), ROW])}\n\n`],
    [
      'a title with commas',
      `Brakes, cables, and more\n\n${stringify([HEADER, ROW], { delimiter: ';' })}`,
    ],
    ['columns in another order', stringify([HEADER.toReversed(), ROW.toReversed()])],
    ['a repeated header', stringify([HEADER, ROW, HEADER])],
  ])('with %s reads like a clean file', async (_name, content) => {
    expect((await readCsv(content)).rows).toMatchObject([{ cells: CELLS, errors: [] }]);
  });

  test.each(['A 1/2" bolt?', '"Grinding" means what?'])(
    'keeps the pasted cell %s',
    async (stem) => {
      const { rows } = await readCsv(`${HEADER.join('\t')}\nA6.A\t${stem}\tRust`);
      expect(rows[0].cells).toMatchObject({ Question: stem, A: 'Rust' });
    },
  );

  test('is numbered as a spreadsheet shows it', async () => {
    const { rows } = await readCsv(stringify([['Title'], [], HEADER, ROW, [], ROW]));
    expect(rows.map(({ location }) => location)).toEqual(['Row 4', 'Row 6']);
  });

  test('names the columns that it ignores', async () => {
    const { warnings } = await readCsv(stringify([[...HEADER, 'Author'], ROW]));
    expect(warnings).toEqual(['The column "Author" is ignored.']);
  });

  test.each(['8-Mar', 'Jan-32'])('refuses a row whose fraction became %s', async (text) => {
    const { rows } = await readCsv(stringify([HEADER, ROW.with(2, text)]));
    expect(rows[0].errors).toEqual([expect.stringContaining('the cell under A into a date')]);
  });

  test('refuses a row with more cells than the header', async () => {
    const { rows } = await readCsv(stringify([HEADER, [...ROW, 'spilled']]));
    expect(rows[0].errors).toEqual([expect.stringContaining('more cells than the header')]);
  });

  test.each([
    ['Windows-1252', Buffer.from(`${HEADER}\n40 °F`, 'latin1'), 'pick "CSV UTF-8"'],
    ['UTF-16', Buffer.from(`\uFEFF${CLEAN_CSV}`, 'utf16le'), 'pick "CSV UTF-8"'],
    ['UTF-16 without a byte order mark', Buffer.from(`${HEADER}`, 'utf16le'), 'pick "CSV UTF-8"'],
    ['no content', '', 'No header row found'],
    ['a missing column', stringify([HEADER.slice(0, -1)]), 'has no column for: Explanation'],
    ['a repeated column', stringify([[...HEADER, 'Option A']]), 'has two columns for A'],
    ['an unclosed quote', `${CLEAN_CSV}"Open`, 'Row 3 has an unmatched quotation mark'],
    ['too many rows', `${HEADER}\n${'x,,,,,,,\n'.repeat(MAX_IMPORT_ROWS + 1)}`, 'over 10,000 rows'],
  ])('with %s is refused with the cause', async (_name, content, expectedMessage) => {
    await expect(readCsv(content)).rejects.toThrow(expectedMessage);
  });
});

describe('a workbook', () => {
  test('is read from every sheet that has a header row', async () => {
    const { rows } = await readXlsx({
      Cover: [['Read me']],
      First: [HEADER, ROW],
      Second: [[], HEADER, [], ROW],
    });
    expect(rows.map(({ location }) => location)).toEqual(['First, row 2', 'Second, row 4']);
  });

  test('refuses a row whose cell became a date', async () => {
    const { rows } = await readXlsx({ Sheet: [HEADER, ROW.with(2, new Date('2027-01-02'))] });
    expect(rows[0].errors).toEqual([expect.stringContaining('the cell under A into a date')]);
  });

  test.each([
    [0.25, '0%', '25%'],
    [1, '0%', '100%'],
    [0.01, '0.000', '0.010'],
    [1.125, '# ??/??', '1 1/8'],
    [1200, '#,##0" psi"', '1,200 psi'],
    [-0.5, '+0.0°;-0.0°', '-0.5°'],
    [20.5, '_("$"* #,##0.00_)', '$20.50'],
    [7, '000', '007'],
    [0.1 + 0.2, undefined, '0.3'],
    [123456789012, undefined, '123456789012'],
    [true, undefined, 'TRUE'],
  ])('reads %s in the format %s as %s', async (value, format, expectedText) => {
    const { rows } = await readXlsx({ Sheet: [HEADER, ROW.with(2, { value, format })] });
    expect(rows[0]).toMatchObject({ cells: { A: expectedText }, errors: [] });
  });

  test("applies Excel's built-in percent format", async () => {
    const { rows } = await readPatchedXlsx('xl/styles.xml', /(<xf [^>]*numFmtId=)"\d{3}"/, '$1"9"');
    expect(rows[0].cells.A).toBe('25%');
  });

  test("applies each sheet's own formats, below empty rows and beside empty columns", async () => {
    const { rows } = await readXlsx({
      'Pads & shoes': [HEADER, ROW.with(2, { value: 0.5, format: '0%' })],
      Second: [[], [null, ...HEADER], [null, ...ROW.with(2, { value: 0.5, format: '0.00' })]],
    });
    expect(rows.map(({ cells }) => cells.A)).toEqual(['50%', '0.50']);
  });

  test('refuses a row whose number format is invalid', async () => {
    const { rows } = await readXlsx({
      Sheet: [HEADER, ROW.with(2, { value: 1, format: '0;0;0;0;0' })],
    });
    expect(rows[0].errors).toEqual([
      expect.stringContaining('under A has an unknown number format'),
    ]);
  });

  test('refuses a row whose formula failed', async () => {
    const { rows } = await readPatchedXlsx(
      'xl/worksheets/sheet1.xml',
      /<c r="C2".*?<\/c>/,
      '<c r="C2" t="e"><v>#REF!</v></c>',
    );
    expect(rows[0].errors).toEqual([
      expect.stringContaining('under A holds the formula error #REF!'),
    ]);
  });

  test('gives a merged cell to every row that it spans', async () => {
    const { rows } = await readXlsx({
      Sheet: [
        HEADER,
        ROW.with(0, { value: 'A6.B', rowSpan: 2 }),
        ROW.with(0, null),
        ROW.with(0, null),
      ],
    });
    expect(rows.map(({ cells }) => cells['Focus area'])).toEqual(['A6.B', 'A6.B', '']);
  });

  test.each(['.xls', '.ods', '.numbers'])(
    'saved as %s is refused with its type',
    async (extension) => {
      await expect(readRows({ name: `rows${extension}`, bytes: Buffer.alloc(8) })).rejects.toThrow(
        `cannot read ${extension} files`,
      );
    },
  );

  test('with a stray cell far from the table is refused with its address', async () => {
    const strayRow = [...Array(702).fill(null), 'stray'];
    await expect(readXlsx({ Sheet: [HEADER, strayRow] })).rejects.toThrow('Cell AAA2');
  });

  test('that is really text is refused with how to save it', async () => {
    await expect(readRows({ name: 'rows.xlsx', bytes: Buffer.from(CLEAN_CSV) })).rejects.toThrow(
      'save it as "Excel Workbook',
    );
  });
});
