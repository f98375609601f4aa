import type { OpenAttempt } from '@droplight/core/contract/attempts';
import type { Question } from '@droplight/core/contract/questions';
import type { Database } from '../../database/client.ts';
import { toOpenAttempt } from './attemptViews.ts';
import { insertAttempt, type NewAttempt } from './writeQueries.ts';

/** Returns null if the insert conflicts with an existing attempt. */
export async function createAttempt(
  db: Database,
  attempt: Omit<NewAttempt, 'revisionIds'>,
  questions: Question[],
): Promise<OpenAttempt | null> {
  const revisionIds = questions.map(({ revisionId }) => revisionId);
  const [inserted] = await insertAttempt(db, { ...attempt, revisionIds });
  return inserted ? toOpenAttempt({ ...attempt, questions, answers: [], currentIndex: 0 }) : null;
}
