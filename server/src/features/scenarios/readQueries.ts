import { and, desc, eq, max, ne, sql, type SQL } from 'drizzle-orm';
import { getFirstRow, type Database } from '../../database/client.ts';
import { defineStatement } from '../../database/statement.ts';
import { scenarioRuns } from './tables.ts';

const MAX_UNGRADED_RUNS = 100;

export type RunRow = typeof scenarioRuns.$inferSelect;

export interface RunKey {
  profileId: string;
  runId: string;
}

export type RunSummaryRow = Pick<
  RunRow,
  'id' | 'scenarioId' | 'revisionId' | 'isDaily' | 'status' | 'grade' | 'createdAt'
>;

export interface ScenarioStats {
  scenarioId: string;
  bestGrade: number | null;
  openRunId: string | null;
  lastSubmittedRunId: string | null;
}

export const selectScenarioStats = defineStatement<{ profileId: string }, ScenarioStats>(
  'select_scenario_stats',
  `select scenario_id as "scenarioId", max(grade) as "bestGrade",
     (array_agg(id) filter (where status = 'in_progress'))[1] as "openRunId",
     (array_agg(id order by created_at desc) filter (where status <> 'in_progress'))[1]
       as "lastSubmittedRunId"
   from scenario_runs where profile_id = $profileId group by scenario_id`,
);

/** With `shouldLock`, the row stays locked until the transaction ends. */
export async function findRun(
  db: Database,
  { profileId, runId }: RunKey,
  { shouldLock = false } = {},
): Promise<RunRow | undefined> {
  const query = db
    .select()
    .from(scenarioRuns)
    .where(and(eq(scenarioRuns.id, runId), eq(scenarioRuns.profileId, profileId)));
  const [run] = await (shouldLock ? query.for('update') : query);
  return run;
}

export async function findOpenRun(
  db: Database,
  profileId: string,
  scenarioId: string,
): Promise<RunRow | undefined> {
  const [run] = await db
    .select()
    .from(scenarioRuns)
    .where(
      and(
        eq(scenarioRuns.profileId, profileId),
        eq(scenarioRuns.scenarioId, scenarioId),
        eq(scenarioRuns.status, 'in_progress'),
      ),
    );
  return run;
}

export async function findLastClaimedDate(db: Database, profileId: string): Promise<string | null> {
  const rows = await db
    .select({ date: max(scenarioRuns.claimedDate) })
    .from(scenarioRuns)
    .where(eq(scenarioRuns.profileId, profileId));
  return getFirstRow(rows).date;
}

function listNewestRuns(
  db: Database,
  profileId: string,
  condition: SQL | undefined,
  limit: number,
): Promise<RunSummaryRow[]> {
  const { id, scenarioId, revisionId, isDaily, status, grade, createdAt } = scenarioRuns;
  return db
    .select({ id, scenarioId, revisionId, isDaily, status, grade, createdAt })
    .from(scenarioRuns)
    .where(and(eq(scenarioRuns.profileId, profileId), condition))
    .orderBy(desc(createdAt), desc(id))
    .limit(limit);
}

export async function findLatestDailyRun(
  db: Database,
  profileId: string,
): Promise<RunSummaryRow | undefined> {
  const [run] = await listNewestRuns(db, profileId, eq(scenarioRuns.isDaily, true), 1);
  return run;
}

export function listUngradedRuns(db: Database, profileId: string): Promise<RunSummaryRow[]> {
  return listNewestRuns(db, profileId, ne(scenarioRuns.status, 'graded'), MAX_UNGRADED_RUNS);
}

/** `cursor` is the id of the previous page's last run. An unknown cursor yields no rows. */
export function listGradedRuns(
  db: Database,
  profileId: string,
  { cursor, limit }: { cursor: string | undefined; limit: number },
): Promise<RunSummaryRow[]> {
  const isAfterCursor = cursor
    ? sql`(created_at, id) <
        (select created_at, id from scenario_runs where id = ${cursor} and profile_id = ${profileId})`
    : undefined;
  const condition = and(eq(scenarioRuns.status, 'graded'), isAfterCursor);
  return listNewestRuns(db, profileId, condition, limit);
}
