import type { DailyCalendar } from '@droplight/core/contract/admin/planning';
import { defineStatement } from '../../database/statement.ts';

const IS_IN_DAILY_POOL_SQL = `item.active and revision.content @> '{"isDaily": true}'`;

export const selectScheduledDays = defineStatement<
  { month: string },
  DailyCalendar['days'][number]
>(
  'select_scheduled_days',
  `select to_char(entry.date, 'YYYY-MM-DD') as date, item.key,
     revision.content->>'title' as title, revision.area_code as "areaCode"
   from daily_schedule entry
   join content_items item on item.id = entry.scenario_id
   join content_revisions revision on revision.id = item.revision_id
   where to_char(entry.date, 'YYYY-MM') = $month order by entry.date`,
);

export const selectDailyPool = defineStatement<object, DailyCalendar['candidates'][number]>(
  'select_daily_pool',
  `select item.key, revision.content->>'title' as title, revision.area_code as "areaCode",
     (select to_char(max(date), 'YYYY-MM-DD') from daily_schedule where scenario_id = item.id) as "lastDate"
   from content_items item join content_revisions revision on revision.id = item.revision_id
   where item.kind = 'scenario' and ${IS_IN_DAILY_POOL_SQL}
   order by "lastDate" nulls first, item.key`,
);

/** Returns a row only if the date's entry changed. */
export const upsertScheduledDay = defineStatement<{ date: string; scenarioId: string }, object>(
  'upsert_scheduled_day',
  `insert into daily_schedule as entry (date, scenario_id) values ($date, $scenarioId)
   on conflict (date) do update set scenario_id = excluded.scenario_id
   where entry.scenario_id <> excluded.scenario_id
   returning scenario_id`,
);

export const deleteScheduledDay = defineStatement<{ date: string }, object>(
  'delete_scheduled_day',
  'delete from daily_schedule where date = $date returning scenario_id',
);

/** Frees the future dates of scenarios that were retired or taken out of the daily pool. */
export const deleteIneligibleDays = defineStatement<{ today: string }>(
  'delete_ineligible_days',
  `delete from daily_schedule entry
   using content_items item join content_revisions revision on revision.id = item.revision_id
   where item.id = entry.scenario_id and entry.date > $today and not (${IS_IN_DAILY_POOL_SQL})`,
);
