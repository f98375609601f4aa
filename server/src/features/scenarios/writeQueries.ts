import type { GradeResult } from '@droplight/core/contract/grading';
import { and, eq, gt, lte, sql, type SQL } from 'drizzle-orm';
import { getFirstRow, type Database } from '../../database/client.ts';
import { entitlements } from '../entitlements/tables.ts';
import type { RunRow } from './readQueries.ts';
import { scenarioRuns } from './tables.ts';

type GradingAttemptKey = Pick<RunRow, 'id' | 'gradingAttempt'>;

/** Serializes one learner's starts until the transaction ends. */
export async function lockAllowance(tx: Database, profileId: string): Promise<void> {
  await tx.select().from(entitlements).where(eq(entitlements.profileId, profileId)).for('update');
}

export async function incrementFreeCasesUsed(tx: Database, profileId: string): Promise<void> {
  await tx
    .update(entitlements)
    .set({ freeCasesUsed: sql`${entitlements.freeCasesUsed} + 1` })
    .where(eq(entitlements.profileId, profileId));
}

/** Returns undefined if `run.id` is taken. */
export async function insertRun(
  tx: Database,
  run: typeof scenarioRuns.$inferInsert,
): Promise<RunRow | undefined> {
  const [inserted] = await tx
    .insert(scenarioRuns)
    .values(run)
    .onConflictDoNothing({ target: scenarioRuns.id })
    .returning();
  return inserted;
}

export async function updateRun(
  tx: Database,
  runId: string,
  changes: Partial<RunRow>,
): Promise<RunRow> {
  return getFirstRow(
    await tx.update(scenarioRuns).set(changes).where(eq(scenarioRuns.id, runId)).returning(),
  );
}

function matchCurrentAttempt({ id, gradingAttempt }: GradingAttemptKey): SQL | undefined {
  return and(
    eq(scenarioRuns.id, id),
    eq(scenarioRuns.status, 'grading'),
    eq(scenarioRuns.gradingAttempt, gradingAttempt),
  );
}

/** Does nothing if the attempt was superseded or its deadline has passed at `now`. */
export async function saveGradeResult(
  db: Database,
  attempt: GradingAttemptKey,
  result: GradeResult,
  now: Date,
): Promise<void> {
  await db
    .update(scenarioRuns)
    .set({ status: 'graded', grade: result.grade, result })
    .where(and(matchCurrentAttempt(attempt), gt(scenarioRuns.gradingDeadlineAt, now)));
}

/** Does nothing if the attempt was superseded. */
export async function failGradingAttempt(db: Database, attempt: GradingAttemptKey): Promise<void> {
  await db.update(scenarioRuns).set({ status: 'grade_failed' }).where(matchCurrentAttempt(attempt));
}

export async function failOverdueGradings(db: Database, now: Date): Promise<void> {
  await db
    .update(scenarioRuns)
    .set({ status: 'grade_failed' })
    .where(and(eq(scenarioRuns.status, 'grading'), lte(scenarioRuns.gradingDeadlineAt, now)));
}
