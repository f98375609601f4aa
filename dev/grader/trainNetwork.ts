import { shuffleItems } from '@droplight/core/rules/collections';
import {
  createNetwork,
  FILTER_COUNT,
  UNKNOWN_STEM_INDEX,
  type Network,
  type NetworkShape,
} from '@droplight/server/adapters/judges/builtIn/network';
import { accumulateGradient, type EncodedExample } from './backpropagate.ts';
import type { Random } from './random.ts';

const EPOCH_COUNT = 7;
const BATCH_SIZE = 64;
const LEARNING_RATE = 0.01;
const WEIGHT_DECAY = 0.15;
const STEM_DROPOUT = 0.15;
const HIDDEN_INPUT_DROPOUT = 0.2;
/** Synthetic examples drawn in each epoch per labelled example. */
const SYNTHETIC_RATIO = 0.45;
const INITIAL_EMBEDDING_RANGE = 0.1;
const ADAM = { meanDecay: 0.9, varianceDecay: 0.999, epsilon: 1e-8 };

export interface EncodedExamples {
  labelled: readonly EncodedExample[];
  synthetic: readonly EncodedExample[];
}

function initializeNetwork(shape: NetworkShape, random: Random): Network {
  const network = createNetwork(shape);
  const fillRow = (row: Float32Array, range: number): void =>
    row.set(row.map(() => (2 * random() - 1) * range));
  for (const row of network.embeddings) fillRow(row, INITIAL_EMBEDDING_RANGE);
  for (const row of [...network.convolution, ...network.hidden, ...network.output])
    fillRow(row, 1 / Math.sqrt(row.length));
  return network;
}

/** Returns a function that applies one AdamW update to `parameters`. */
function createOptimizer(
  parameters: Float32Array,
): (gradient: Float32Array, learningRate: number) => void {
  const means = new Float64Array(parameters.length);
  const variances = new Float64Array(parameters.length);
  let updateCount = 0;
  return (gradient, learningRate) => {
    updateCount += 1;
    const biasCorrection =
      Math.sqrt(1 - ADAM.varianceDecay ** updateCount) / (1 - ADAM.meanDecay ** updateCount);
    for (let index = 0; index < parameters.length; index += 1) {
      const slope = gradient[index] ?? 0;
      const mean = ADAM.meanDecay * (means[index] ?? 0) + (1 - ADAM.meanDecay) * slope;
      const variance =
        ADAM.varianceDecay * (variances[index] ?? 0) + (1 - ADAM.varianceDecay) * slope * slope;
      means[index] = mean;
      variances[index] = variance;
      const parameter = parameters[index] ?? 0;
      const step = (biasCorrection * mean) / (Math.sqrt(variance) + ADAM.epsilon);
      parameters[index] = parameter - learningRate * (step + WEIGHT_DECAY * parameter);
    }
  };
}

function dropStems({ input, classIndex }: EncodedExample, random: Random): EncodedExample {
  const tokens = input.tokens.map(({ stemIndex, measures }) => ({
    stemIndex: random() < STEM_DROPOUT ? UNKNOWN_STEM_INDEX : stemIndex,
    measures,
  }));
  return { input: { measures: input.measures, tokens }, classIndex };
}

function createDropoutMask(length: number, random: Random): number[] {
  return new Array<number>(length)
    .fill(0)
    .map(() => (random() < HIDDEN_INPUT_DROPOUT ? 0 : 1 / (1 - HIDDEN_INPUT_DROPOUT)));
}

export function trainNetwork(
  shape: NetworkShape,
  { labelled, synthetic }: EncodedExamples,
  random: Random,
): Network {
  const network = initializeNetwork(shape, random);
  const gradient = createNetwork(shape);
  const applyGradient = createOptimizer(network.parameters);

  for (let epoch = 0; epoch < EPOCH_COUNT; epoch += 1) {
    const sample = shuffleItems(synthetic, random).slice(0, labelled.length * SYNTHETIC_RATIO);
    const examples = shuffleItems([...labelled, ...sample], random);
    for (let start = 0; start < examples.length; start += BATCH_SIZE) {
      gradient.parameters.fill(0);
      for (const example of examples.slice(start, start + BATCH_SIZE)) {
        const dropoutMask = createDropoutMask(FILTER_COUNT + shape.measureCount, random);
        accumulateGradient(network, gradient, dropStems(example, random), dropoutMask);
      }
      const progress = (epoch + start / examples.length) / EPOCH_COUNT;
      applyGradient(gradient.parameters, LEARNING_RATE * (1 - progress));
    }
  }
  return network;
}
