import type pg from 'pg';
import { loadContent } from '../features/content/loadContent.ts';
import { getRootError } from './errors.ts';
import { migrateDatabase } from './migrate.ts';

/** Applies pending migrations and loads content/. Safe to run in several processes at once. */
export async function prepareDatabase(pool: pg.Pool): Promise<void> {
  try {
    await migrateDatabase(pool);
    await loadContent(pool);
  } catch (cause) {
    // A refused connection to a host with several addresses has a code but no message.
    const { message, code } = getRootError(cause as Error);
    throw new Error(`Cannot prepare the database at DATABASE_URL: ${message || code}`, { cause });
  }
}
