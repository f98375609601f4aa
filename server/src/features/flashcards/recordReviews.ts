import type { CardReview, ReviewEvent } from '@droplight/core/contract/flashcards';
import { indexBy } from '@droplight/core/rules/collections';
import { foldAnswers } from '@droplight/core/rules/flashcards';
import { isCorrectChoice } from '@droplight/core/rules/marking';
import { clampTime } from '@droplight/core/rules/time';
import type { ServerContext } from '../../context.ts';
import { runInTransaction } from '../../database/client.ts';
import { ApiError } from '../../http/apiError.ts';
import type { ContentKind, Revision } from '../content/types.ts';
import { recordActivity } from '../progress/recordActivity.ts';
import {
  insertReviewEvents,
  lockProfileForReviews,
  selectCardAnswers,
  upsertCardReviews,
} from './queries.ts';

async function loadRevisionsById<Kind extends ContentKind>(
  { db, content }: ServerContext,
  kind: Kind,
  revisionIds: string[],
): Promise<Map<string, Revision<Kind>>> {
  const revisions = await content.getRevisions(db, kind, revisionIds);
  return indexBy(revisions, ({ revisionId }) => revisionId);
}

/** Marks each event against the revision that was shown, even if it was since edited or retired. */
async function markEvents(
  context: ServerContext,
  events: ReviewEvent[],
): Promise<(ReviewEvent & { correct: boolean })[]> {
  const cardRevisionIds = events.map((event) => event.revisionId);
  const quizRevisionIds = events.map((event) => event.quizRevisionId);
  const cards = await loadRevisionsById(context, 'flashcard', cardRevisionIds);
  const quizzes = await loadRevisionsById(context, 'question', quizRevisionIds);

  return events.map((event) => {
    const card = cards.get(event.revisionId);
    if (card?.itemId !== event.flashcardId) {
      throw new ApiError(404, 'unknown_flashcard', "We couldn't find that flashcard.");
    }
    const quiz = quizzes.get(event.quizRevisionId)?.content;
    if (quiz?.id !== card.content.quizQuestionId || quiz.pool !== 'card') {
      throw new ApiError(400, 'unknown_question', "That quiz doesn't belong to that flashcard.");
    }
    return { ...event, correct: isCorrectChoice(quiz, event.chosenIndex) };
  });
}

/**
 * Stores all of `events` or none, and returns the schedule of each card that they name. Safe to
 * repeat, and independent of the order in which events arrive.
 */
export async function recordReviews(
  context: ServerContext,
  profileId: string,
  events: ReviewEvent[],
): Promise<CardReview[]> {
  const markedEvents = await markEvents(context, events);

  return runInTransaction(context.pool, async (tx) => {
    const [profile] = await lockProfileForReviews(tx, { profileId });
    // The account was deleted after this request was authenticated.
    if (!profile) throw new ApiError(401, 'unauthorized', 'Sign in to continue.');

    const now = context.clock.now();
    const rows = markedEvents.map((event) => ({
      ...event,
      reviewedAt: clampTime(new Date(event.reviewedAt), profile.createdAt, now),
    }));
    const inserted = await insertReviewEvents(tx, { profileId, eventsJson: JSON.stringify(rows) });
    await recordActivity(tx, profileId, inserted);

    const flashcardIds = events.map(({ flashcardId }) => flashcardId);
    const reviews = foldAnswers(await selectCardAnswers(tx, { profileId, flashcardIds }));
    await upsertCardReviews(tx, { profileId, reviewsJson: JSON.stringify(reviews) });
    return reviews;
  });
}
