import { REPORT_REASON_LABELS } from '@droplight/core/rules/reportReasons';
import type { ServerContext } from '../../context.ts';
import { runInTransaction } from '../../database/client.ts';
import { ApiError } from '../../http/apiError.ts';
import { logEditorAction } from '../editors/activityQueries.ts';
import { markReportResolved, selectReportForUpdate } from './queries.ts';

export async function resolveReport(
  { pool, clock }: ServerContext,
  editorId: string,
  id: string,
): Promise<void> {
  await runInTransaction(pool, async (tx) => {
    const [report] = await selectReportForUpdate(tx, { id });
    if (!report) throw new ApiError(404, 'report_not_found', 'That report no longer exists.');
    if (report.isResolved) return;

    const now = clock.now();
    await markReportResolved(tx, id, now);
    await logEditorAction(tx, {
      editorId,
      action: 'resolved',
      itemKind: report.kind,
      subject: report.key,
      detail: REPORT_REASON_LABELS[report.reason],
      createdAt: now,
    });
  });
}
