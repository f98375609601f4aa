import { expect, test } from 'vitest';
import { generateMatchCode, getMatchCodeError } from './matchCodes.ts';

test('generated codes never contain 0, O, 1 or I', () => {
  let counter = 0;
  const codes = Array.from({ length: 10 }, () => generateMatchCode((length) => counter++ % length));

  expect(codes.join('')).toMatch(/^[2-9A-HJ-NP-Z]{60}$/);
});

test('a code is valid in any case and with spaces', () => {
  expect(getMatchCodeError(' abc 234 ')).toBeNull();
});

test('a confusable character is explained', () => {
  expect(getMatchCodeError('ABC2O4')).toContain('never 0, O, 1 or I');
});
