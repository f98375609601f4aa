import { index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { createTimestampColumn } from '../../database/columns.ts';
import { createOwnerColumn } from '../profiles/tables.ts';

export const emailCodes = pgTable('email_codes', {
  email: text().primaryKey(),
  codeHash: text().notNull(),
  attemptCount: integer().notNull(),
  expiresAt: createTimestampColumn().notNull(),
});

/** One row per signed-in device. */
export const sessions = pgTable(
  'sessions',
  {
    id: uuid().primaryKey().defaultRandom(),
    profileId: createOwnerColumn(),
    lastUsedRefreshHash: text(),
    expiresAt: createTimestampColumn().notNull(),
  },
  (table) => [index().on(table.profileId)],
);

/** One row per issued token pair. Rotated pairs are kept so that their reuse can be detected. */
export const sessionTokens = pgTable(
  'session_tokens',
  {
    sessionTokenHash: text().primaryKey(),
    refreshTokenHash: text().notNull().unique('session_tokens_refresh_token_hash_unique'),
    parentRefreshHash: text(),
    sessionId: uuid()
      .notNull()
      .references(() => sessions.id, { onDelete: 'cascade' }),
    sessionTokenExpiresAt: createTimestampColumn().notNull(),
  },
  (table) => [index().on(table.sessionId)],
);

export const throttleCounters = pgTable('throttle_counters', {
  keyHash: text().primaryKey(),
  count: integer().notNull(),
  expiresAt: createTimestampColumn().notNull(),
});
