import { expect, test } from 'vitest';
import { isWeak, selectRecommendations } from './focusAccuracy.ts';

const createStats = (name, correctCount, attemptCount, hasCardsToStudy = false) => ({
  focusAreaId: name,
  name,
  correctCount,
  attemptCount,
  hasCardsToStudy,
});
const listRecommendedIds = (stats) =>
  selectRecommendations(stats).map(({ focusAreaId }) => focusAreaId);

test.each([
  { correctCount: 3, attemptCount: 5, expected: true },
  { correctCount: 0, attemptCount: 4, expected: false },
  { correctCount: 7, attemptCount: 10, expected: false },
])('$correctCount of $attemptCount is weak: $expected', ({ expected, ...counts }) => {
  expect(isWeak(counts)).toBe(expected);
});

test('weak focus areas come before lower scores with too few attempts', () => {
  const stats = [
    createStats('few', 0, 2),
    createStats('weak', 6, 10),
    createStats('weakest', 2, 10),
    createStats('fair', 8, 10),
  ];
  expect(listRecommendedIds(stats)).toEqual(['weakest', 'weak', 'few']);
});

test('ties go to more attempts, then to the name', () => {
  expect(
    listRecommendedIds([createStats('b', 3, 6), createStats('a', 3, 6), createStats('c', 5, 10)]),
  ).toEqual(['c', 'a', 'b']);
});

test('perfect and unattempted focus areas are not recommended', () => {
  expect(
    listRecommendedIds([createStats('perfect', 5, 5), createStats('unattempted', 0, 0)]),
  ).toEqual([]);
});

test('the action is the deck only while cards are due or unseen', () => {
  const recommendations = selectRecommendations([
    createStats('a', 1, 5, true),
    createStats('b', 2, 5, false),
  ]);
  expect(recommendations.map(({ action }) => action)).toEqual(['deck', 'test']);
});
