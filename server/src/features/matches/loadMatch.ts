import type { ServerContext } from '../../context.ts';
import type { MatchRecord, MatchRow } from './matchRecord.ts';
import { selectActiveMatch, selectMatch } from './readQueries.ts';

export async function attachQuestions(
  { db, content }: ServerContext,
  row: MatchRow,
): Promise<MatchRecord> {
  return { ...row, questions: await content.getQuestions(db, row.revisionIds) };
}

export async function loadMatch(
  context: ServerContext,
  id: string,
): Promise<MatchRecord | undefined> {
  const [row] = await selectMatch(context.db, { id });
  return row && attachQuestions(context, row);
}

/** Loads the learner's search, code or live match. */
export async function loadActiveMatch(
  context: ServerContext,
  profileId: string,
): Promise<MatchRecord | undefined> {
  const [row] = await selectActiveMatch(context.db, { profileId });
  return row && attachQuestions(context, row);
}
