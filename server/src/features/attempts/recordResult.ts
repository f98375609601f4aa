import type { SubmittedAttempt } from '@droplight/core/contract/attempts';
import { calculateBreakdown } from '@droplight/core/rules/breakdown';
import { scoreAnswers } from '@droplight/core/rules/marking';
import { getLocalDate } from '@droplight/core/rules/time';
import type { Database } from '../../database/client.ts';
import { serializeAnswers } from './answers.ts';
import { toSubmittedAttempt } from './attemptViews.ts';
import type { LoadedAttempt } from './loadAttempt.ts';
import { updateResult } from './writeQueries.ts';

/**
 * Marks `attempt` and stores its score, answers, question history, statistics and streak day.
 * Returns null if another request changed the attempt since it was loaded.
 */
export async function recordResult(
  db: Database,
  attempt: LoadedAttempt,
  { submittedAt, isAmendable }: { submittedAt: Date; isAmendable: boolean },
): Promise<SubmittedAttempt | null> {
  const result = toSubmittedAttempt(attempt, submittedAt);
  const { scorePct, correctCount } = scoreAnswers(result.answers);
  const updatedRows = await updateResult(db, {
    id: attempt.id,
    version: attempt.version,
    answersJson: serializeAnswers(attempt, result.answers),
    focusStatsJson: JSON.stringify(calculateBreakdown(result, ({ focusAreaId }) => focusAreaId)),
    submittedAt,
    localDate: getLocalDate(submittedAt, attempt.timeZone),
    timeZone: attempt.timeZone,
    scorePct,
    correctCount,
    isAmendable,
  });
  return updatedRows.length > 0 ? result : null;
}
