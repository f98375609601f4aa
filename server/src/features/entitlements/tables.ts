import type { Plan } from '@droplight/core/rules/allowances';
import { integer, pgTable, text } from 'drizzle-orm/pg-core';
import { createTimestampColumn } from '../../database/columns.ts';
import { createOwnerColumn } from '../profiles/tables.ts';

/** One row per profile. Read `plan` through `getEffectivePlan`, which applies `expiresAt`. */
export const entitlements = pgTable('entitlements', {
  profileId: createOwnerColumn().primaryKey(),
  plan: text().$type<Plan>().notNull().default('free'),
  freeCasesUsed: integer().notNull().default(0),
  expiresAt: createTimestampColumn(),
});
