import { groupBy } from '../rules/collections.ts';
import type { AuthoredQuestion } from './questionSchema.ts';

const NEAR_DUPLICATE_SIMILARITY = 0.8;

function listWordPairs(text: string): Set<string> {
  const words = text.toLowerCase().match(/[a-z0-9.]+/g) ?? [];
  return new Set(words.slice(1).map((word, index) => `${words[index]} ${word}`));
}

function calculateJaccardSimilarity(left: Set<string>, right: Set<string>): number {
  const sharedCount = [...left].filter((pair) => right.has(pair)).length;
  return sharedCount / (left.size + right.size - sharedCount);
}

/** Returns the id pairs of questions whose stems share nearly all of their word pairs. */
export function findNearDuplicateStems(questions: readonly AuthoredQuestion[]): string[][] {
  const stems = questions.map(({ id, stem }) => ({ id, wordPairs: listWordPairs(stem) }));
  return stems.flatMap((left, index) =>
    stems
      .slice(index + 1)
      .filter(
        (right) =>
          calculateJaccardSimilarity(left.wordPairs, right.wordPairs) >= NEAR_DUPLICATE_SIMILARITY,
      )
      .map((right) => [left.id, right.id]),
  );
}

/** Returns, for each explanation or note that occurs more than once, the ids that use it. */
export function findReusedExplanations(questions: readonly AuthoredQuestion[]): string[][] {
  const usages = questions.flatMap(({ id, explanation, optionNotes }) =>
    [explanation, ...optionNotes].flatMap((text) =>
      text ? [{ id, text: text.toLowerCase() }] : [],
    ),
  );
  return [...groupBy(usages, ({ text }) => text).values()]
    .filter((group) => group.length > 1)
    .map((group) => group.map(({ id }) => id));
}
