import {
  EMBEDDING_SIZE,
  REASON_CLASSES,
  runNetwork,
  WINDOW_SIZE,
  type Layer,
  type Network,
  type NetworkInput,
} from '@droplight/server/adapters/judges/builtIn/network';

/** Backwards reasons look like sound ones and are outnumbered by them. */
const BACKWARDS_LOSS_WEIGHT = 2;

export interface EncodedExample {
  input: NetworkInput;
  classIndex: number;
}

/** Adds the layer's gradient to `gradient` and returns the error of each input. */
function backpropagateLayer(
  layer: Layer,
  gradient: Layer,
  input: Float32Array,
  outputErrors: ArrayLike<number>,
): Float32Array {
  const inputErrors = new Float32Array(input.length);
  layer.forEach((row, rowIndex) => {
    const error = outputErrors[rowIndex];
    const gradientRow = gradient[rowIndex];
    if (!error || !gradientRow) return;
    for (let index = 0; index < input.length; index += 1) {
      gradientRow[index] = (gradientRow[index] ?? 0) + error * (input[index] ?? 0);
      inputErrors[index] = (inputErrors[index] ?? 0) + error * (row[index] ?? 0);
    }
    gradientRow[input.length] = (gradientRow[input.length] ?? 0) + error;
  });
  return inputErrors;
}

/** Adds the gradient of the cross-entropy loss of one example to `gradient`. */
export function accumulateGradient(
  network: Network,
  gradient: Network,
  { input, classIndex }: EncodedExample,
  dropoutMask: readonly number[],
): void {
  const { sequence, windowOffsets, hiddenInput, hiddenOutput, probabilities } = runNetwork(
    network,
    input,
    dropoutMask,
  );
  const lossWeight = REASON_CLASSES[classIndex] === 'backwards' ? BACKWARDS_LOSS_WEIGHT : 1;
  const outputErrors = probabilities.map(
    (probability, index) => lossWeight * (probability - Number(index === classIndex)),
  );
  const hiddenErrors = backpropagateLayer(
    network.output,
    gradient.output,
    hiddenOutput,
    outputErrors,
  ).map((error, index) => (hiddenOutput[index] ? error : 0));
  const pooledErrors = backpropagateLayer(
    network.hidden,
    gradient.hidden,
    hiddenInput,
    hiddenErrors,
  );

  const { tokenSize } = network;
  for (const offset of new Set(windowOffsets)) {
    const filterErrors = windowOffsets.map((winningOffset, index) =>
      winningOffset === offset && hiddenInput[index]
        ? (pooledErrors[index] ?? 0) * (dropoutMask[index] ?? 1)
        : 0,
    );
    const window = sequence.subarray(offset, offset + WINDOW_SIZE * tokenSize);
    const windowErrors = backpropagateLayer(
      network.convolution,
      gradient.convolution,
      window,
      filterErrors,
    );

    for (let position = 0; position < WINDOW_SIZE; position += 1) {
      // The sequence starts with one padding token.
      const token = input.tokens[offset / tokenSize + position - 1];
      const embedding = token && gradient.embeddings[token.stemIndex];
      if (!embedding) continue;
      for (let index = 0; index < EMBEDDING_SIZE; index += 1) {
        embedding[index] =
          (embedding[index] ?? 0) + (windowErrors[position * tokenSize + index] ?? 0);
      }
    }
  }
}
