import { boolean, pgTable, primaryKey, uuid } from 'drizzle-orm/pg-core';
import { createAreaCodeColumn, createTimestampColumn } from '../../database/columns.ts';
import { createOwnerColumn } from '../profiles/tables.ts';

export const questionHistory = pgTable(
  'question_history',
  {
    profileId: createOwnerColumn(),
    areaCode: createAreaCodeColumn().notNull(),
    questionId: uuid().notNull(),
    lastSeenAt: createTimestampColumn(),
    /** The submit time of the latest attempt that revealed the key. Null while it is secret. */
    markedAt: createTimestampColumn(),
    isMissed: boolean().notNull().default(false),
    isSaved: boolean().notNull().default(false),
  },
  (table) => [primaryKey({ columns: [table.profileId, table.areaCode, table.questionId] })],
);
