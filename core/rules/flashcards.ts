import type { CardReview } from '../contract/flashcards.ts';
import { indexBy } from './collections.ts';
import { DAY_MS } from './time.ts';

export const BOXES = [1, 2, 3, 4, 5] as const;
export const FIRST_BOX = 1;
export const LAST_BOX = 5;
export const MAX_REVIEWS_PER_REQUEST = 200;

export interface CardAnswer {
  flashcardId: string;
  correct: boolean;
  reviewedAt: Date;
}

/** Returns 1, 2, 4, 8 or 16. */
export function getIntervalDays(box: number): number {
  return 2 ** (box - FIRST_BOX);
}

export function getLastReviewTimeMs({ box, dueAt }: CardReview): number {
  return Date.parse(dueAt) - getIntervalDays(box) * DAY_MS;
}

/** Returns a card's schedule after `answer`. A card without a `previous` review is in box 1. */
export function scheduleCard(
  previous: CardReview | undefined,
  { flashcardId, correct, reviewedAt }: CardAnswer,
): CardReview {
  const box = correct ? Math.min((previous?.box ?? FIRST_BOX) + 1, LAST_BOX) : FIRST_BOX;
  const dueAt = new Date(reviewedAt.getTime() + getIntervalDays(box) * DAY_MS).toISOString();
  return { flashcardId, box, dueAt, lastResult: correct };
}

/** Derives schedules from complete histories. The order of `answers` does not affect the result. */
export function foldAnswers(answers: readonly (CardAnswer & { id: string })[]): CardReview[] {
  const sorted = [...answers].sort(
    (left, right) =>
      left.reviewedAt.getTime() - right.reviewedAt.getTime() || (left.id < right.id ? -1 : 1),
  );
  const reviewsByCardId = new Map<string, CardReview>();
  for (const answer of sorted) {
    const previous = reviewsByCardId.get(answer.flashcardId);
    reviewsByCardId.set(answer.flashcardId, scheduleCard(previous, answer));
  }
  return [...reviewsByCardId.values()];
}

/**
 * Predicts the schedules once the server has `pendingAnswers`. An answer that is not newer than its
 * card's last review is skipped: the server may have applied it and lost the acknowledgement.
 */
export function applyPendingAnswers(
  reviews: readonly CardReview[],
  pendingAnswers: readonly CardAnswer[],
): Map<string, CardReview> {
  const reviewsByCardId = indexBy(reviews, ({ flashcardId }) => flashcardId);
  for (const answer of pendingAnswers) {
    const previous = reviewsByCardId.get(answer.flashcardId);
    if (previous && answer.reviewedAt.getTime() <= getLastReviewTimeMs(previous)) continue;
    reviewsByCardId.set(answer.flashcardId, scheduleCard(previous, answer));
  }
  return reviewsByCardId;
}

/** Keeps each card's most recent schedule, so that a delayed reply cannot undo a later review. */
export function mergeCardReviews(
  cached: readonly CardReview[],
  received: readonly CardReview[],
): CardReview[] {
  const reviewsByCardId = indexBy(cached, ({ flashcardId }) => flashcardId);
  for (const review of received) {
    const previous = reviewsByCardId.get(review.flashcardId);
    if (previous && getLastReviewTimeMs(review) < getLastReviewTimeMs(previous)) continue;
    reviewsByCardId.set(review.flashcardId, review);
  }
  return [...reviewsByCardId.values()];
}
