import { expect, test } from 'vitest';
import { pairSearches, selectMatchQuestions } from './matchmaking.ts';

const NOW = new Date('2027-01-08T12:00:00Z');
const createSearch = (elo, ageSeconds = 0) => ({
  elo,
  createdAt: new Date(NOW - ageSeconds * 1000),
});

function createQuestions(areaCode, count, overrides) {
  return Array.from({ length: count }, (_, index) => ({
    id: `${areaCode}-${index}`,
    areaCode,
    stem: 'Which part?',
    options: ['a', 'b', 'c', 'd'],
    ...overrides,
  }));
}

const selectFromA1 = (pool, excludedIds = []) =>
  selectMatchQuestions(pool, { areaCodes: ['A1'], excludedIds }, Math.random);

test.each([
  [100, 0, 0, 1],
  [101, 19, 19, 0],
  [101, 20, 19, 0],
  [300, 20, 20, 1],
  [301, 59, 59, 0],
])('a gap of %i after %i s and %i s makes %i pairs', (gap, firstAge, secondAge, expected) => {
  const searches = [createSearch(1000, firstAge), createSearch(1000 + gap, secondAge)];

  expect(pairSearches(searches, NOW)).toHaveLength(expected);
});

test('the oldest search gets the closest rating', () => {
  const [far, oldest, near] = [createSearch(1090, 5), createSearch(1000, 9), createSearch(1050)];

  expect(pairSearches([far, oldest, near], NOW)).toEqual([[oldest, near]]);
});

test('other areas fill in only for the questions that the chosen area lacks', () => {
  const selected = selectFromA1([...createQuestions('A1', 8), ...createQuestions('A2', 50)]);

  expect(selected.filter(({ areaCode }) => areaCode === 'A2')).toHaveLength(2);
});

test.each([
  ['long', { stem: 'word '.repeat(50) }],
  ['illustrated', { figure: {} }],
])('%s questions are not selected', (_name, overrides) => {
  expect(selectFromA1(createQuestions('A1', 10, overrides))).toBeNull();
});

test('excluded questions are not selected', () => {
  const selected = selectFromA1(createQuestions('A1', 11), ['A1-0']);

  expect(selected.map(({ id }) => id)).not.toContain('A1-0');
});
