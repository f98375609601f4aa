import type { CardReviewList, FlashcardList } from '@droplight/core/contract/flashcards';
import type { AreaCode } from '@droplight/core/rules/areas';
import { mergeCardReviews } from '@droplight/core/rules/flashcards';
import type { AppThunk } from '../types';
import { baseApi } from './baseApi';

function mergeReviewLists(cached: CardReviewList, received: CardReviewList): void {
  cached.reviews = mergeCardReviews(cached.reviews, received.reviews);
}

export const flashcardsApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getDeck: build.query<FlashcardList, AreaCode>({
      query: (area) => ({ url: '/flashcards', params: { area } }),
      providesTags: (_result, _error, id) => [{ type: 'Content', id }],
    }),
    getCardReviews: build.query<CardReviewList, void>({
      query: () => ({ url: '/reviews' }),
      providesTags: ['CardReviews'],
      merge: mergeReviewLists,
    }),
  }),
});

/** Applies the schedules in the reply to a review batch, which saves downloading all of them. */
export function cacheCardReviews(received: CardReviewList): AppThunk<unknown> {
  return flashcardsApi.util.updateQueryData('getCardReviews', undefined, (cached) =>
    mergeReviewLists(cached, received),
  );
}
