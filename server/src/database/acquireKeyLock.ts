import { defineStatement } from './statement.ts';

/** Serializes the transactions that pass the same `key`. Use it when the row may not exist yet. */
export const acquireKeyLock = defineStatement<{ key: string }>(
  'acquire_key_lock',
  'select pg_advisory_xact_lock(hashtextextended($key, 0))',
);
