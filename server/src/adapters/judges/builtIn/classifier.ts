import { sumBy } from '@droplight/core/rules/collections';
import type { ReasonFeatures } from './extractFeatures.ts';
import {
  REASON_CLASSES,
  runNetwork,
  UNKNOWN_STEM_INDEX,
  type Network,
  type NetworkInput,
  type NetworkShape,
} from './network.ts';

/** Keeps an input unlike any in training from dominating the prediction. */
const MAX_STANDARD_SCORE = 4;

/** How features are turned into network inputs. Fitted to the training examples. */
export interface Encoding {
  shape: NetworkShape;
  /** The stems that have an embedding, by embedding index. */
  stems: string[];
  means: number[];
  deviations: number[];
}

export interface TrainedModel {
  encoding: Encoding;
  networks: Network[];
}

export function createEncoder({
  stems,
  means,
  deviations,
}: Encoding): (features: ReasonFeatures) => NetworkInput {
  const stemIndexes = new Map(stems.map((stem, index) => [stem, index]));
  return (features) => ({
    measures: features.measures.map((value, index) => {
      const score = (value - (means[index] ?? 0)) / (deviations[index] ?? 1);
      return Math.max(-MAX_STANDARD_SCORE, Math.min(MAX_STANDARD_SCORE, score));
    }),
    tokens: features.tokens.map(({ stem, measures }) => ({
      stemIndex: stemIndexes.get(stem) ?? UNKNOWN_STEM_INDEX,
      measures,
    })),
  });
}

/** Returns a function that gives the probability that a reason is sound, averaged over the networks. */
export function createClassifier({
  encoding,
  networks,
}: TrainedModel): (features: ReasonFeatures) => number {
  const encodeFeatures = createEncoder(encoding);
  const soundIndex = REASON_CLASSES.indexOf('sound');
  return (features) => {
    const input = encodeFeatures(features);
    return (
      sumBy(networks, (network) => runNetwork(network, input).probabilities[soundIndex] ?? 0) /
      networks.length
    );
  };
}
