import { groupBy } from '@droplight/core/rules/collections';
import { distance } from 'fastest-levenshtein';

const MIN_REPAIR_LENGTH = 4;
const MIN_LENGTH_FOR_TWO_EDITS = 7;
/** Bounds the time spent on gibberish. */
const MAX_REPAIR_COUNT = 12;

/** Words grouped by first letter and length, so that a repair compares few candidates. */
export type SpellingIndex = ReadonlyMap<string, readonly string[]>;

function getGroupKey(word: string, length = word.length): string {
  return `${word.charAt(0)}${length}`;
}

export function buildSpellingIndex(words: readonly string[]): SpellingIndex {
  return groupBy(words, (word) => getGroupKey(word));
}

function sortLetters(word: string): string {
  return [...word].sort().join('');
}

/** Counts a transposition as one edit. */
function countEdits(word: string, candidate: string): number {
  const editCount = distance(word, candidate);
  return editCount === 2 && sortLetters(word) === sortLetters(candidate) ? 1 : editCount;
}

function isRepairable(word: string, indexes: readonly SpellingIndex[]): boolean {
  const isKnown = indexes.some((index) => index.get(getGroupKey(word))?.includes(word));
  return !isKnown && word.length >= MIN_REPAIR_LENGTH && !/\d/.test(word);
}

/** Returns `word` if no known word is near. Earlier indexes win ties. */
function findNearestWord(word: string, indexes: readonly SpellingIndex[]): string {
  const groups = indexes.flatMap((index) =>
    [1, 0, -1, 2].map((offset) => index.get(getGroupKey(word, word.length + offset)) ?? []),
  );
  let nearest = { word, editCount: word.length >= MIN_LENGTH_FOR_TWO_EDITS ? 3 : 2 };
  for (const group of groups) {
    for (const candidate of group) {
      const editCount = countEdits(word, candidate);
      if (editCount < nearest.editCount) nearest = { word: candidate, editCount };
    }
  }
  return nearest.word;
}

/** Replaces unknown words with the nearest word in `indexes`. */
export function repairSpelling(
  words: readonly string[],
  indexes: readonly SpellingIndex[],
): string[] {
  const unknownWords = words
    .filter((word) => isRepairable(word, indexes))
    .slice(0, MAX_REPAIR_COUNT);
  const repairs = new Map(unknownWords.map((word) => [word, findNearestWord(word, indexes)]));
  return words.map((word) => repairs.get(word) ?? word);
}
