import { TransactionRollbackError } from 'drizzle-orm';
import type { ServerContext } from '../../context.ts';
import { runInTransaction } from '../../database/client.ts';

/**
 * Runs `work` with a context whose `db` is a transaction. If `work` returns undefined, because one
 * of its writes lost a race, rolls back and returns null.
 */
export async function runOptimisticTransaction<Result>(
  context: ServerContext,
  work: (txContext: ServerContext) => Promise<Result | undefined>,
): Promise<Result | null> {
  try {
    return await runInTransaction(context.pool, async (tx) => {
      const result = await work({ ...context, db: tx });
      if (result === undefined) throw new TransactionRollbackError();
      return result;
    });
  } catch (error) {
    if (error instanceof TransactionRollbackError) return null;
    throw error;
  }
}
