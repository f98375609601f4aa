import type { Attempt, AttemptKind, AttemptTarget } from '@droplight/core/contract/attempts';
import { sql } from 'drizzle-orm';
import {
  boolean,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  smallint,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { createAreaCodeColumn, createTimestampColumn } from '../../database/columns.ts';
import { createOwnerColumn } from '../profiles/tables.ts';

export const attempts = pgTable(
  'attempts',
  {
    id: uuid().primaryKey(),
    profileId: createOwnerColumn(),
    areaCode: createAreaCodeColumn().notNull(),
    kind: text().$type<AttemptKind>().notNull(),
    target: jsonb().$type<AttemptTarget>(),
    revisionIds: uuid().array().notNull(),
    status: text().$type<Attempt['status']>().notNull().default('in_progress'),
    startedAt: createTimestampColumn().notNull(),
    deadlineAt: createTimestampColumn(),
    submittedAt: createTimestampColumn(),
    scorePct: smallint(),
    correctCount: smallint(),
    currentIndex: smallint().notNull().default(0),
    timeZone: text().notNull(),
    /** Which of the area's free full tests this is, from 1. Null on pro and for untimed tests. */
    freeTestNumber: smallint(),
    /**
     * True if the server closed the attempt without the learner: it expired, or another untimed
     * attempt replaced it. One submit that was queued offline may still complete it.
     */
    isAmendable: boolean().notNull().default(false),
    /** For optimistic concurrency: every write requires the version that it read. */
    version: integer().notNull().default(0),
  },
  (table) => [
    index().on(table.profileId, table.submittedAt),
    // Covers the progress totals and score charts, so that they read no table rows.
    index('attempts_scores_index')
      .on(
        table.profileId,
        table.areaCode,
        table.kind,
        table.submittedAt,
        table.scorePct,
        table.correctCount,
      )
      .where(sql`status = 'submitted'`),
    uniqueIndex('attempts_open_full_unique')
      .on(table.profileId, table.areaCode)
      .where(sql`kind = 'full' and status = 'in_progress'`),
    uniqueIndex('attempts_free_test_unique')
      .on(table.profileId, table.areaCode, table.freeTestNumber)
      .where(sql`free_test_number is not null`),
    index('attempts_open_untimed_index')
      .on(table.profileId)
      .where(sql`kind <> 'full' and status = 'in_progress'`),
    index('attempts_open_deadline_index')
      .on(table.deadlineAt)
      .where(sql`status = 'in_progress' and deadline_at is not null`),
  ],
);

export const attemptAnswers = pgTable(
  'attempt_answers',
  {
    attemptId: uuid()
      .notNull()
      .references(() => attempts.id, { onDelete: 'cascade' }),
    questionId: uuid().notNull(),
    revisionId: uuid().notNull(),
    chosenIndex: smallint(),
    flagged: boolean().notNull(),
    changedAt: createTimestampColumn(),
    /** Null until the attempt is submitted. */
    correct: boolean(),
  },
  (table) => [
    primaryKey({ columns: [table.attemptId, table.questionId] }),
    index().on(table.revisionId),
  ],
);

/** Answered and correct counts per submitted attempt, so that analysis reads no answer rows. */
export const attemptFocusStats = pgTable(
  'attempt_focus_stats',
  {
    attemptId: uuid()
      .notNull()
      .references(() => attempts.id, { onDelete: 'cascade' }),
    focusAreaId: uuid().notNull(),
    profileId: uuid().notNull(),
    submittedAt: createTimestampColumn().notNull(),
    answeredCount: smallint().notNull(),
    correctCount: smallint().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.attemptId, table.focusAreaId] }),
    index().on(table.profileId, table.submittedAt),
  ],
);
