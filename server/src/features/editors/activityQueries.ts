import type { ActivityEntry } from '@droplight/core/contract/admin/activity';
import { getPageOffset, ROWS_PER_PAGE, type RowPage } from '@droplight/core/contract/admin/paging';
import { desc, eq, getTableColumns } from 'drizzle-orm';
import type { Database } from '../../database/client.ts';
import { getAuthorName } from './authors.ts';
import { editorActivity, editors } from './tables.ts';

/** Call it in the transaction that makes the change. */
export async function logEditorAction(
  tx: Database,
  entry: typeof editorActivity.$inferInsert,
): Promise<void> {
  await tx.insert(editorActivity).values(entry);
}

export async function listActivity(db: Database, page: number): Promise<RowPage<ActivityEntry>> {
  const entries = await db
    .select({ ...getTableColumns(editorActivity), email: editors.email })
    .from(editorActivity)
    .leftJoin(editors, eq(editors.id, editorActivity.editorId))
    .orderBy(desc(editorActivity.id))
    .limit(ROWS_PER_PAGE)
    .offset(getPageOffset(page));
  return {
    rows: entries.map(({ editorId, email, createdAt, ...entry }) => ({
      ...entry,
      author: getAuthorName({ editorId, email }),
      createdAt: createdAt.toISOString(),
    })),
    totalCount: await db.$count(editorActivity),
  };
}
