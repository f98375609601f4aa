import { defineStatement } from '../../database/statement.ts';

export interface ScheduleUsage {
  scenarioId: string;
  lastScheduledDate: string;
  isToday: boolean;
  /** True from the scenario's first day as the Daily Diagnosis. */
  isReleased: boolean;
}

export const selectScheduleUsage = defineStatement<{ today: string }, ScheduleUsage>(
  'select_schedule_usage',
  `select scenario_id as "scenarioId", to_char(max(date), 'YYYY-MM-DD') as "lastScheduledDate",
     bool_or(date = $today) as "isToday", min(date) <= $today as "isReleased"
   from daily_schedule group by scenario_id`,
);

/** Keeps an existing entry unless its scenario is retired, so concurrent callers agree. */
export const insertDailyPick = defineStatement<{ today: string; scenarioId: string }>(
  'insert_daily_pick',
  `insert into daily_schedule as entry (date, scenario_id) values ($today, $scenarioId)
   on conflict (date) do update set scenario_id = excluded.scenario_id
   where not (select active from content_items where id = entry.scenario_id)`,
);
