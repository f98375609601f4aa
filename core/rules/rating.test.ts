import { expect, test } from 'vitest';
import { calculateEloDeltas, getTier } from './rating.ts';

test.each([
  [-5, 'bronze'],
  [1099, 'bronze'],
  [1100, 'silver'],
  [1299, 'silver'],
  [1300, 'gold'],
  [1499, 'gold'],
  [1500, 'platinum'],
  [1699, 'platinum'],
  [1700, 'master_tech'],
])('a rating of %i is %s', (elo, expected) => {
  expect(getTier(elo)).toBe(expected);
});

test.each([
  ['a win between equals', 1000, 1000, 1, [16, -16]],
  ['a draw between equals', 1000, 1000, 0.5, [0, 0]],
  ["a favorite's win", 1095, 1000, 1, [12, -12]],
  ["a favorite's draw", 1300, 1000, 0.5, [-11, 11]],
  ["a favorite's loss", 1300, 1000, 0, [-27, 27]],
])('%s at %i against %i has the expected deltas', (_name, elo, opponentElo, result, expected) => {
  expect(calculateEloDeltas(elo, opponentElo, result)).toEqual(expected);
});
