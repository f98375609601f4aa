import type { ReportReason } from '@droplight/core/rules/reportReasons';
import { isNull } from 'drizzle-orm';
import { index, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { createTimestampColumn } from '../../database/columns.ts';
import { contentRevisions } from '../content/tables.ts';
import { createOwnerColumn } from '../profiles/tables.ts';

export const reports = pgTable(
  'reports',
  {
    id: uuid().primaryKey().defaultRandom(),
    profileId: createOwnerColumn(),
    kind: text().$type<'question' | 'grade'>().notNull(),
    /** The question id, or the scenario run id for a grade report. */
    subjectId: uuid().notNull(),
    /** The revision of the question or scenario that the learner saw. */
    revisionId: uuid()
      .notNull()
      .references(() => contentRevisions.id),
    reason: text().$type<ReportReason>().notNull(),
    comment: text().notNull(),
    createdAt: createTimestampColumn().notNull(),
    resolvedAt: createTimestampColumn(),
  },
  (table) => [
    uniqueIndex('reports_open_unique')
      .on(table.profileId, table.subjectId, table.reason, table.comment)
      .where(isNull(table.resolvedAt)),
    index().on(table.profileId),
  ],
);
