import type { LearnerRole } from '@droplight/core/contract/profile';
import type { AreaCode } from '@droplight/core/rules/areas';
import type { NotNull } from 'drizzle-orm';
import { boolean, date, pgTable, text, uuid, type PgUUIDBuilderInitial } from 'drizzle-orm/pg-core';
import { createTimestampColumn } from '../../database/columns.ts';

export const profiles = pgTable('profiles', {
  id: uuid().primaryKey().defaultRandom(),
  email: text().unique(),
  passwordHash: text(),
  displayName: text().notNull(),
  role: text().$type<LearnerRole>().notNull().default('student'),
  targetAreas: text().array().$type<AreaCode[]>().notNull().default([]),
  examDate: date({ mode: 'string' }),
  reminderOn: boolean().notNull().default(false),
  reminderTime: text().notNull().default('19:00'),
  createdAt: createTimestampColumn().notNull(),
});

/** Creates the owner column of a learner's record. Deleting the profile deletes the record. */
export function createOwnerColumn(): NotNull<PgUUIDBuilderInitial<''>> {
  return uuid()
    .notNull()
    .references(() => profiles.id, { onDelete: 'cascade' });
}
