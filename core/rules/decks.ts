import type { CardReview } from '../contract/flashcards.ts';
import { countWhere } from './collections.ts';
import { BOXES, FIRST_BOX } from './flashcards.ts';

/** A sitting pauses for a summary after at most this many cards. */
export const MAX_ROUND_LENGTH = 10;

type CardStatus = 'due' | 'new' | 'scheduled';

interface ScheduledCard {
  /** Undefined until the learner has answered the card. */
  review: CardReview | undefined;
}

export interface DeckCounts {
  cardCount: number;
  dueCount: number;
  newCount: number;
  /** The number of cards in each of `BOXES`. New cards are in the first. */
  boxCounts: number[];
}

function getCardStatus({ review }: ScheduledCard, now: Date): CardStatus {
  if (!review) return 'new';
  return Date.parse(review.dueAt) <= now.getTime() ? 'due' : 'scheduled';
}

export function countDeck(cards: readonly ScheduledCard[], now: Date): DeckCounts {
  return {
    cardCount: cards.length,
    dueCount: countWhere(cards, (card) => getCardStatus(card, now) === 'due'),
    newCount: countWhere(cards, (card) => getCardStatus(card, now) === 'new'),
    boxCounts: BOXES.map((box) =>
      countWhere(cards, ({ review }) => (review?.box ?? FIRST_BOX) === box),
    ),
  };
}

function getDueTimeMs({ review }: ScheduledCard): number {
  return review ? Date.parse(review.dueAt) : 0;
}

function splitIntoRounds<Card>(cards: Card[]): Card[][] {
  return Array.from({ length: Math.ceil(cards.length / MAX_ROUND_LENGTH) }, (_, index) =>
    cards.slice(index * MAX_ROUND_LENGTH, (index + 1) * MAX_ROUND_LENGTH),
  );
}

/**
 * Returns the rounds of one sitting, with each card once: due cards, then new ones in deck order,
 * then the rest. Due cards get rounds of their own, so that the learner can stop when they are done.
 */
export function planSitting<Card extends ScheduledCard>(
  cards: readonly Card[],
  now: Date,
): Card[][] {
  const listByStatus = (status: CardStatus): Card[] =>
    cards
      .filter((card) => getCardStatus(card, now) === status)
      .sort((left, right) => getDueTimeMs(left) - getDueTimeMs(right));
  return [
    ...splitIntoRounds(listByStatus('due')),
    ...splitIntoRounds([...listByStatus('new'), ...listByStatus('scheduled')]),
  ];
}
