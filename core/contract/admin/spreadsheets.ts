import { z } from 'zod';
import { areaCodeSchema, countSchema, createTextSchema } from '../common.ts';

export const MAX_IMPORT_MEGABYTES = 10;
export const MAX_IMPORT_BYTES = MAX_IMPORT_MEGABYTES * 1024 * 1024;
export const MAX_IMPORT_ROWS = 10_000;
export const FILE_TOO_LARGE_MESSAGE = `That file is over ${MAX_IMPORT_MEGABYTES} MB. Split it into smaller files.`;

export const IMPORT_STATUSES = ['new', 'changed', 'unchanged', 'refused'] as const;

export const importQuerySchema = z.object({
  fileName: createTextSchema(1, 255).describe(
    '*.xlsx is read as a workbook. The default is delimited text.',
  ),
  dryRun: z.stringbool(),
});

const importedRowSchema = z.object({
  location: z
    .string()
    .describe('Such as "Row 7", or "Brakes, row 7" in a workbook of several sheets.'),
  status: z.enum(IMPORT_STATUSES),
  key: z.string().nullable(),
  title: z.string(),
  answer: z.string().nullable().describe('Such as "B: 25%". Null for a refused row.'),
  errors: z.array(z.string()),
  warnings: z.array(z.string()),
  changes: z.array(z.object({ label: z.string(), before: z.string(), after: z.string() })),
});

export const importResultSchema = z.object({
  counts: z.record(z.enum(IMPORT_STATUSES), countSchema),
  warnings: z.array(z.string()).describe('About the file as a whole, such as ignored columns.'),
  rows: z.array(importedRowSchema),
});

export const templateQuerySchema = z.object({ format: z.enum(['csv', 'xlsx']) });
export const exportQuerySchema = templateQuerySchema.extend({ area: areaCodeSchema.optional() });

export type ImportStatus = (typeof IMPORT_STATUSES)[number];
export type ImportedRow = z.infer<typeof importedRowSchema>;
export type ImportResult = z.infer<typeof importResultSchema>;
export type SpreadsheetFormat = z.infer<typeof templateQuerySchema>['format'];

export function formatImportCounts(counts: ImportResult['counts']): string {
  return IMPORT_STATUSES.map((status) => `${counts[status]} ${status}`).join(', ');
}
