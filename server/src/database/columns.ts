import type { AreaCode } from '@droplight/core/rules/areas';
import type { $Type } from 'drizzle-orm';
import {
  text,
  timestamp,
  type PgTextBuilderInitial,
  type PgTimestampBuilderInitial,
} from 'drizzle-orm/pg-core';

export function createTimestampColumn(): PgTimestampBuilderInitial<''> {
  return timestamp({ withTimezone: true, mode: 'date' });
}

export function createAreaCodeColumn(): $Type<
  PgTextBuilderInitial<'', [string, ...string[]]>,
  AreaCode
> {
  return text().$type<AreaCode>();
}
