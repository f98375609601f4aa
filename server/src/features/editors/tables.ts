import type { EditorAction } from '@droplight/core/contract/admin/activity';
import type { ItemKind } from '@droplight/core/authoring/drafts';
import { index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { createTimestampColumn } from '../../database/columns.ts';

/** Editors are never deleted, so that revisions keep their author. */
export const editors = pgTable('editors', {
  id: uuid().primaryKey().defaultRandom(),
  email: text().notNull().unique(),
  /** Null once access is revoked. */
  passwordHash: text(),
  createdAt: createTimestampColumn().notNull(),
});

export const editorSessions = pgTable(
  'editor_sessions',
  {
    tokenHash: text().primaryKey(),
    editorId: uuid()
      .notNull()
      .references(() => editors.id),
    expiresAt: createTimestampColumn().notNull(),
  },
  (table) => [index().on(table.editorId)],
);

/** The append-only log of who changed what. */
export const editorActivity = pgTable('editor_activity', {
  id: integer().primaryKey().generatedAlwaysAsIdentity(),
  /** An editor's id, or `COMMAND_LINE_EDITOR_ID`. */
  editorId: uuid().notNull(),
  action: text().$type<EditorAction>().notNull(),
  /** Set when `subject` is the key of a content item. */
  itemKind: text().$type<ItemKind>(),
  subject: text().notNull(),
  detail: text().notNull().default(''),
  createdAt: createTimestampColumn().notNull(),
});
