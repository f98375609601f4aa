import type { AreaCode } from '@droplight/core/rules/areas';
import { and, eq } from 'drizzle-orm';
import type { Database } from '../../database/client.ts';
import { questionHistory } from './tables.ts';

type HistoryRow = typeof questionHistory.$inferSelect;

export function listHistoryRows(
  db: Database,
  profileId: string,
  areaCode: AreaCode,
): Promise<HistoryRow[]> {
  return db
    .select()
    .from(questionHistory)
    .where(and(eq(questionHistory.profileId, profileId), eq(questionHistory.areaCode, areaCode)));
}

export async function upsertSavedFlag(
  db: Database,
  row: Pick<HistoryRow, 'profileId' | 'areaCode' | 'questionId' | 'isSaved'>,
): Promise<void> {
  await db
    .insert(questionHistory)
    .values(row)
    .onConflictDoUpdate({
      target: [questionHistory.profileId, questionHistory.areaCode, questionHistory.questionId],
      set: { isSaved: row.isSaved },
    });
}
