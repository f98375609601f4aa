import { date, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { createTimestampColumn } from '../../database/columns.ts';
import { createOwnerColumn } from '../profiles/tables.ts';

/** The local dates on which a learner studied. Streaks are derived from it on read. */
export const activityDays = pgTable(
  'activity_days',
  {
    profileId: createOwnerColumn(),
    localDate: date({ mode: 'string' }).notNull(),
    /** Part of the key, so that a streak can bridge a date skipped by travel between zones. */
    timeZone: text().notNull(),
  },
  (table) => [primaryKey({ columns: [table.profileId, table.localDate, table.timeZone] })],
);

export const userAchievements = pgTable(
  'user_achievements',
  {
    profileId: createOwnerColumn(),
    achievementId: text().notNull(),
    earnedAt: createTimestampColumn().notNull(),
  },
  (table) => [primaryKey({ columns: [table.profileId, table.achievementId] })],
);
