import { boolean, index, pgTable, primaryKey, smallint, text, uuid } from 'drizzle-orm/pg-core';
import { createTimestampColumn } from '../../database/columns.ts';
import { contentItems, contentRevisions } from '../content/tables.ts';
import { createOwnerColumn } from '../profiles/tables.ts';

/** Append-only: one row per answered card quiz. */
export const reviewEvents = pgTable(
  'review_events',
  {
    profileId: createOwnerColumn(),
    /** Created by the phone, so it is unique only per learner. */
    id: uuid().notNull(),
    flashcardId: uuid()
      .notNull()
      .references(() => contentItems.id),
    revisionId: uuid()
      .notNull()
      .references(() => contentRevisions.id),
    quizRevisionId: uuid()
      .notNull()
      .references(() => contentRevisions.id),
    chosenIndex: smallint().notNull(),
    correct: boolean().notNull(),
    reviewedAt: createTimestampColumn().notNull(),
    timeZone: text().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.profileId, table.id] }),
    index().on(table.profileId, table.flashcardId),
    index().on(table.quizRevisionId),
  ],
);

/** The current schedule of each card that a learner has reviewed, derived from `reviewEvents`. */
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
