import { formatImportCounts, type ImportResult } from '@droplight/core/contract/admin/spreadsheets';
import type { ServerContext } from '../../context.ts';
import { runInTransaction } from '../../database/client.ts';
import { lockContent } from '../content/queries.ts';
import { writeDrafts } from '../editing/writeDrafts.ts';
import { logEditorAction } from '../editors/activityQueries.ts';
import { listAreaPlans } from '../planning/areaQueries.ts';
import { loadBankItems } from './loadBankItems.ts';
import { planImport } from './planImport.ts';
import { readRows, type SpreadsheetFile } from './readRows.ts';

/** Reports what each row of `file` does and, unless `isDryRun`, applies the good rows atomically. */
export async function importSpreadsheet(
  { pool, clock }: Pick<ServerContext, 'pool' | 'clock'>,
  editorId: string,
  file: SpreadsheetFile,
  { isDryRun }: { isDryRun: boolean },
): Promise<ImportResult> {
  const { rows, warnings } = await readRows(file);

  return runInTransaction(pool, async (tx) => {
    await lockContent(tx);
    const plan = planImport(rows, await loadBankItems(tx), await listAreaPlans(tx));
    const counts = { new: 0, changed: 0, unchanged: 0, refused: 0 };
    for (const { outcome } of plan) counts[outcome.status] += 1;

    const writes = plan.flatMap(({ write }) => write ?? []);
    if (!isDryRun && writes.length > 0) {
      await writeDrafts(tx, writes, editorId);
      await logEditorAction(tx, {
        editorId,
        action: 'imported',
        subject: file.name,
        detail: formatImportCounts(counts),
        createdAt: clock.now(),
      });
    }
    return { counts, warnings, rows: plan.map(({ outcome }) => outcome) };
  });
}
