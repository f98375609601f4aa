import { expect, test } from 'vitest';
import { calculateExamPaceSec, calculateLearnerPaceSec } from './testTiming.ts';

function createAttempt(answerTimes) {
  const answers = answerTimes.map((time) => ({ chosenIndex: 0, changedAt: `2027-01-01T${time}Z` }));
  return { startedAt: '2027-01-01T10:00:00Z', answers: [...answers, { chosenIndex: null }] };
}

test('the exam pace allows for ten unscored questions', () => {
  expect(calculateExamPaceSec({ fullTestLength: 50, timeLimitMin: 90 })).toBe(90);
});

test("the learner's pace is the mean over answered questions", () => {
  expect(calculateLearnerPaceSec(createAttempt(['10:02:00', '10:00:30']))).toBe(60);
});

test('a long break counts as five minutes', () => {
  expect(calculateLearnerPaceSec(createAttempt(['10:01:00', '18:00:00']))).toBe(180);
});

test('there is no pace without an answer', () => {
  expect(calculateLearnerPaceSec(createAttempt([]))).toBeNull();
});
