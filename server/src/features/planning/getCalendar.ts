import type { DailyCalendar } from '@droplight/core/contract/admin/planning';
import { getUtcDate } from '@droplight/core/rules/time';
import type { ServerContext } from '../../context.ts';
import { selectDailyPool, selectScheduledDays } from './calendarQueries.ts';

export async function getCalendar(
  { db, clock }: ServerContext,
  requestedMonth: string | undefined,
): Promise<DailyCalendar> {
  const today = getUtcDate(clock.now());
  const month = requestedMonth ?? today.slice(0, 'YYYY-MM'.length);
  return {
    month,
    today,
    days: await selectScheduledDays(db, { month }),
    candidates: await selectDailyPool(db, {}),
  };
}
