import { groupBy, sumBy } from '@droplight/core/rules/collections';
import {
  createEncoder,
  type Encoding,
  type TrainedModel,
} from '@droplight/server/adapters/judges/builtIn/classifier';
import type { ReasonFeatures } from '@droplight/server/adapters/judges/builtIn/extractFeatures';
import {
  REASON_CLASSES,
  type ReasonClass,
} from '@droplight/server/adapters/judges/builtIn/network';
import type { EncodedExample } from './backpropagate.ts';
import { createRandom } from './random.ts';
import type { TrainingReason } from './trainingSets.ts';
import { trainNetwork } from './trainNetwork.ts';
import { countItems, listFrequentItems } from './wordCounts.ts';

/** A stem used in fewer groups gets no embedding, so that the network cannot memorize a group. */
const MIN_GROUPS_PER_STEM = 8;

export interface Example {
  /** The id of the example's case, or the question of a short answer. */
  groupId: string;
  /** Null for a synthetic example. */
  source: TrainingReason | null;
  reasonClass: ReasonClass;
  features: ReasonFeatures;
}

function getMean(values: readonly number[]): number {
  return sumBy(values, (value) => value) / values.length;
}

function getDeviation(values: readonly number[]): number {
  const mean = getMean(values);
  return Math.sqrt(getMean(values.map((value) => (value - mean) ** 2)));
}

function fitEncoding(examples: readonly Example[]): Encoding {
  const { measures = [], tokens = [] } = examples[0]?.features ?? {};
  const columns = measures.map((_, index) =>
    examples.map(({ features }) => features.measures[index] ?? 0),
  );
  const groupStems = [...groupBy(examples, ({ groupId }) => groupId).values()].flatMap((group) => [
    ...new Set(group.flatMap(({ features }) => features.tokens.map(({ stem }) => stem))),
  ]);
  const stems = ['<unknown>', ...listFrequentItems(countItems(groupStems), MIN_GROUPS_PER_STEM)];
  return {
    shape: {
      embeddingCount: stems.length,
      tokenMeasureCount: tokens[0]?.measures.length ?? 0,
      measureCount: measures.length,
    },
    stems,
    means: columns.map((column) => Number(getMean(column).toFixed(4))),
    deviations: columns.map((column) => Number(getDeviation(column).toFixed(4)) || 1),
  };
}

/** Trains `networkCount` networks that differ only in their random seed. */
export function trainModel(examples: readonly Example[], networkCount: number): TrainedModel {
  const encoding = fitEncoding(examples);
  const encodeFeatures = createEncoder(encoding);
  const encodeExample = ({ features, reasonClass }: Example): EncodedExample => ({
    input: encodeFeatures(features),
    classIndex: REASON_CLASSES.indexOf(reasonClass),
  });
  const encodedExamples = {
    labelled: examples.filter(({ source }) => source !== null).map(encodeExample),
    synthetic: examples.filter(({ source }) => source === null).map(encodeExample),
  };
  const networks = Array.from({ length: networkCount }, (_, index) =>
    trainNetwork(encoding.shape, encodedExamples, createRandom(index + 1)),
  );
  return { encoding, networks };
}
