import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { DrizzleQueryError } from 'drizzle-orm';
import type { ServerContext } from '../context.ts';
import { createPool } from '../database/client.ts';
import { getRootError } from '../database/errors.ts';
import { REPOSITORY_DIRECTORY } from '../paths.ts';
import { readSettings } from '../settings.ts';

/** The database that `npm run dev` creates. */
const LOCAL_DATABASE_URL = 'postgres://127.0.0.1:5432/droplight_dev';

function getDatabaseUrl(): string {
  const hasSettings = process.env.DATABASE_URL || existsSync(join(REPOSITORY_DIRECTORY, '.env'));
  return hasSettings ? readSettings(process.env).DATABASE_URL : LOCAL_DATABASE_URL;
}

/** Runs `work` on the configured database, or on the local one if there are no settings. */
export async function runWithDatabase<Result>(
  work: (context: Pick<ServerContext, 'pool' | 'clock'>) => Promise<Result>,
): Promise<Result> {
  const pool = createPool(getDatabaseUrl());
  try {
    return await work({ pool, clock: { now: () => new Date() } });
  } catch (error) {
    // Drizzle's wrapper prints the query's parameters and hides the reason.
    throw error instanceof DrizzleQueryError ? getRootError(error) : error;
  } finally {
    await pool.end();
  }
}
