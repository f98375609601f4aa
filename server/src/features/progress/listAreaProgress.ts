import type { AreaProgress } from '@droplight/core/contract/progress';
import { countWhere, groupBy } from '@droplight/core/rules/collections';
import { calculateReadiness, MIN_MASTERED_BOX } from '@droplight/core/rules/readiness';
import type { ServerContext } from '../../context.ts';
import { selectLatestScores, selectMasteredCardIds } from './queries.ts';

/** Applies to full and untimed tests separately, so that warm-ups never displace full tests. */
const SCORE_LIMIT = 12;

export async function listAreaProgress(
  { db, content }: ServerContext,
  profileId: string,
): Promise<AreaProgress[]> {
  const banks = await content.getAllBanks(db);
  const scoreRows = await selectLatestScores(db, { profileId, limit: SCORE_LIMIT });
  const masteredRows = await selectMasteredCardIds(db, { profileId, minBox: MIN_MASTERED_BOX });
  const scoreRowsByArea = groupBy(scoreRows, ({ areaCode }) => areaCode);
  const masteredIds = new Set(masteredRows.map(({ flashcardId }) => flashcardId));

  return banks.map(({ area, flashcards }) => {
    const scores = (scoreRowsByArea.get(area.code) ?? []).map(
      ({ kind, scorePct, submittedAt }) => ({
        kind,
        scorePct,
        submittedAt: submittedAt.toISOString(),
      }),
    );
    const fullTestScores = scores
      .filter(({ kind }) => kind === 'full')
      .map(({ scorePct }) => scorePct);
    const cardCounts = {
      cardCount: flashcards.length,
      masteredCardCount: countWhere(flashcards, ({ itemId }) => masteredIds.has(itemId)),
    };
    return {
      areaCode: area.code,
      ...calculateReadiness({ fullTestScores, ...cardCounts }),
      ...cardCounts,
      scores,
    };
  });
}
