import { expect, test } from 'vitest';
import { calculateScore, markAnswers, mergeAnswers } from './marking.ts';

test.each([
  { correctCount: 32, totalCount: 46, scorePct: 69, isPassed: false, shortfallCount: 1 },
  { correctCount: 35, totalCount: 50, scorePct: 70, isPassed: true, shortfallCount: 0 },
  { correctCount: 29, totalCount: 50, scorePct: 58, isPassed: false, shortfallCount: 6 },
])('$correctCount of $totalCount scores $scorePct', (expected) => {
  expect(calculateScore(expected.correctCount, expected.totalCount)).toEqual(expected);
});

test('a question without an answer is marked wrong', () => {
  expect(markAnswers([{ id: 'q1', correctIndex: 0 }], [])).toMatchObject([
    { chosenIndex: null, correct: false },
  ]);
});

test('answers are matched to questions by id, not by order', () => {
  const questions = [
    { id: 'q2', correctIndex: 2 },
    { id: 'q1', correctIndex: 1 },
  ];
  const answers = [
    { questionId: 'q1', chosenIndex: 1 },
    { questionId: 'q2', chosenIndex: 3 },
  ];
  expect(markAnswers(questions, answers)).toMatchObject([
    { chosenIndex: 3, correct: false },
    { chosenIndex: 1, correct: true },
  ]);
});

test('the later change wins in either merge order', () => {
  const earlier = { questionId: 'q1', chosenIndex: 0, changedAt: '2027-01-01T10:00:00Z' };
  const later = { questionId: 'q1', chosenIndex: 1, changedAt: '2027-01-01T10:00:01Z' };
  expect(mergeAnswers([earlier], [later])).toEqual([later]);
  expect(mergeAnswers([later], [earlier])).toEqual([later]);
});
