import type { ProviderName } from '@droplight/core/contract/identity';
import { index, jsonb, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { createTimestampColumn } from '../../database/columns.ts';
import { createOwnerColumn } from '../profiles/tables.ts';
import type { AppleGrant } from './providers.ts';

export const providerIdentities = pgTable(
  'provider_identities',
  {
    provider: text().$type<ProviderName>().notNull(),
    subject: text().notNull(),
    profileId: createOwnerColumn(),
    appleGrant: jsonb().$type<AppleGrant>(),
  },
  (table) => [
    primaryKey({ columns: [table.provider, table.subject] }),
    index().on(table.profileId),
  ],
);

export const appleNonces = pgTable('apple_nonces', {
  nonceHash: text().primaryKey(),
  expiresAt: createTimestampColumn().notNull(),
});
