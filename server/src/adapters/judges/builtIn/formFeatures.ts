import { countWhere, sumBy } from '@droplight/core/rules/collections';
import type { Sentence, Token } from './parseSentence.ts';
import { ABSOLUTE_WORDS, NEGATION_WORDS } from './wordClasses.ts';

function getLongestContentRun(tokens: readonly Token[]): number {
  let [longest, current] = [0, 0];
  for (const { isContent } of tokens) {
    current = isContent ? current + 1 : 0;
    longest = Math.max(longest, current);
  }
  return longest;
}

/** Measures the answer by itself: whether it is a claim, how specific, and how self-consistent. */
export function getFormFeatures({ tokens, terms }: Sentence): Record<string, number> {
  const words = tokens.filter(({ word }) => word !== ',' && word !== '.');
  const contentCount = countWhere(words, ({ isContent }) => isContent);
  const polarTokens = tokens.filter(({ polarity }) => polarity !== 0);
  const firstPolarity = polarTokens[0]?.polarity ?? 0;
  const lastPolarity = polarTokens.slice(1).at(-1)?.polarity ?? 0;
  return {
    termCount: Math.log1p(terms.length),
    contentShare: contentCount / (words.length || 1),
    longestContentRun: Math.log1p(getLongestContentRun(words)),
    distinctShare: terms.length / (contentCount || 1),
    meanWeight: sumBy(terms, ({ weight }) => weight) / (terms.length || 1),
    unknownShare: countWhere(terms, ({ vector }) => !vector) / (terms.length || 1),
    negationCount: Math.log1p(countWhere(words, ({ word }) => NEGATION_WORDS.has(word))),
    absoluteCount: Math.log1p(countWhere(words, ({ word }) => ABSOLUTE_WORDS.has(word))),
    firstPolarity,
    lastPolarity,
    polarityConsistency: firstPolarity * lastPolarity,
  };
}
