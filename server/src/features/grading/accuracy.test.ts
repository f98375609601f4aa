import { expect, test } from 'vitest';
import { measureAccuracy } from './accuracy.ts';

test('macro-F1 is the mean F1 of the good and bad classes', () => {
  const outcomes = [
    { kind: 'prose', isGood: true, isCredited: true },
    { kind: 'vague', isGood: false, isCredited: true },
    { kind: 'vague', isGood: false, isCredited: false },
    { kind: 'vague', isGood: false, isCredited: false },
  ];
  expect(measureAccuracy(outcomes)).toEqual({
    macroF1: 0.7333,
    goodCredited: 1,
    badCredited: 0.3333,
  });
});
