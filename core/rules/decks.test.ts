import { expect, test } from 'vitest';
import { countDeck, planSitting } from './decks.ts';

const NOW = new Date('2027-01-10T00:00:00Z');

const createCard = (id, dueDate, box = 1) => ({
  id,
  review: dueDate && { box, dueAt: `${dueDate}T00:00:00Z` },
});

const CARDS = [
  createCard('later', '2027-01-20', 5),
  createCard('first new'),
  createCard('due now', '2027-01-10', 2),
  createCard('sooner', '2027-01-11', 2),
  createCard('second new'),
  createCard('overdue', '2027-01-02'),
];

test('a deck counts its due cards, new cards and boxes', () => {
  expect(countDeck(CARDS, NOW)).toEqual({
    cardCount: 6,
    dueCount: 2,
    newCount: 2,
    boxCounts: [3, 2, 0, 0, 1],
  });
});

test('a sitting has each card once: due, then new, then the rest', () => {
  const rounds = planSitting(CARDS, NOW).map((round) => round.map(({ id }) => id));
  expect(rounds).toEqual([
    ['overdue', 'due now'],
    ['first new', 'second new', 'sooner', 'later'],
  ]);
});

test('a round has at most 10 cards', () => {
  const cards = Array.from({ length: 23 }, (_, index) => createCard(index));
  expect(planSitting(cards, NOW).map((round) => round.length)).toEqual([10, 10, 3]);
});
