import type { CardReview } from '@droplight/core/contract/flashcards';
import type { CardAnswer } from '@droplight/core/rules/flashcards';
import { eq } from 'drizzle-orm';
import type { Database } from '../../database/client.ts';
import { defineStatement } from '../../database/statement.ts';
import { cardReviews } from './tables.ts';

/** Serializes a learner's review batches, so that each fold reads the events of the one before. */
export const lockProfileForReviews = defineStatement<{ profileId: string }, { createdAt: Date }>(
  'lock_profile_for_reviews',
  'select created_at as "createdAt" from profiles where id = $profileId for no key update',
);

/** Returns only the events that were not already stored. */
export const insertReviewEvents = defineStatement<
  { profileId: string; eventsJson: string },
  { occurredAt: Date; timeZone: string }
>(
  'insert_review_events',
  `insert into review_events (profile_id, id, flashcard_id, revision_id, quiz_revision_id,
     chosen_index, correct, reviewed_at, time_zone)
   select $profileId, event.* from json_to_recordset($eventsJson) as event(
     id uuid, "flashcardId" uuid, "revisionId" uuid, "quizRevisionId" uuid,
     "chosenIndex" smallint, correct boolean, "reviewedAt" timestamptz, "timeZone" text)
   on conflict do nothing
   returning reviewed_at as "occurredAt", time_zone as "timeZone"`,
);

export const selectCardAnswers = defineStatement<
  { profileId: string; flashcardIds: string[] },
  CardAnswer & { id: string }
>(
  'select_card_answers',
  `select id, flashcard_id as "flashcardId", correct, reviewed_at as "reviewedAt"
   from review_events where profile_id = $profileId and flashcard_id = any($flashcardIds)`,
);

export const upsertCardReviews = defineStatement<{ profileId: string; reviewsJson: string }>(
  'upsert_card_reviews',
  `insert into card_reviews (profile_id, flashcard_id, box, due_at, last_result)
   select $profileId, review.* from json_to_recordset($reviewsJson) as review(
     "flashcardId" uuid, box smallint, "dueAt" timestamptz, "lastResult" boolean)
   on conflict (profile_id, flashcard_id) do update
   set box = excluded.box, due_at = excluded.due_at, last_result = excluded.last_result`,
);

export async function listCardReviews(db: Database, profileId: string): Promise<CardReview[]> {
  const rows = await db
    .select()
    .from(cardReviews)
    .where(eq(cardReviews.profileId, profileId))
    .orderBy(cardReviews.flashcardId);
  return rows.map(({ flashcardId, box, dueAt, lastResult }) => ({
    flashcardId,
    box,
    dueAt: dueAt.toISOString(),
    lastResult,
  }));
}
