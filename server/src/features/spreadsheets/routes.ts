import {
  exportQuerySchema,
  FILE_TOO_LARGE_MESSAGE,
  importQuerySchema,
  importResultSchema,
  MAX_IMPORT_BYTES,
  templateQuerySchema,
  type SpreadsheetFormat,
} from '@droplight/core/contract/admin/spreadsheets';
import type { FastifyError, FastifyReply } from 'fastify';
import { z } from 'zod';
import type { ServerContext } from '../../context.ts';
import { ApiError } from '../../http/apiError.ts';
import type { App } from '../../http/feature.ts';
import type { Cells } from './columns.ts';
import { importSpreadsheet } from './importSpreadsheet.ts';
import { listExportRows } from './listExportRows.ts';
import { TEMPLATE_ROWS } from './templateRows.ts';
import { writeSpreadsheet } from './writeSpreadsheet.ts';

const fileBytesSchema = z.custom<Buffer>(
  Buffer.isBuffer,
  'Send the file as application/octet-stream.',
);

const CONTENT_TYPES: Record<SpreadsheetFormat, string> = {
  csv: 'text/csv; charset=utf-8',
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
};

async function prepareDownload(
  reply: FastifyReply,
  name: string,
  rows: readonly Cells[],
  format: SpreadsheetFormat,
): Promise<Buffer> {
  const bytes = await writeSpreadsheet(rows, format);
  void reply
    .type(CONTENT_TYPES[format])
    .header('content-disposition', `attachment; filename="droplight-${name}.${format}"`);
  return bytes;
}

function rethrowWithSizeLimit(error: FastifyError): never {
  if (error.code !== 'FST_ERR_CTP_BODY_TOO_LARGE') throw error;
  throw new ApiError(413, 'too_large', FILE_TOO_LARGE_MESSAGE);
}

export function registerSpreadsheetRoutes(app: App, context: ServerContext): void {
  app.addContentTypeParser(
    'application/octet-stream',
    { parseAs: 'buffer' },
    (_request, body, done) => done(null, body),
  );

  app.post(
    '/import',
    {
      bodyLimit: MAX_IMPORT_BYTES,
      errorHandler: rethrowWithSizeLimit,
      schema: {
        querystring: importQuerySchema,
        body: fileBytesSchema,
        response: { 200: importResultSchema },
      },
    },
    ({ editor, query, body }) =>
      importSpreadsheet(
        context,
        editor.id,
        { name: query.fileName, bytes: body },
        { isDryRun: query.dryRun },
      ),
  );

  app.get(
    '/export',
    { schema: { querystring: exportQuerySchema, response: { 200: fileBytesSchema } } },
    async ({ query: { area, format } }, reply) =>
      prepareDownload(
        reply,
        area?.toLowerCase() ?? 'bank',
        await listExportRows(context.db, area),
        format,
      ),
  );

  app.get(
    '/template',
    { schema: { querystring: templateQuerySchema, response: { 200: fileBytesSchema } } },
    ({ query }, reply) => prepareDownload(reply, 'template', TEMPLATE_ROWS, query.format),
  );
}
