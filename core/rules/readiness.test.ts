import { expect, test } from 'vitest';
import { calculateCardPoints, calculateReadiness } from './readiness.ts';

const getReadinessPct = (fullTestScores, masteredCardCount = 0, cardCount = 60) =>
  calculateReadiness({ fullTestScores, masteredCardCount, cardCount }).readinessPct;

test('readiness is null without a full test, even with every card mastered', () => {
  expect(getReadinessPct([], 60)).toBeNull();
});

test('85% on tests with no mastered cards rounds down to 59', () => {
  expect(getReadinessPct([85])).toBe(59);
});

test('tests weigh 70% and cards 30%', () => {
  expect(getReadinessPct([80], 30)).toBe(71);
});

test('only the last three full tests count', () => {
  expect(getReadinessPct([0, 60, 70, 80])).toBe(49);
});

test('a whole-number result is not lowered by floating-point error', () => {
  expect(getReadinessPct([90])).toBe(63);
});

test('half of the cards give 15 points', () => {
  expect(calculateCardPoints(30, 60)).toBe(15);
});

test('an area without cards has a card share of 0', () => {
  expect(getReadinessPct([100], 0, 0)).toBe(70);
});
