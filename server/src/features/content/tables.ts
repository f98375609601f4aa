import { sql } from 'drizzle-orm';
import { boolean, index, integer, jsonb, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { createAreaCodeColumn, createTimestampColumn } from '../../database/columns.ts';
import type { ContentKind, StoredContent } from './types.ts';

export const areas = pgTable('areas', {
  code: createAreaCodeColumn().primaryKey(),
  name: text().notNull(),
  fullTestLength: integer().notNull(),
  timeLimitMin: integer().notNull(),
  blueprintEdition: text().notNull(),
  /** Invalidates server and phone caches. Increase it with `bumpContentVersions`. */
  contentVersion: integer().notNull().default(1),
  /** True once an editor changed the area or its focus areas; loading files then skips it. */
  isEdited: boolean().notNull().default(false),
});

export const focusAreas = pgTable('focus_areas', {
  id: uuid().primaryKey().defaultRandom(),
  areaCode: createAreaCodeColumn()
    .notNull()
    .references(() => areas.code),
  code: text().notNull().unique(),
  name: text().notNull(),
  questionCount: integer().notNull(),
  topics: text().array().notNull(),
});

export const drawings = pgTable('drawings', {
  id: text().primaryKey(),
  svg: text().notNull(),
  isEdited: boolean().notNull().default(false),
});

/** Questions, flashcards and scenarios. Items are retired, never deleted. */
export const contentItems = pgTable(
  'content_items',
  {
    id: uuid().primaryKey(),
    kind: text().$type<ContentKind>().notNull(),
    /** The authored `id`, such as "a6-b-014". */
    key: text().notNull(),
    /** The current revision. */
    revisionId: uuid().notNull(),
    active: boolean().notNull().default(true),
    /** True once an editor created, changed or retired the item; loading files then skips it. */
    isEdited: boolean().notNull(),
  },
  (table) => [unique().on(table.kind, table.key)],
);

/** Immutable. Attempts, matches, runs and reviews reference the revision that was shown. */
export const contentRevisions = pgTable(
  'content_revisions',
  {
    id: uuid().primaryKey(),
    itemId: uuid()
      .notNull()
      .references(() => contentItems.id),
    revisionNumber: integer().notNull(),
    areaCode: createAreaCodeColumn().notNull(),
    focusAreaId: uuid()
      .notNull()
      .references(() => focusAreas.id),
    content: jsonb().$type<StoredContent[ContentKind]>().notNull(),
    /** Every string in `content` outside its figure, as a lowercase JSON array. */
    searchText: text().generatedAlwaysAs(
      sql`lower(jsonb_path_query_array(content - 'figure', 'strict $.** ? (@.type() == "string")')::text)`,
    ),
    /** Null for revisions loaded from files. */
    editorId: uuid(),
    createdAt: createTimestampColumn().notNull().defaultNow(),
  },
  (table) => [
    unique('content_revisions_number_unique').on(table.itemId, table.revisionNumber),
    index().on(table.areaCode),
  ],
);
