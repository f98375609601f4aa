import { expect, test } from 'vitest';
import { formatCause, quoteReason, uncapitalizeText } from './feedbackPhrases.ts';

test.each([
  ['Cracked flexplate', 'a cracked flexplate'],
  ['Open sender wire', 'an open sender wire'],
  ['A/C clutch relay stuck closed', 'an A/C clutch relay stuck closed'],
  ['Universal joint binding under load', 'a universal joint binding under load'],
  ['Worn piston rings', 'worn piston rings'],
  ['Shorted CAN bus', 'a shorted CAN bus'],
  ['Low engine vacuum', 'low engine vacuum'],
  ['Air trapped in the ABS unit', 'air trapped in the ABS unit'],
  ['Belt slipping on scored pulleys', 'a belt slipping on scored pulleys'],
  ['Wrong transmission fluid', 'the wrong transmission fluid'],
  ['A weak battery', 'a weak battery'],
])('the cause "%s" is written as "%s"', (cause, expected) => {
  expect(formatCause(cause)).toBe(expected);
});

test.each(['I test first.', 'OL means open.', 'P0420 is a code.', 'R-134a is safe.'])(
  '"%s" keeps its capital inside a sentence',
  (text) => {
    expect(uncapitalizeText(text)).toBe(text);
  },
);

test('a long reason is truncated at a word boundary', () => {
  expect(quoteReason('voltage '.repeat(50))).toMatch(/^“(voltage ){14}voltage…”$/);
});

test('line breaks in a reason do not start a paragraph', () => {
  expect(quoteReason('first\n\nsecond.')).toBe('“first second.”');
});

test('a curly inch mark in a reason does not close the quotation', () => {
  expect(quoteReason('Over 0.002” is bad.')).toBe('“Over 0.002" is bad.”');
});
