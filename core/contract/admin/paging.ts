import { z } from 'zod';

export const ROWS_PER_PAGE = 25;

export const pageQuerySchema = z.object({
  page: z.coerce.number().int().min(1).max(1_000_000).default(1),
});

export interface RowPage<Row> {
  rows: Row[];
  totalCount: number;
}

export function createPageSchema<Row>(
  rowSchema: z.ZodType<Row, Row>,
): z.ZodType<RowPage<Row>, RowPage<Row>> {
  return z.object({ rows: z.array(rowSchema), totalCount: z.int() });
}

/** `page` counts from 1. */
export function getPageOffset(page: number): number {
  return (page - 1) * ROWS_PER_PAGE;
}

export function slicePage<Row>(rows: readonly Row[], page: number): RowPage<Row> {
  return {
    rows: rows.slice(getPageOffset(page), getPageOffset(page + 1)),
    totalCount: rows.length,
  };
}
