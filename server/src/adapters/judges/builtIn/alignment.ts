import { countWhere, sumBy } from '@droplight/core/rules/collections';
import { getDotProduct, getTermSimilarity, type Term } from './lexicon.ts';
import type { Sentence } from './parseSentence.ts';

export interface SentenceMatch {
  sentence: Sentence;
  /** How much of the sentence the answer covers, 0-1. */
  recall: number;
  f1: number;
}

export const ALIGNMENT_MEASURES = [
  'coverage',
  'exactCoverage',
  'f1',
  'recall',
  'cosine',
  'bigrams',
] as const;

/** How an answer relates to a group of sentences. Every measure is at most 1. */
export interface Alignment extends Record<(typeof ALIGNMENT_MEASURES)[number], number> {
  /** Best first. */
  matches: SentenceMatch[];
  /** For each stem of the answer, its similarity to the nearest term of the group. */
  similarities: ReadonlyMap<string, number>;
}

function getWeightedMean(terms: readonly Term[], values: readonly number[]): number {
  const total = terms.reduce((sum, { weight }, index) => sum + weight * (values[index] ?? 0), 0);
  return total / (sumBy(terms, ({ weight }) => weight) || 1);
}

const similarityCaches = new WeakMap<Sentence, Map<string, number[]>>();

/** Returns the similarity of `term` to each term of `answer`. Cached, since a case repeats its terms. */
function getSimilarities(answer: Sentence, term: Term): number[] {
  const cache = similarityCaches.get(answer) ?? new Map<string, number[]>();
  const cached = cache.get(term.stem);
  if (cached) return cached;
  const similarities = answer.terms.map((answerTerm) => getTermSimilarity(answerTerm, term));
  similarityCaches.set(answer, cache.set(term.stem, similarities));
  return similarities;
}

function matchSentence(
  answer: Sentence,
  sentence: Sentence,
): SentenceMatch & { answerSimilarities: number[] } {
  const answerSimilarities = answer.terms.map(() => 0);
  const sentenceSimilarities = sentence.terms.map((term) => {
    const row = getSimilarities(answer, term);
    let maxSimilarity = 0;
    for (let index = 0; index < row.length; index += 1) {
      const similarity = row[index] ?? 0;
      maxSimilarity = Math.max(maxSimilarity, similarity);
      answerSimilarities[index] = Math.max(answerSimilarities[index] ?? 0, similarity);
    }
    return maxSimilarity;
  });
  const precision = getWeightedMean(answer.terms, answerSimilarities);
  const recall = getWeightedMean(sentence.terms, sentenceSimilarities);
  return {
    sentence,
    recall,
    f1: (2 * precision * recall) / (precision + recall || 1),
    answerSimilarities,
  };
}

/** Aligns each term of `answer` with its most similar term in `sentences`. */
export function alignAnswer(answer: Sentence, sentences: readonly Sentence[]): Alignment {
  const matches = sentences
    .map((sentence) => matchSentence(answer, sentence))
    .sort((a, b) => b.f1 - a.f1);
  const similarities = answer.terms.map((_, index) =>
    Math.max(0, ...matches.map(({ answerSimilarities }) => answerSimilarities[index] ?? 0)),
  );
  const sharedBigramCount = countWhere([...answer.bigrams], (bigram) =>
    sentences.some(({ bigrams }) => bigrams.has(bigram)),
  );
  return {
    matches,
    similarities: new Map(answer.terms.map(({ stem }, index) => [stem, similarities[index] ?? 0])),
    coverage: getWeightedMean(answer.terms, similarities),
    exactCoverage: getWeightedMean(
      answer.terms,
      similarities.map((similarity) => Number(similarity === 1)),
    ),
    f1: matches[0]?.f1 ?? 0,
    recall: Math.max(0, ...matches.map(({ recall }) => recall)),
    cosine: Math.max(
      0,
      ...sentences.map(({ centroid }) => getDotProduct(answer.centroid, centroid)),
    ),
    bigrams: sharedBigramCount / (answer.bigrams.size || 1),
  };
}
