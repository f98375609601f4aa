import { getPageOffset, ROWS_PER_PAGE, type RowPage } from '@droplight/core/contract/admin/paging';
import type { QueuedReport, ReportListQuery } from '@droplight/core/contract/admin/reports';
import { getFirstRow, type Database } from '../../database/client.ts';
import { selectReportCount, selectReports } from './queries.ts';

/** Lists open reports oldest first, or resolved reports newest first. */
export async function listReports(
  db: Database,
  query: ReportListQuery,
): Promise<RowPage<QueuedReport>> {
  const rows = await selectReports(db, {
    ...query,
    limit: ROWS_PER_PAGE,
    offset: getPageOffset(query.page),
  });
  return {
    rows: rows.map((row) => ({ ...row, createdAt: row.createdAt.toISOString() })),
    totalCount: getFirstRow(await selectReportCount(db, query)).count,
  };
}
