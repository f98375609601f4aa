import { SHORTHAND_EXPANSIONS } from './shorthand.ts';

const WORD_PATTERN = /\b[a-z]\/[a-z]\b|\bw\/|\d*\.\d+|\d+(?:st|nd|rd|th|wd)?|[a-z][a-z\d]*|[,.]/g;

const REPLACEMENTS: readonly (readonly [RegExp, string])[] = [
  [/[’‘]/g, "'"],
  [/\bit's\b/g, 'it is'],
  [/'ll\b/g, ' will'],
  [/'d\b/g, ' would'],
  [/'re\b/g, ' are'],
  [/'/g, ''],
  [/\b([tu])[- ](?=stat|case|joint)/g, '$1'],
  [/(?<=\d),(?=\d{3})/g, ''],
  [/=>|->|[=→]/g, ' means '],
  [/&| \+ /g, ' and '],
  [/[;:!?\n]/g, '. '],
];

/** Splits `text` into lowercase words, commas and periods, with shorthand expanded. */
export function splitWords(text: string): string[] {
  const normalized = REPLACEMENTS.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    text.normalize('NFKC').toLowerCase(),
  );
  const words = (normalized.match(WORD_PATTERN) ?? []).flatMap(
    (word) => SHORTHAND_EXPANSIONS.get(word) ?? word,
  );
  return words.slice(0, words.findLastIndex((word) => word !== '.') + 1);
}
