import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { runMigrations } from 'graphile-worker';
import type pg from 'pg';
import { MIGRATIONS_DIRECTORY } from '../paths.ts';
import { createDatabase } from './client.ts';

/** Applies pending migrations. An advisory lock serializes processes that start together. */
export async function migrateDatabase(pool: pg.Pool): Promise<void> {
  const client = await pool.connect();
  try {
    await client.query("select pg_advisory_lock(hashtext('droplight.migrations'))");
    await migrate(createDatabase(client), { migrationsFolder: MIGRATIONS_DIRECTORY });
    await runMigrations({ pgPool: pool });
  } finally {
    // Destroying the connection releases the lock, even after a failed migration.
    client.release(true);
  }
}
