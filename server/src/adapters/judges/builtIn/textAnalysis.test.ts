import { expect, test } from 'vitest';
import { measureEntailment } from './entailment.ts';
import { createLexicon } from './lexicon.ts';
import { parseSentence } from './parseSentence.ts';
import { measureCompleteness } from './scoreReason.ts';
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
  ['If pressure is normal, the pump is fine.', [1]],
  ['if pressure is low the pump is bad', [-1]],
  ['No leak rules out the hose.', [1]],
  ['A drip would not rule out the hose.', [-1]],
  ['sinks = bad master, holds = cross it off', [-1, 1]],
  ['See if the pump runs, then move on.', []],
])('"%s" has the conclusion signs %j', (text, expected) => {
  expect(parseText(text).inferences.map(({ conclusionSign }) => conclusionSign)).toEqual(expected);
});

test.each([
  ['the valve is shut', 0],
  ['the valve is open', 1],
  ['the valve is not closed', 1],
  ['the valve is not open', 0],
])('"%s" has a contradiction of %i against "the valve is closed"', (answer, expected) => {
  const entailment = measureEntailment(parseText(answer), parseText('the valve is closed'), []);
  expect(entailment.contradiction).toBe(expected);
});

test('an everyday synonym covers a trade term', () => {
  const entailment = measureEntailment(
    parseText('antifreeze drips'),
    parseText('coolant leaks'),
    [],
  );
  expect(entailment.recall).toBe(1);
});

test('a fragment of the fact that every reference states is incomplete', () => {
  const references = ['The exhaust valve leaks.', 'Air leaks past the exhaust valve.'].map(
    parseText,
  );
  expect(measureCompleteness({ answer: parseText('a valve'), references, question: [] })).toBe(0);
});

test('one of several unrelated references is a complete answer', () => {
  const references = ['The exhaust valve leaks.', 'The rings are worn.'].map(parseText);
  expect(measureCompleteness({ answer: parseText('worn rings'), references, question: [] })).toBe(
    1,
  );
});
