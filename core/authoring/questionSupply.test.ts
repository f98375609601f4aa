import { expect, test } from 'vitest';
import { QuestionSupply } from './questionSupply.ts';

const EXAM = { focusArea: 'A1.A', pool: 'exam' };
const PRACTICE = { focusArea: 'A1.A', pool: 'practice' };

/** Has exactly enough exam questions in A1.A, and one practice question to spare. */
function createSupply() {
  const focusAreas = [
    { code: 'A1.A', questionCount: 2, counts: { exam: 2, practice: 3 } },
    { code: 'A1.B', questionCount: 0, counts: { exam: 0, practice: 3 } },
  ];
  return new QuestionSupply([{ focusAreas }]);
}

test('an added question frees another to leave', () => {
  const supply = createSupply();
  supply.addQuestion(EXAM);
  expect(supply.moveQuestion(EXAM, null)).toBeNull();
});

test('the last five practice questions of an area stay', () => {
  const supply = createSupply();
  expect(supply.moveQuestion(PRACTICE, null)).toBeNull();
  expect(supply.moveQuestion(PRACTICE, null)).toContain(
    'A warm-up needs 5 practice questions in A1',
  );
});

test('a needed practice question may move within its area', () => {
  const supply = createSupply();
  supply.moveQuestion(PRACTICE, null);
  expect(supply.moveQuestion(PRACTICE, { ...PRACTICE, focusArea: 'A1.B' })).toBeNull();
});

test('a refused move adds nothing to its target', () => {
  const supply = createSupply();
  supply.moveQuestion(EXAM, PRACTICE);
  supply.moveQuestion(PRACTICE, null);
  expect(supply.moveQuestion(PRACTICE, null)).not.toBeNull();
});
