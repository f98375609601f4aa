import { expect, test } from 'vitest';
import { selectFullTest, selectPracticeTest } from './questionSelection.ts';

const EMPTY_HISTORY = { lastSeenAtById: {}, missedIds: [], savedIds: [], unlockedQuestions: [] };

const createPool = (focusAreaId, length) =>
  Array.from({ length }, (_, index) => ({ id: `${focusAreaId}${index}`, focusAreaId }));
const listSortedIds = (questions) => questions.map(({ id }) => id).sort();

test('a warm-up takes unseen questions first, then the longest unseen', () => {
  const history = { ...EMPTY_HISTORY, lastSeenAtById: { a0: 300, a1: 100, a2: 200 } };
  const selected = selectPracticeTest(createPool('a', 7), history, null, Math.random);
  expect(listSortedIds(selected)).toEqual(['a1', 'a3', 'a4', 'a5', 'a6']);
});

test('a pool of four is too small for a warm-up', () => {
  expect(selectPracticeTest(createPool('a', 4), EMPTY_HISTORY, null, Math.random)).toBeNull();
});

test('a focus test has ten questions of that focus area', () => {
  const pool = [...createPool('a', 12), ...createPool('b', 12)];
  const selected = selectPracticeTest(
    pool,
    EMPTY_HISTORY,
    { type: 'focus_area', focusAreaId: 'b' },
    Math.random,
  );
  expect(selected.map(({ focusAreaId }) => focusAreaId)).toEqual(Array(10).fill('b'));
});

test('a missed test includes unlocked exam questions', () => {
  const history = {
    ...EMPTY_HISTORY,
    missedIds: ['a1', 'exam0'],
    unlockedQuestions: createPool('exam', 2),
  };
  expect(
    listSortedIds(selectPracticeTest(createPool('a', 5), history, { type: 'missed' }, Math.random)),
  ).toEqual(['a1', 'exam0']);
});

test('a full test is refused when one focus area is short', () => {
  const blueprint = [
    { id: 'a', questionCount: 2 },
    { id: 'b', questionCount: 2 },
  ];
  const pool = [...createPool('a', 9), ...createPool('b', 1)];
  expect(selectFullTest(pool, blueprint, EMPTY_HISTORY, Math.random)).toBeNull();
});
