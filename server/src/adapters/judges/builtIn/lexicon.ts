import { buildSpellingIndex, type SpellingIndex } from './spelling.ts';
import { getRelations } from './thesaurus.ts';

export const VECTOR_SIZE = 64;
/** The stored value of a vector component of 1. */
export const VECTOR_SCALE = 127;
const SYNONYM_SIMILARITY = 0.8;

export interface StoredLexicon {
  /** Correctly spelled words, most frequent first. */
  words: string[];
  stems: string[];
  /** The inverse document frequency of each stem, scaled to 0-1. */
  weights: number[];
  /** One unit vector per stem, as base64 of signed bytes. */
  vectors: string;
}

export interface Term {
  stem: string;
  weight: number;
  /** Null for a stem that the lexicon lacks. */
  vector: Int8Array | null;
  relations: ReadonlyMap<string, number>;
}

export interface Lexicon {
  spellingIndex: SpellingIndex;
  getTerm: (stem: string) => Term;
}

export function createLexicon({ words, stems, weights, vectors }: StoredLexicon): Lexicon {
  const components = new Int8Array(Buffer.from(vectors, 'base64'));
  const stemIndexes = new Map(stems.map((stem, index) => [stem, index]));
  return {
    spellingIndex: buildSpellingIndex(words),
    getTerm(stem) {
      const index = stemIndexes.get(stem);
      const relations = getRelations(stem);
      if (index === undefined) return { stem, weight: 1, vector: null, relations };
      const vector = components.subarray(index * VECTOR_SIZE, (index + 1) * VECTOR_SIZE);
      return { stem, weight: weights[index] ?? 1, vector, relations };
    },
  };
}

/** Returns 1 for the same stem or a synonym, -1 for an antonym, else 0. */
export function getRelation(first: Term, second: Term): number {
  return first.relations.get(second.stem) ?? 0;
}

/** Returns 0-1. The cosine of two vectors is squared to discount loose relations. */
export function getTermSimilarity(first: Term, second: Term): number {
  if (first.stem === second.stem) return 1;
  if (getRelation(first, second) > 0) return SYNONYM_SIMILARITY;
  if (!first.vector || !second.vector) return 0;
  let product = 0;
  for (let index = 0; index < VECTOR_SIZE; index += 1) {
    product += (first.vector[index] ?? 0) * (second.vector[index] ?? 0);
  }
  return Math.max(0, product / VECTOR_SCALE ** 2) ** 2;
}

/** Returns the weighted mean direction of `terms` as a unit vector, or zeros. */
export function getCentroid(terms: readonly Term[]): Float64Array {
  const sum = new Float64Array(VECTOR_SIZE);
  for (const { vector, weight } of terms) {
    if (!vector) continue;
    for (let index = 0; index < VECTOR_SIZE; index += 1) {
      sum[index] = (sum[index] ?? 0) + weight * (vector[index] ?? 0);
    }
  }
  const length = Math.sqrt(getDotProduct(sum, sum)) || 1;
  return sum.map((component) => component / length);
}

export function getDotProduct(first: Float64Array, second: Float64Array): number {
  let product = 0;
  for (let index = 0; index < first.length; index += 1)
    product += (first[index] ?? 0) * (second[index] ?? 0);
  return product;
}
