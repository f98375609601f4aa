import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { expect, test } from 'vitest';
import { readWorkbook } from './readWorkbook.ts';
import { writeSpreadsheet } from './writeSpreadsheet.ts';

const STRINGS_PATH = 'xl/sharedStrings.xml';

async function createWorkbook(baseText, raisedText) {
  const files = unzipSync(await writeSpreadsheet([{ Question: 'MARKER' }], 'xlsx'));
  const runs = `<r><t>${baseText}</t></r><r><rPr><vertAlign val="superscript"/></rPr><t>${raisedText}</t></r>`;
  files[STRINGS_PATH] = strToU8(strFromU8(files[STRINGS_PATH]).replace('<t>MARKER</t>', runs));
  return Buffer.from(zipSync(files));
}

test('a superscript that would merge into a number is refused', async () => {
  await expect(readWorkbook(await createWorkbook('10', '3'))).rejects.toThrow('Type it as ^3');
});

test('a superscript ordinal is read as plain text', async () => {
  const [{ rows }] = await readWorkbook(await createWorkbook('2', 'nd'));
  expect(rows[1]).toContain('2nd');
});
