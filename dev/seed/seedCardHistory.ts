import type { AreaCode } from '@droplight/core/rules/areas';
import { DAY_MS } from '@droplight/core/rules/time';
import type { ServerContext } from '@droplight/server/context';
import { listFlashcards } from '@droplight/server/features/flashcards/listFlashcards';
import { recordReviews } from '@droplight/server/features/flashcards/recordReviews';
import { createReviewEvent } from './createReviewEvent.ts';
import type { SeedLearners } from './seedLogins.ts';

interface CardHistory {
  /** Days ago of each review. */
  reviewDays: number[];
  /** The entry of `reviewDays` on which the answer was wrong. */
  wrongDay?: number;
}

/** Assigned to cards in rotation. Together they fill all five boxes, and the last two are due. */
const CARD_HISTORIES: CardHistory[] = [
  { reviewDays: [24, 22, 18, 5] },
  { reviewDays: [12, 5, 1] },
  { reviewDays: [4, 2] },
  { reviewDays: [18, 17, 11, 3], wrongDay: 18 },
  { reviewDays: [1] },
  { reviewDays: [17, 11, 4] },
  { reviewDays: [11, 5] },
  { reviewDays: [4, 2], wrongDay: 2 },
];

const STUDIED_DECKS: [learner: keyof SeedLearners, areaCode: AreaCode, cardCount: number][] = [
  ['regular', 'A5', 32],
  ['regular', 'A6', 14],
  ['pro', 'A8', 38],
  ['pro', 'A1', 22],
];

export async function seedCardHistory(
  context: ServerContext,
  learners: SeedLearners,
  timeZone: string,
): Promise<void> {
  const nowMs = context.clock.now().getTime();
  for (const [learner, areaCode, cardCount] of STUDIED_DECKS) {
    const cards = (await listFlashcards(context, areaCode)).flashcards.slice(0, cardCount);
    const events = CARD_HISTORIES.flatMap(({ reviewDays, wrongDay }, historyIndex) =>
      cards
        .filter((_card, cardIndex) => cardIndex % CARD_HISTORIES.length === historyIndex)
        .flatMap((card) =>
          reviewDays.map((daysAgo) =>
            createReviewEvent(card, {
              isCorrect: daysAgo !== wrongDay,
              reviewedAt: new Date(nowMs - daysAgo * DAY_MS),
              timeZone,
            }),
          ),
        ),
    );
    await recordReviews(context, learners[learner], events);
  }
}
