import {
  createNetwork,
  FILTER_COUNT,
  runNetwork,
} from '@droplight/server/adapters/judges/builtIn/network';
import { expect, test } from 'vitest';
import { accumulateGradient } from './backpropagate.ts';
import { createRandom } from './random.ts';
import { trainNetwork } from './trainNetwork.ts';

const SHAPE = { embeddingCount: 3, tokenMeasureCount: 1, measureCount: 2 };
const EXAMPLE = {
  input: {
    measures: [0.5, -1],
    tokens: [1, 2].map((stemIndex) => ({ stemIndex, measures: [stemIndex] })),
  },
  classIndex: 2,
};

test('training with the same seed gives the same parameters', () => {
  const trainParameters = () =>
    trainNetwork(SHAPE, { labelled: [EXAMPLE], synthetic: [] }, createRandom(1)).parameters;
  expect(trainParameters()).toEqual(trainParameters());
});

test('backpropagation to the embeddings matches the numerical gradient', () => {
  const [network, gradient] = [createNetwork(SHAPE), createNetwork(SHAPE)];
  const random = createRandom(1);
  network.parameters.set(network.parameters.map(() => (random() - 0.5) / 2));
  accumulateGradient(
    network,
    gradient,
    EXAMPLE,
    new Array(FILTER_COUNT + SHAPE.measureCount).fill(1),
  );

  const embedding = network.embeddings[1];
  const getLoss = () =>
    -Math.log(runNetwork(network, EXAMPLE.input).probabilities[EXAMPLE.classIndex]);
  const baseLoss = getLoss();
  const delta = 0.0001;
  embedding.forEach((value, index) => {
    embedding[index] = value + delta;
    expect(gradient.embeddings[1][index]).toBeCloseTo((getLoss() - baseLoss) / delta, 2);
    embedding[index] = value;
  });
});
