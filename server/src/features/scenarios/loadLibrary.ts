import { indexBy } from '@droplight/core/rules/collections';
import { selectDailyCandidate } from '@droplight/core/rules/dailyDiagnosis';
import { getUtcDate } from '@droplight/core/rules/time';
import type { ServerContext } from '../../context.ts';
import type { Database } from '../../database/client.ts';
import { ApiError } from '../../http/apiError.ts';
import type { Revision } from '../content/types.ts';
import { insertDailyPick, selectScheduleUsage, type ScheduleUsage } from './scheduleQueries.ts';

export interface LibraryEntry {
  revision: Revision<'scenario'>;
  /** True for today's Daily Diagnosis. `revision.content.isDaily` marks the whole daily pool. */
  isDaily: boolean;
}

async function readSchedule(db: Database, today: string): Promise<Map<string, ScheduleUsage>> {
  return indexBy(await selectScheduleUsage(db, { today }), ({ scenarioId }) => scenarioId);
}

/** Reads the schedule, first storing a pick for `today` if it has no active scenario. */
async function ensureSchedule(
  db: Database,
  revisions: Revision<'scenario'>[],
  today: string,
): Promise<Map<string, ScheduleUsage>> {
  const schedule = await readSchedule(db, today);
  if (revisions.some(({ itemId }) => schedule.get(itemId)?.isToday)) return schedule;

  const pool = revisions
    .filter(({ content }) => content.isDaily)
    .map(({ itemId, areaCode }) => ({
      itemId,
      areaCode,
      lastScheduledDate: schedule.get(itemId)?.lastScheduledDate ?? null,
    }));
  const pick = selectDailyCandidate(pool);
  if (!pick) return schedule;
  await insertDailyPick(db, { today, scenarioId: pick.itemId });
  return readSchedule(db, today);
}

/** Returns the active scenarios that learners can see at `now`. */
export async function loadLibrary(
  { db, content }: ServerContext,
  now: Date,
): Promise<LibraryEntry[]> {
  const revisions = (await content.getAllBanks(db)).flatMap(({ scenarios }) => scenarios);
  const schedule = await ensureSchedule(db, revisions, getUtcDate(now));
  return revisions
    .filter((revision) => !revision.content.isDaily || schedule.get(revision.itemId)?.isReleased)
    .map((revision) => ({ revision, isDaily: schedule.get(revision.itemId)?.isToday ?? false }));
}

/** Throws the same 404 for an unknown, a retired and an unreleased scenario. */
export function getLibraryEntry(library: LibraryEntry[], scenarioId: string): LibraryEntry {
  const entry = library.find(({ revision }) => revision.itemId === scenarioId);
  if (!entry) throw new ApiError(404, 'scenario_not_found', "We couldn't find that case.");
  return entry;
}
