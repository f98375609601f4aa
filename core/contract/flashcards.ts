import { z } from 'zod';
import { FIRST_BOX, LAST_BOX, MAX_REVIEWS_PER_REQUEST } from '../rules/flashcards.ts';
import {
  areaCodeSchema,
  countSchema,
  optionIndexSchema,
  timestampSchema,
  timeZoneSchema,
  uuidSchema,
} from './common.ts';
import { questionSchema } from './questions.ts';

const flashcardSchema = z.object({
  id: uuidSchema,
  revisionId: uuidSchema,
  areaCode: areaCodeSchema,
  focusAreaId: uuidSchema,
  concept: z.string(),
  explanation: z.string(),
  quizQuestionId: uuidSchema,
  quiz: questionSchema,
});

export const flashcardListQuerySchema = z.object({
  area: areaCodeSchema.optional().describe('Defaults to all areas.'),
});

export const flashcardListSchema = z.object({
  contentVersion: countSchema.describe('The sum of the content versions of the listed areas.'),
  flashcards: z.array(flashcardSchema),
});

const cardReviewSchema = z.object({
  flashcardId: uuidSchema,
  box: z.int().min(FIRST_BOX).max(LAST_BOX),
  dueAt: timestampSchema,
  lastResult: z.boolean(),
});

export const cardReviewListSchema = z.object({ reviews: z.array(cardReviewSchema) });

const reviewEventSchema = z.object({
  id: uuidSchema.describe('Unique per learner. An id that is already stored is ignored.'),
  flashcardId: uuidSchema,
  revisionId: uuidSchema.describe('The revision of the card that was shown.'),
  quizRevisionId: uuidSchema.describe('The revision of the quiz that was shown.'),
  chosenIndex: optionIndexSchema,
  reviewedAt: timestampSchema.describe("Clamped between the account's creation and now."),
  timeZone: timeZoneSchema,
});

export const recordReviewsRequestSchema = z.object({
  events: z.array(reviewEventSchema).min(1).max(MAX_REVIEWS_PER_REQUEST),
});

export type Flashcard = z.infer<typeof flashcardSchema>;
export type FlashcardList = z.infer<typeof flashcardListSchema>;
export type CardReview = z.infer<typeof cardReviewSchema>;
export type CardReviewList = z.infer<typeof cardReviewListSchema>;
export type ReviewEvent = z.infer<typeof reviewEventSchema>;
