import type { CardReview, Flashcard, FlashcardList } from '@droplight/core/contract/flashcards';
import { AREA_CODES, sortTargetAreasFirst, type AreaCode } from '@droplight/core/rules/areas';
import { applyPendingAnswers } from '@droplight/core/rules/flashcards';
import { MINUTE_MS } from '@droplight/core/rules/time';
import { createSelector } from '@reduxjs/toolkit';
import { accountApi } from '../api/accountApi';
import { flashcardsApi } from '../api/flashcardsApi';
import { getServerNow } from '../deviceSlice';
import { selectPendingItems } from '../queue/queueSlice';
import type { RootState } from '../types';

export interface StudyCard extends Flashcard {
  review: CardReview | undefined;
}

const { getCardReviews, getDeck } = flashcardsApi.endpoints;
const selectProfileResult = accountApi.endpoints.getProfile.select();
const selectReviewsResult = getCardReviews.select();

const selectFlashcards = createSelector(
  AREA_CODES.map((areaCode) => {
    const selectDeckResult = getDeck.select(areaCode);
    return (state: RootState) => selectDeckResult(state).data;
  }),
  (...decks: (FlashcardList | undefined)[]) => decks.flatMap((deck) => deck?.flashcards ?? []),
);

/** The server's schedules, with the reviews that wait in the queue applied. */
export const selectReviewsByCardId = createSelector(
  [(state: RootState) => selectReviewsResult(state).data, selectPendingItems],
  (data, items) => {
    const pendingAnswers = items.flatMap(({ write }) => {
      if (write.kind !== 'reviewCard') return [];
      const { flashcardId, reviewedAt } = write.event;
      return { flashcardId, correct: write.correct, reviewedAt: new Date(reviewedAt) };
    });
    return applyPendingAnswers(data?.reviews ?? [], pendingAnswers);
  },
);

/** Every downloaded card with its schedule, target areas first. */
export const selectStudyCards = createSelector(
  [
    selectFlashcards,
    selectReviewsByCardId,
    (state: RootState) => selectProfileResult(state).data?.targetAreas,
  ],
  (flashcards, reviewsByCardId, targetAreas): StudyCard[] =>
    sortTargetAreasFirst(targetAreas ?? [])
      .flatMap((code) => flashcards.filter(({ areaCode }) => areaCode === code))
      .map((card) => ({ ...card, review: reviewsByCardId.get(card.id) })),
);

/** Returns the current time rounded up to a minute, so that due counts can be memoized. */
export function selectDueCutoffMs(state: RootState): number {
  return Math.ceil(getServerNow(state).getTime() / MINUTE_MS) * MINUTE_MS;
}

export type DeckStatus = 'ready' | 'loading' | 'failed';

/** Without an `areaCode`, the deck is ready as soon as one area is downloaded. */
export function selectDeckStatus(state: RootState, areaCode: AreaCode | undefined): DeckStatus {
  const reviews = selectReviewsResult(state);
  const decks = (areaCode ? [areaCode] : AREA_CODES).map((code) => getDeck.select(code)(state));
  if (reviews.data && decks.some(({ data }) => data)) return 'ready';
  const isLoading = [reviews, ...decks].some(({ data, isError }) => !data && !isError);
  return isLoading ? 'loading' : 'failed';
}
