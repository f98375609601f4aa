import { expect, test } from 'vitest';
import { assessPace } from './pace.ts';

const CORRECT = { chosenIndex: 0, correct: true };
const INCORRECT = { chosenIndex: 1, correct: false };
const BLANK = { chosenIndex: null, correct: false };
const DEADLINE_AT = '2027-05-10T12:00:00.000Z';

function assessAttempt({ answers, learnerPaceSec = 60, submittedAt = '2027-05-10T11:30:00.000Z' }) {
  const attempt = { answers, submittedAt, deadlineAt: DEADLINE_AT };
  return assessPace(attempt, { learnerPaceSec, examPaceSec: 90 });
}

test('a test that expired with blanks timed out, whatever its pace', () => {
  expect(assessAttempt({ answers: [CORRECT, BLANK], submittedAt: DEADLINE_AT })).toBe('timed_out');
});

test('a test that expired fully answered is on pace', () => {
  expect(assessAttempt({ answers: [CORRECT], submittedAt: DEADLINE_AT })).toBe('on_pace');
});

test('exactly the exam pace is on pace', () => {
  expect(assessAttempt({ answers: [INCORRECT], learnerPaceSec: 90 })).toBe('on_pace');
});

test('more time per question than the exam allows is slow', () => {
  expect(assessAttempt({ answers: [CORRECT], learnerPaceSec: 91 })).toBe('slow');
});

test('a very fast fail is rushed', () => {
  expect(assessAttempt({ answers: [INCORRECT], learnerPaceSec: 10 })).toBe('rushed');
});

test('a very fast pass is on pace', () => {
  expect(assessAttempt({ answers: [CORRECT], learnerPaceSec: 10 })).toBe('on_pace');
});
