import {
  cardReviewListSchema,
  flashcardListQuerySchema,
  flashcardListSchema,
  recordReviewsRequestSchema,
} from '@droplight/core/contract/flashcards';
import type { Feature } from '../../http/feature.ts';
import { listFlashcards } from './listFlashcards.ts';
import { listCardReviews } from './queries.ts';
import { recordReviews } from './recordReviews.ts';

export const flashcardsFeature: Feature = {
  registerLearnerRoutes(app, context) {
    const response = { 200: cardReviewListSchema };

    app.get(
      '/flashcards',
      { schema: { querystring: flashcardListQuerySchema, response: { 200: flashcardListSchema } } },
      ({ query }) => listFlashcards(context, query.area),
    );

    app.get('/reviews', { schema: { response } }, async ({ session }) => ({
      reviews: await listCardReviews(context.db, session.profileId),
    }));

    app.post(
      '/reviews',
      { schema: { body: recordReviewsRequestSchema, response } },
      async ({ session, body }) => ({
        reviews: await recordReviews(context, session.profileId, body.events),
      }),
    );
  },
};
