import type { CardReviewList, FlashcardList } from '@droplight/core/contract/flashcards';
import type { AreaCode } from '@droplight/core/rules/areas';
import { mergeCardReviews } from '@droplight/core/rules/flashcards';
import { baseApi } from './baseApi';

export const flashcardsApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getDeck: build.query<FlashcardList, AreaCode>({
      query: (area) => ({ url: '/flashcards', params: { area } }),
      providesTags: (_result, _error, id) => [{ type: 'Content', id }],
    }),
    getCardReviews: build.query<CardReviewList, void>({
      query: () => ({ url: '/reviews' }),
      providesTags: ['CardReviews'],
      merge(cached, received) {
        cached.reviews = mergeCardReviews(cached.reviews, received.reviews);
      },
    }),
  }),
});
