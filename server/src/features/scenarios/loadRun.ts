import type { ServerContext } from '../../context.ts';
import { getFirstRow } from '../../database/client.ts';
import { ApiError } from '../../http/apiError.ts';
import type { Revision } from '../content/types.ts';
import { findRun, type RunKey, type RunRow } from './readQueries.ts';

/** Inside a transaction, `db` must be the transaction. */
export type ContentSource = Pick<ServerContext, 'db' | 'content'>;

export interface LoadedRun {
  run: RunRow;
  /** The revision that was current when the run started. */
  revision: Revision<'scenario'>;
}

export async function attachRevision(
  { db, content }: ContentSource,
  run: RunRow,
): Promise<LoadedRun> {
  const revisions = await content.getRevisions(db, 'scenario', [run.revisionId]);
  return { run, revision: getFirstRow(revisions) };
}

/** Throws the same 404 for a missing run and for another learner's. */
export async function loadRun(
  source: ContentSource,
  key: RunKey,
  options?: { shouldLock: boolean },
): Promise<LoadedRun> {
  const run = await findRun(source.db, key, options);
  if (!run) throw new ApiError(404, 'run_not_found', "We couldn't find that run.");
  return attachRevision(source, run);
}
