import type { Alignment } from './alignment.ts';
import type { Sentence } from './parseSentence.ts';

function listWordPairs({ tokens }: Sentence): string[] {
  return tokens.map(({ stem }, index) => `${tokens[index - 1]?.stem ?? ''} ${stem}`);
}

/**
 * Returns two measures per token of `answer`: whether it follows the same word in the aligned
 * sentences, and whether the nearest sentence that has it negates it alike (positive) or not.
 */
export function getWordOrderFeatures(answer: Sentence, { matches }: Alignment): number[][] {
  const knownPairs = new Set(matches.flatMap(({ sentence }) => listWordPairs(sentence)));
  const nearestUses = new Map(
    matches
      .toReversed()
      .flatMap(({ sentence, f1 }) =>
        sentence.tokens.map(({ stem, isNegated }) => [stem, { isNegated, f1 }] as const),
      ),
  );
  const pairs = listWordPairs(answer);
  return answer.tokens.map(({ stem, isNegated }, index) => {
    const use = nearestUses.get(stem) ?? { isNegated, f1: 0 };
    return [
      Number(knownPairs.has(pairs[index] ?? '')),
      use.isNegated === isNegated ? use.f1 : -use.f1,
    ];
  });
}
