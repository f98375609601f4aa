import { boolean, pgTable, primaryKey, smallint, uuid } from 'drizzle-orm/pg-core';
import { createTimestampColumn } from '../../database/columns.ts';
import { contentItems } from '../content/tables.ts';
import { createOwnerColumn } from '../profiles/tables.ts';

/** The current schedule of each card that a learner has reviewed. */
export const cardReviews = pgTable(
  'card_reviews',
  {
    profileId: createOwnerColumn(),
    flashcardId: uuid()
      .notNull()
      .references(() => contentItems.id),
    box: smallint().notNull(),
    dueAt: createTimestampColumn().notNull(),
    lastResult: boolean().notNull(),
  },
  (table) => [primaryKey({ columns: [table.profileId, table.flashcardId] })],
);
