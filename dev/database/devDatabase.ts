import { createPool } from '@droplight/server/database/client';
import pg from 'pg';

const DEFAULT_DATABASE_URL = 'postgres://127.0.0.1:5432/droplight_dev';
const EXAMPLE_SETTING = 'DATABASE_URL=postgres://USER:PASSWORD@127.0.0.1:5432/droplight_dev';
const MISSING_DATABASE_CODE = '3D000';

export function getDevDatabaseUrl(): string {
  const databaseUrl = process.env.DATABASE_URL || DEFAULT_DATABASE_URL;
  if (!/^postgres(ql)?:\/\//.test(databaseUrl) || !URL.canParse(databaseUrl)) {
    throw new Error(`DATABASE_URL is not a PostgreSQL address: set ${EXAMPLE_SETTING}.`);
  }
  return databaseUrl;
}

export function replaceDatabaseName(databaseUrl: string, name: string): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${name}`;
  return url.href;
}

export function quoteDatabaseName(databaseUrl: string): string {
  return pg.escapeIdentifier(decodeURIComponent(new URL(databaseUrl).pathname.slice(1)));
}

/** Returns a sentence with the cause and cure of a setup failure. */
export function describeSetupError(
  { code, message }: { code?: string; message: string },
  databaseUrl: string,
): string {
  const { host } = new URL(databaseUrl);
  if (
    code === 'ECONNREFUSED' ||
    code === 'ENOTFOUND' ||
    code === 'EAI_AGAIN' ||
    message.includes('timeout')
  ) {
    return `PostgreSQL is not answering at ${host}: start it, or set DATABASE_URL to where it runs.`;
  }
  if (code === '28P01' || code === '28000' || message.startsWith('SASL')) {
    return `PostgreSQL at ${host} refused the login: set ${EXAMPLE_SETTING} with a user that it knows.`;
  }
  if (code === '42501') {
    return 'That PostgreSQL user may not create a database: have an administrator run ALTER ROLE your_user CREATEDB, or use another user in DATABASE_URL.';
  }
  return `PostgreSQL at ${host} reported: ${message}`;
}

async function runStatement(databaseUrl: string, sql: string): Promise<void> {
  const pool = createPool(databaseUrl, 1);
  try {
    await pool.query(sql);
  } catch (error) {
    throw new Error(describeSetupError(error as Error, databaseUrl), { cause: error });
  } finally {
    await pool.end();
  }
}

/** Runs `sql` in the `postgres` maintenance database of the server at `databaseUrl`. */
export function runMaintenanceStatement(databaseUrl: string, sql: string): Promise<void> {
  return runStatement(replaceDatabaseName(databaseUrl, 'postgres'), sql);
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  try {
    await runStatement(databaseUrl, 'select 1');
  } catch (error) {
    const { cause } = error as Error;
    if (!(cause instanceof pg.DatabaseError) || cause.code !== MISSING_DATABASE_CODE) throw error;
    await runMaintenanceStatement(
      databaseUrl,
      `create database ${quoteDatabaseName(databaseUrl)} template template0 encoding 'UTF8'`,
    );
  }
}
