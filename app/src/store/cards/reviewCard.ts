import type { CardReview, Flashcard } from '@droplight/core/contract/flashcards';
import { FIRST_BOX, getLastReviewTimeMs, scheduleCard } from '@droplight/core/rules/flashcards';
import { isCorrectChoice } from '@droplight/core/rules/marking';
import { getDeviceTimeZone } from '../../services/timeZone';
import { generateId, getServerNow } from '../deviceSlice';
import { enqueueWrite } from '../queue/enqueueWrite';
import type { AppThunk } from '../types';
import { selectReviewsByCardId } from './selectStudyCards';

export interface CardResult {
  card: Flashcard;
  chosenIndex: number;
  previousBox: number;
  review: CardReview;
}

/** Answers a card's quiz. Resolves once the answer is stored on the phone. */
export function reviewCard(card: Flashcard, chosenIndex: number): AppThunk<Promise<CardResult>> {
  return async (dispatch, getState) => {
    const previous = selectReviewsByCardId(getState()).get(card.id);
    // The server applies reviews in time order, which must hold if the phone's clock went back.
    const earliestMs = previous ? getLastReviewTimeMs(previous) + 1 : 0;
    const reviewedAt = new Date(Math.max(getServerNow(getState()).getTime(), earliestMs));
    const correct = isCorrectChoice(card.quiz, chosenIndex);

    const event = {
      id: dispatch(generateId()),
      flashcardId: card.id,
      revisionId: card.revisionId,
      quizRevisionId: card.quiz.revisionId,
      chosenIndex,
      reviewedAt: reviewedAt.toISOString(),
      timeZone: getDeviceTimeZone(),
    };
    await dispatch(enqueueWrite({ kind: 'reviewCard', id: event.id, event, correct }));

    const review = scheduleCard(previous, { flashcardId: card.id, correct, reviewedAt });
    return { card, chosenIndex, previousBox: previous?.box ?? FIRST_BOX, review };
  };
}
