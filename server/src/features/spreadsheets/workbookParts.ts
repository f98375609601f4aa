import { posix } from 'node:path';
import { strFromU8, unzipSync } from 'fflate';
import { getFormatFromId } from 'numfmt';
import { ApiError } from '../../http/apiError.ts';
import { listChildAttributes } from './xmlElements.ts';

const MAX_UNCOMPRESSED_BYTES = 100 * 1024 * 1024;

export interface WorkbookParts {
  /** Each worksheet's XML, by sheet name. */
  sheetXmlByName: Map<string, string>;
  /** Number format codes such as "0%", by cell style index. */
  numberFormats: string[];
  sharedStringsXml: string | undefined;
}

function unzipXmlFiles(bytes: Uint8Array): Record<string, Uint8Array> {
  let totalSize = 0;
  return unzipSync(bytes, {
    filter({ name, originalSize }) {
      totalSize += originalSize;
      if (totalSize > MAX_UNCOMPRESSED_BYTES) {
        const message = 'That workbook holds too much. Split it into smaller files.';
        throw new ApiError(413, 'too_large', message);
      }
      return /\.(xml|rels)$/.test(name);
    },
  });
}

function parseNumberFormats(stylesXml: string): string[] {
  const customFormats = new Map(
    listChildAttributes(stylesXml, 'numFmts').map(({ numFmtId, formatCode }) => [
      numFmtId,
      formatCode,
    ]),
  );
  return listChildAttributes(stylesXml, 'cellXfs').map(
    ({ numFmtId = '0' }) => customFormats.get(numFmtId) ?? getFormatFromId(Number(numFmtId)),
  );
}

/** Reads the parts of an .xlsx archive that `read-excel-file` does not expose. */
export function readWorkbookParts(bytes: Uint8Array): WorkbookParts {
  const files = unzipXmlFiles(bytes);

  /** `target` is relative to the archive's xl directory, or absolute. */
  function readPart(target: string): string {
    const file = files[posix.resolve('/xl', target).slice(1)];
    if (!file) throw new Error(`The workbook has no part "${target}"`);
    return strFromU8(file);
  }

  const relationships = listChildAttributes(readPart('_rels/workbook.xml.rels'), 'Relationships');
  const sheetXmlByName = new Map<string, string>();
  for (const sheet of listChildAttributes(readPart('workbook.xml'), 'sheets')) {
    const target = relationships.find(({ Id }) => Id === sheet['r:id'])?.Target;
    if (sheet.name && target) sheetXmlByName.set(sheet.name, readPart(target));
  }
  const stylesTarget = relationships.find(({ Type }) => Type?.endsWith('/styles'))?.Target;
  const numberFormats = stylesTarget ? parseNumberFormats(readPart(stylesTarget)) : [];
  const stringsTarget = relationships.find(({ Type }) => Type?.endsWith('/sharedStrings'))?.Target;
  return {
    sheetXmlByName,
    numberFormats,
    sharedStringsXml: stringsTarget && readPart(stringsTarget),
  };
}
