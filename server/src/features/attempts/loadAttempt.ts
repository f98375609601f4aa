import type { Question } from '@droplight/core/contract/questions';
import type { ServerContext } from '../../context.ts';
import { ApiError } from '../../http/apiError.ts';
import { selectAttempt, type AttemptRow } from './readQueries.ts';

export interface LoadedAttempt extends AttemptRow {
  questions: Question[];
}

/** Throws the same 404 for a missing attempt and for another learner's. */
export async function loadAttempt(
  { db, content }: ServerContext,
  profileId: string,
  id: string,
): Promise<LoadedAttempt> {
  const [row] = await selectAttempt(db, { id, profileId });
  if (!row) throw new ApiError(404, 'attempt_not_found', "We couldn't find that test.");
  return { ...row, questions: await content.getQuestions(db, row.revisionIds) };
}
