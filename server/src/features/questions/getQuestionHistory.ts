import type { QuestionHistory } from '@droplight/core/contract/questions';
import type { Database } from '../../database/client.ts';
import type { AreaBank } from '../content/contentCache.ts';
import { listHistoryRows } from './queries.ts';

/** Returns the learner's history with the active questions of `bank`. */
export async function getQuestionHistory(
  db: Database,
  profileId: string,
  bank: AreaBank,
): Promise<QuestionHistory> {
  const history: QuestionHistory = {
    lastSeenAtById: {},
    missedIds: [],
    savedIds: [],
    unlockedQuestions: [],
  };

  for (const row of await listHistoryRows(db, profileId, bank.area.code)) {
    const question = bank.questionsById.get(row.questionId);
    if (!question) continue;
    if (row.lastSeenAt) history.lastSeenAtById[question.id] = row.lastSeenAt.getTime();

    const isKeySecret = question.pool === 'exam' && row.markedAt === null;
    if (isKeySecret) continue;
    if (row.isMissed) history.missedIds.push(question.id);
    if (row.isSaved) history.savedIds.push(question.id);
    if ((row.isMissed || row.isSaved) && question.pool !== 'practice')
      history.unlockedQuestions.push(question);
  }
  return history;
}
