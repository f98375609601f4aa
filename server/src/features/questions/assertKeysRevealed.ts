import type { Question } from '@droplight/core/contract/questions';
import type { AreaCode } from '@droplight/core/rules/areas';
import type { Database } from '../../database/client.ts';
import { ApiError } from '../../http/apiError.ts';
import { listHistoryRows } from './queries.ts';

/** Throws a 403 if `questions` includes an exam question whose key the learner has not received. */
export async function assertKeysRevealed(
  db: Database,
  profileId: string,
  areaCode: AreaCode,
  questions: Question[],
): Promise<void> {
  const examQuestions = questions.filter(({ pool }) => pool === 'exam');
  if (examQuestions.length === 0) return;

  const rows = await listHistoryRows(db, profileId, areaCode);
  const revealedIds = new Set(
    rows.filter(({ markedAt }) => markedAt).map(({ questionId }) => questionId),
  );
  if (examQuestions.some(({ id }) => !revealedIds.has(id))) {
    throw new ApiError(
      403,
      'question_locked',
      'That question opens once you finish it in a full test.',
    );
  }
}
