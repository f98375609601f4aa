import { getUtcDate } from '@droplight/core/rules/time';
import type { ServerContext } from '../../context.ts';
import { runInTransaction, type Database } from '../../database/client.ts';
import { ApiError } from '../../http/apiError.ts';
import { lockContent } from '../content/queries.ts';
import { loadStoredItem } from '../editing/getItemDetail.ts';
import { logEditorAction } from '../editors/activityQueries.ts';
import { deleteScheduledDay, upsertScheduledDay } from './calendarQueries.ts';

async function getDailyScenarioId(tx: Database, key: string): Promise<string> {
  const item = await loadStoredItem(tx, { kind: 'scenario', key });
  if (item.kind === 'scenario' && item.isActive && item.content.isDaily) return item.id;
  throw new ApiError(409, 'not_in_daily_pool', 'Pick a live case from the Daily Diagnosis pool.');
}

/** Sets the Daily Diagnosis of a future UTC date. A null `key` leaves the date to the rotation. */
export async function scheduleDay(
  { pool, clock }: ServerContext,
  editorId: string,
  date: string,
  key: string | null,
): Promise<void> {
  await runInTransaction(pool, async (tx) => {
    await lockContent(tx);
    const now = clock.now();
    if (date <= getUtcDate(now)) {
      throw new ApiError(409, 'date_started', 'That day has already started, so its case stays.');
    }
    const changedRows = key
      ? await upsertScheduledDay(tx, { date, scenarioId: await getDailyScenarioId(tx, key) })
      : await deleteScheduledDay(tx, { date });
    if (changedRows.length === 0) return;

    await logEditorAction(tx, {
      editorId,
      action: 'scheduled',
      subject: date,
      detail: key ?? 'Rotation',
      createdAt: now,
    });
  });
}
