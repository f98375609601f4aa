import type { GradeResult } from '@droplight/core/contract/grading';
import type { RunStatus, StepRequest } from '@droplight/core/contract/scenarios';
import { sql } from 'drizzle-orm';
import {
  boolean,
  date,
  index,
  integer,
  jsonb,
  pgTable,
  smallint,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { createTimestampColumn } from '../../database/columns.ts';
import { contentItems, contentRevisions } from '../content/tables.ts';
import { createOwnerColumn } from '../profiles/tables.ts';

export const scenarioRuns = pgTable(
  'scenario_runs',
  {
    id: uuid().primaryKey(),
    profileId: createOwnerColumn(),
    scenarioId: uuid()
      .notNull()
      .references(() => contentItems.id),
    revisionId: uuid()
      .notNull()
      .references(() => contentRevisions.id),
    status: text().$type<RunStatus>().notNull().default('in_progress'),
    /** True if the scenario was the Daily Diagnosis when the run started. */
    isDaily: boolean().notNull().default(false),
    /** The local date whose Daily Diagnosis allowance the run used, if any. */
    claimedDate: date({ mode: 'string' }),
    stepsTaken: jsonb().$type<StepRequest[]>().notNull().default([]),
    chosenCause: text(),
    grade: smallint(),
    result: jsonb().$type<GradeResult>(),
    /** Increases with each retry. A job may write only while its own number is current. */
    gradingAttempt: integer().notNull().default(0),
    gradingDeadlineAt: createTimestampColumn(),
    createdAt: createTimestampColumn().notNull(),
    /** When the learner named the cause. A retry does not change it. */
    submittedAt: createTimestampColumn(),
  },
  (table) => [
    index().on(table.profileId, table.createdAt),
    uniqueIndex('scenario_runs_open_unique')
      .on(table.profileId, table.scenarioId)
      .where(sql`status = 'in_progress'`),
    uniqueIndex('scenario_runs_claim_unique')
      .on(table.profileId, table.claimedDate)
      .where(sql`claimed_date is not null`),
    index('scenario_runs_grading_deadline_index')
      .on(table.gradingDeadlineAt)
      .where(sql`status = 'grading'`),
  ],
);

/** The Daily Diagnosis of each UTC date. Editors fill dates ahead; rotation fills an empty today. */
export const dailySchedule = pgTable('daily_schedule', {
  date: date({ mode: 'string' }).primaryKey(),
  scenarioId: uuid()
    .notNull()
    .references(() => contentItems.id),
});
