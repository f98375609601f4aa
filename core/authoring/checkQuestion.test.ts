import { expect, test } from 'vitest';
import { checkQuestion } from './checkQuestion.ts';
import { findNearDuplicateStems, findReusedExplanations } from './findRepeats.ts';

const VALID_QUESTION = {
  id: 'q1',
  format: 'direct',
  stem: 'A brake pedal sinks slowly at a stop and no fluid is lost. What is the cause?',
  options: ['A master cylinder', 'A wheel cylinder', 'A booster', 'A hose'],
  correctIndex: 0,
  explanation: 'Fluid is passing the cups.',
  optionNotes: [null, 'It would leak.', 'The pedal would be hard.', 'It would leak too.'],
  takeaway: 'Sinking without loss is internal.',
};

test('a valid question has no problems', () => {
  expect(checkQuestion(VALID_QUESTION)).toEqual([]);
});

test.each([
  ['repeated options', { options: ['A hose', 'a hose', 'A pad', 'A drum'] }, 'options', 'error'],
  [
    'a catch-all option',
    { options: ['A hose', 'A pad', 'A drum', 'None of the above'] },
    'options',
    'error',
  ],
  ['unordered numbers', { options: ['2 V', '12 V', '6 V', '14 V'] }, 'options', 'warning'],
  ['EXCEPT without its keyword', { format: 'except' }, 'stem', 'error'],
  [
    'a technicians stem without claims',
    { format: 'technicians', options: ['A only', 'B only', 'Both A and B', 'Neither A nor B'] },
    'stem',
    'error',
  ],
  ['a missing note', { optionNotes: [null, 'x', null, 'y'] }, 'optionNotes.2', 'warning'],
  ['a missing takeaway', { takeaway: undefined }, 'takeaway', 'warning'],
])('reports %s', (_name, change, field, severity) => {
  expect(checkQuestion({ ...VALID_QUESTION, ...change })).toMatchObject([{ field, severity }]);
});

test('finds stems that differ by one word', () => {
  const reworded = {
    ...VALID_QUESTION,
    id: 'q2',
    stem: VALID_QUESTION.stem.replace('cause', 'fault'),
  };
  expect(findNearDuplicateStems([VALID_QUESTION, reworded])).toEqual([['q1', 'q2']]);
});

test('finds an explanation that two questions share', () => {
  const other = { ...VALID_QUESTION, id: 'q2', optionNotes: [] };
  expect(findReusedExplanations([VALID_QUESTION, other])).toEqual([['q1', 'q2']]);
});
