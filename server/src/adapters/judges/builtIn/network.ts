import type { ReasonFeatures } from './extractFeatures.ts';

/** The network tells kinds of bad reason apart only because that helps it learn. */
export const REASON_CLASSES = [
  'sound',
  'backwards',
  'misconception',
  'other_test',
  'restate',
  'keywords',
  'filler',
  'incomplete',
] as const;
export type ReasonClass = (typeof REASON_CLASSES)[number];

export const EMBEDDING_SIZE = 16;
export const WINDOW_SIZE = 3;
export const FILTER_COUNT = 48;
export const HIDDEN_SIZE = 48;
export const UNKNOWN_STEM_INDEX = 0;

/** One row per output: a weight per input, then the bias. */
export type Layer = Float32Array[];

export interface NetworkShape {
  embeddingCount: number;
  tokenMeasureCount: number;
  measureCount: number;
}

/** Every row of `embeddings` and of the layers is a view into `parameters`. */
export interface Network {
  parameters: Float32Array;
  tokenSize: number;
  embeddings: Float32Array[];
  convolution: Layer;
  hidden: Layer;
  output: Layer;
}

export interface NetworkInput {
  measures: readonly number[];
  tokens: readonly { stemIndex: number; measures: ReasonFeatures['measures'] }[];
}

/** The values of a forward pass. Training needs them all; grading needs only `probabilities`. */
export interface Activations {
  sequence: Float32Array;
  /** For each filter, the offset in `sequence` of the window that won the max pooling. */
  windowOffsets: number[];
  hiddenInput: Float32Array;
  hiddenOutput: Float32Array;
  probabilities: number[];
}

/** Creates a network whose parameters are all zero. */
export function createNetwork({
  embeddingCount,
  tokenMeasureCount,
  measureCount,
}: NetworkShape): Network {
  const tokenSize = EMBEDDING_SIZE + tokenMeasureCount;
  const matrices = [
    { rowCount: embeddingCount, rowSize: EMBEDDING_SIZE },
    { rowCount: FILTER_COUNT, rowSize: WINDOW_SIZE * tokenSize + 1 },
    { rowCount: HIDDEN_SIZE, rowSize: FILTER_COUNT + measureCount + 1 },
    { rowCount: REASON_CLASSES.length, rowSize: HIDDEN_SIZE + 1 },
  ];
  const parameters = new Float32Array(
    matrices.reduce((sum, { rowCount, rowSize }) => sum + rowCount * rowSize, 0),
  );
  let offset = 0;
  const [embeddings = [], convolution = [], hidden = [], output = []] = matrices.map(
    ({ rowCount, rowSize }) =>
      Array.from({ length: rowCount }, () => {
        offset += rowSize;
        return parameters.subarray(offset - rowSize, offset);
      }),
  );
  return { parameters, tokenSize, embeddings, convolution, hidden, output };
}

function applyRow(row: Float32Array, input: Float32Array, offset: number): number {
  const inputSize = row.length - 1;
  let sum = row[inputSize] ?? 0;
  for (let index = 0; index < inputSize; index += 1)
    sum += (row[index] ?? 0) * (input[offset + index] ?? 0);
  return sum;
}

/** Concatenates each token's embedding and measures, with zero padding at both ends. */
function buildSequence({ embeddings, tokenSize }: Network, { tokens }: NetworkInput): Float32Array {
  const sequence = new Float32Array((tokens.length + WINDOW_SIZE - 1) * tokenSize);
  tokens.forEach(({ stemIndex, measures }, index) => {
    sequence.set(embeddings[stemIndex] ?? [], (index + 1) * tokenSize);
    sequence.set(measures, (index + 1) * tokenSize + EMBEDDING_SIZE);
  });
  return sequence;
}

function applySoftmax(logits: readonly number[]): number[] {
  const maxLogit = Math.max(...logits);
  const exponentials = logits.map((logit) => Math.exp(logit - maxLogit));
  const total = exponentials.reduce((sum, value) => sum + value, 0);
  return exponentials.map((value) => value / total);
}

/**
 * Convolves and max-pools the tokens, appends the measures, and applies one hidden layer.
 * Training passes `dropoutMask`, a factor for each input of the hidden layer.
 */
export function runNetwork(
  network: Network,
  input: NetworkInput,
  dropoutMask?: readonly number[],
): Activations {
  const sequence = buildSequence(network, input);
  const windows = network.convolution.map((filter) => {
    let best = { value: 0, offset: 0 };
    for (let index = 0; index < input.tokens.length; index += 1) {
      const offset = index * network.tokenSize;
      const value = applyRow(filter, sequence, offset);
      if (value > best.value) best = { value, offset };
    }
    return best;
  });
  const values = [...windows.map(({ value }) => value), ...input.measures];
  const hiddenInput = new Float32Array(
    values.map((value, index) => value * (dropoutMask?.[index] ?? 1)),
  );
  const hiddenOutput = new Float32Array(
    network.hidden.map((row) => Math.max(0, applyRow(row, hiddenInput, 0))),
  );
  return {
    sequence,
    windowOffsets: windows.map(({ offset }) => offset),
    hiddenInput,
    hiddenOutput,
    probabilities: applySoftmax(network.output.map((row) => applyRow(row, hiddenOutput, 0))),
  };
}
