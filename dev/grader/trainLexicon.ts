import { sumBy } from '@droplight/core/rules/collections';
import {
  getDotProduct,
  VECTOR_SCALE,
  VECTOR_SIZE,
  type StoredLexicon,
} from '@droplight/server/adapters/judges/builtIn/lexicon';
import { splitWords } from '@droplight/server/adapters/judges/builtIn/splitWords';
import { FUNCTION_WORDS } from '@droplight/server/adapters/judges/builtIn/wordClasses';
import { stemmer } from 'stemmer';
import { createRandom } from './random.ts';
import { countItems, listFrequentItems } from './wordCounts.ts';

const MIN_PASSAGES_PER_STEM = 3;
/** Rarer words in learners' answers are mostly typos. */
const MIN_ANSWER_WORD_COUNT = 4;
const WINDOW_SIZE = 12;
const ITERATION_COUNT = 8;

type SparseRow = { column: number; value: number }[];

/** Returns the positive pointwise mutual information of the stems that occur near each other. */
function buildAssociationMatrix(passages: readonly number[][], stemCount: number): SparseRow[] {
  const counts = Array.from({ length: stemCount }, () => new Map<number, number>());
  for (const passage of passages) {
    passage.forEach((first, position) => {
      passage.slice(position + 1, position + 1 + WINDOW_SIZE).forEach((second, gap) => {
        const count = (counts[first]?.get(second) ?? 0) + 1 / Math.sqrt(gap + 1);
        counts[first]?.set(second, count);
        counts[second]?.set(first, count);
      });
    });
  }
  const rowTotals = counts.map((row) => sumBy([...row.values()], (count) => count));
  const total = sumBy(rowTotals, (count) => count);
  return counts.map((row, rowIndex) =>
    [...row]
      .map(([column, count]) => ({
        column,
        value: Math.log((count * total) / ((rowTotals[rowIndex] ?? 1) * (rowTotals[column] ?? 1))),
      }))
      .filter(({ value }) => value > 0),
  );
}

function normalizeVector(vector: Float64Array): Float64Array {
  const length = Math.sqrt(getDotProduct(vector, vector)) || 1;
  return vector.map((component) => component / length);
}

function orthonormalizeVectors(vectors: readonly Float64Array[]): Float64Array[] {
  const basis: Float64Array[] = [];
  for (const vector of vectors) {
    const residual = basis.reduce((remainder, axis) => {
      const projection = getDotProduct(remainder, axis);
      return remainder.map((component, index) => component - projection * (axis[index] ?? 0));
    }, vector);
    basis.push(normalizeVector(residual));
  }
  return basis;
}

/** Finds the matrix's dominant subspace by orthogonal iteration and returns a unit vector per row. */
function factorizeMatrix(matrix: readonly SparseRow[]): Float64Array[] {
  const random = createRandom(1);
  let basis: Float64Array[] = Array.from({ length: VECTOR_SIZE }, () =>
    Float64Array.from(matrix, () => random() - 0.5),
  );
  for (let iteration = 0; iteration < ITERATION_COUNT; iteration += 1) {
    basis = orthonormalizeVectors(
      basis.map((axis) =>
        Float64Array.from(matrix, (row) =>
          row.reduce((sum, { column, value }) => sum + value * (axis[column] ?? 0), 0),
        ),
      ),
    );
  }
  return matrix.map((_, rowIndex) =>
    normalizeVector(Float64Array.from(basis, (axis) => axis[rowIndex] ?? 0)),
  );
}

/** Learns term vectors and weights from `passages`. `answers` only extend the spelling list. */
export function trainLexicon(
  passages: readonly string[],
  answers: readonly string[],
): StoredLexicon {
  const passageWords = passages.map(splitWords);
  const passageStems = passageWords.map((words) =>
    words.filter((word) => !FUNCTION_WORDS.has(word)).map(stemmer),
  );
  const passageCounts = countItems(passageStems.flatMap((passage) => [...new Set(passage)]));
  const stems = listFrequentItems(passageCounts, MIN_PASSAGES_PER_STEM);
  const stemIndexes = new Map(stems.map((stem, index) => [stem, index]));
  const indexedPassages = passageStems.map((passage) =>
    passage.flatMap((stem) => stemIndexes.get(stem) ?? []),
  );
  const vectors = factorizeMatrix(buildAssociationMatrix(indexedPassages, stems.length));
  const components = vectors.flatMap((vector) =>
    [...vector].map((component) => Math.round(component * VECTOR_SCALE)),
  );

  const words = new Set([
    ...listFrequentItems(countItems(passageWords.flat()), 1),
    ...listFrequentItems(countItems(answers.flatMap(splitWords)), MIN_ANSWER_WORD_COUNT),
  ]);
  const getWeight = (stem: string): number =>
    1 - Math.log(passageCounts.get(stem) ?? 1) / Math.log(passages.length);
  return {
    words: [...words].filter((word) => /^[a-z]{3,}$/.test(word)),
    stems,
    weights: stems.map((stem) => Number(getWeight(stem).toFixed(2))),
    vectors: Buffer.from(Int8Array.from(components).buffer).toString('base64'),
  };
}
