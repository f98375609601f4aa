import { expect, test } from 'vitest';
import { getInferenceFeatures } from './inferenceFeatures.ts';
import { createLexicon } from './lexicon.ts';
import { parseSentence } from './parseSentence.ts';
import { buildSpellingIndex, repairSpelling } from './spelling.ts';
import { splitWords } from './splitWords.ts';

const EMPTY_LEXICON = createLexicon({ words: [], stems: [], weights: [], vectors: '' });

function parseText(text: string) {
  return parseSentence(splitWords(text), EMPTY_LEXICON);
}

test.each([
  ['r/o batt 1st', 'rule out battery first'],
  ['ovr .2v = bad gnd', 'over .2 voltage means bad ground'],
  ['The t-stat won’t open!', 'the thermostat will not open'],
])('"%s" is read as "%s"', (text, expected) => {
  expect(splitWords(text).join(' ')).toBe(expected);
});

test.each([
  ['resistence', 'resistance'],
  ['vlave', 'valve'],
  ['value', 'value'],
  ['vanilla', 'vanilla'],
])('spelling repair turns "%s" into "%s"', (word, expected) => {
  const index = buildSpellingIndex(['valve', 'value', 'resistance']);
  expect(repairSpelling([word], [index])).toEqual([expected]);
});

test('a negation ends with its clause', () => {
  const negatedTerms = parseText('no spark, so check the coil').terms.filter(
    ({ isNegated }) => isNegated,
  );
  expect(negatedTerms.map(({ word }) => word)).toEqual(['spark']);
});

test.each([
  ['If pressure is normal, the pump is fine.', 1],
  ['No leak rules out the hose.', 1],
  ['If pressure is normal, the pump is bad.', -1],
  ['Check the pump.', 0],
])('"%s" has a consistency of %i', (text, expected) => {
  expect(getInferenceFeatures(parseText(text), [], []).consistency).toBe(expected);
});
