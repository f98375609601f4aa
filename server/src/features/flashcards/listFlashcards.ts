import type { Flashcard, FlashcardList } from '@droplight/core/contract/flashcards';
import type { AreaCode } from '@droplight/core/rules/areas';
import { sumBy } from '@droplight/core/rules/collections';
import type { ServerContext } from '../../context.ts';
import type { AreaBank } from '../content/contentCache.ts';

/** Omits a card whose quiz is retired or in another pool, because a deck includes its keys. */
function toFlashcards({ flashcards, questionsByKey }: AreaBank): Flashcard[] {
  return flashcards.flatMap(({ itemId, revisionId, areaCode, focusAreaId, content }) => {
    const quiz = questionsByKey.get(content.quizQuestionId);
    if (quiz?.pool !== 'card') return [];
    return {
      id: itemId,
      revisionId,
      areaCode,
      focusAreaId,
      concept: content.concept,
      explanation: content.explanation,
      quizQuestionId: quiz.id,
      quiz,
    };
  });
}

/** Lists the active cards of `areaCode`, or of all areas if it is omitted. */
export async function listFlashcards(
  { db, content }: ServerContext,
  areaCode?: AreaCode,
): Promise<FlashcardList> {
  const banks = areaCode ? [await content.getBank(db, areaCode)] : await content.getAllBanks(db);
  return {
    contentVersion: sumBy(banks, ({ area }) => area.contentVersion),
    flashcards: banks.flatMap(toFlashcards),
  };
}
