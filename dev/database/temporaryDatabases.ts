import { randomBytes } from 'node:crypto';
import { createPool } from '@droplight/server/database/client';
import { prepareDatabase } from '@droplight/server/database/prepareDatabase';
import {
  getDevDatabaseUrl,
  quoteDatabaseName,
  replaceDatabaseName,
  runMaintenanceStatement,
} from './devDatabase.ts';

/** Creates a randomly named database, empty or copied from `templateUrl`, and returns its URL. */
export async function createTemporaryDatabase(templateUrl?: string): Promise<string> {
  const databaseUrl = replaceDatabaseName(
    getDevDatabaseUrl(),
    `droplight_test_${randomBytes(6).toString('hex')}`,
  );
  const template = templateUrl ? quoteDatabaseName(templateUrl) : 'template0';
  await runMaintenanceStatement(
    databaseUrl,
    `create database ${quoteDatabaseName(databaseUrl)} template ${template} encoding 'UTF8'`,
  );
  return databaseUrl;
}

export function dropDatabase(databaseUrl: string): Promise<void> {
  return runMaintenanceStatement(
    databaseUrl,
    `drop database if exists ${quoteDatabaseName(databaseUrl)} with (force)`,
  );
}

/** Creates a migrated temporary database with all content, for tests to copy. */
export async function createTemplateDatabase(): Promise<string> {
  const databaseUrl = await createTemporaryDatabase();
  const pool = createPool(databaseUrl);
  try {
    await prepareDatabase(pool);
    await pool.query('analyze content_items, content_revisions');
    return databaseUrl;
  } catch (error) {
    await dropDatabase(databaseUrl);
    throw error;
  } finally {
    await pool.end();
  }
}
