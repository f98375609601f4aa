import { userInfo } from 'node:os';
import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import pg from 'pg';

/** A query interface bound either to the pool or to one transaction's connection. */
export type Database = NodePgDatabase & { $client: pg.Pool | pg.PoolClient };

const CONNECTION_TIMEOUT_MS = 10_000;

export function createPool(databaseUrl: string, maxConnections = 10): pg.Pool {
  // pg takes its default user from $USER, which may be unset.
  pg.defaults.user ??= userInfo().username;
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: maxConnections,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    // Every query here is short, so compiling a misestimated plan costs far more than running it.
    onConnect: (client) => client.query('set jit = off'),
  });
  // An unhandled "error" event would end the process. A lost connection already rejects its
  // active query, and the pool replaces it.
  pool.on('error', () => {});
  pool.on('connect', (client) => client.on('error', () => {}));
  return pool;
}

export function createDatabase(client: pg.Pool | pg.PoolClient): Database {
  return drizzle({ client, casing: 'snake_case' });
}

/** Commits if `work` resolves and rolls back if it rejects. `work` must query only through `tx`. */
export async function runInTransaction<Result>(
  pool: pg.Pool,
  work: (tx: Database) => Promise<Result>,
): Promise<Result> {
  const client = await pool.connect();
  try {
    const tx = createDatabase(client);
    return await tx.transaction(() => work(tx));
  } finally {
    client.release();
  }
}

/** Returns the first row of a query that always produces one. */
export function getFirstRow<Row>(rows: readonly Row[]): Row {
  const [row] = rows;
  if (row === undefined) throw new Error('Expected at least 1 row, received 0');
  return row;
}
