import type { Renewal } from '@droplight/core/contract/billing';
import type { PlanId, StoreName } from '@droplight/core/rules/subscriptions';
import { boolean, index, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { createTimestampColumn } from '../../database/columns.ts';
import { createOwnerColumn } from '../profiles/tables.ts';

/** The last state read from a store. `entitlements` is derived from these rows. */
export const subscriptions = pgTable(
  'subscriptions',
  {
    store: text().$type<StoreName>().notNull(),
    id: text().notNull(),
    profileId: createOwnerColumn(),
    planId: text().$type<PlanId>().notNull(),
    renewal: text().$type<Renewal>().notNull(),
    expiresAt: createTimestampColumn(),
    isReplaced: boolean().notNull().default(false),
    checkedAt: createTimestampColumn().notNull(),
  },
  (table) => [primaryKey({ columns: [table.store, table.id] }), index().on(table.profileId)],
);
