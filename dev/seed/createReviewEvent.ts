import { randomUUID } from 'node:crypto';
import type { Flashcard, ReviewEvent } from '@droplight/core/contract/flashcards';

interface ReviewOptions {
  isCorrect: boolean;
  reviewedAt: Date;
  timeZone?: string;
}

/** Creates the event that a phone sends for a right or wrong answer to `card`. */
export function createReviewEvent(
  card: Flashcard,
  { isCorrect, reviewedAt, timeZone = 'UTC' }: ReviewOptions,
): ReviewEvent {
  const { correctIndex, options, revisionId } = card.quiz;
  return {
    id: randomUUID(),
    flashcardId: card.id,
    revisionId: card.revisionId,
    quizRevisionId: revisionId,
    chosenIndex: isCorrect ? correctIndex : (correctIndex + 1) % options.length,
    reviewedAt: reviewedAt.toISOString(),
    timeZone,
  };
}
