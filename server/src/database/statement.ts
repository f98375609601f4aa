import type pg from 'pg';
import type { Database } from './client.ts';

export type Statement<Params, Row> = (db: Database, params: Params) => Promise<Row[]>;

/**
 * Defines a named prepared statement, which each connection parses and plans once. Use it on hot
 * paths and for SQL that the query builder cannot express.
 *
 * `sql` refers to the keys of `Params` as `$key`. Values are always sent as bound parameters.
 */
export function defineStatement<Params extends object, Row extends pg.QueryResultRow = never>(
  name: string,
  sql: string,
): Statement<Params, Row> {
  const keys: string[] = [];
  const text = sql.replace(/\$([a-z]\w*)/g, (_placeholder, key: string) => {
    if (!keys.includes(key)) keys.push(key);
    return `$${keys.indexOf(key) + 1}`;
  });

  return async (db, params) => {
    const values = keys.map((key) => params[key as keyof Params]);
    const result = await db.$client.query<Row>({ name, text, values });
    return result.rows;
  };
}
