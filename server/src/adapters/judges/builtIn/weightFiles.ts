import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { Encoding, TrainedModel } from './classifier.ts';
import type { StoredLexicon } from './lexicon.ts';
import { createNetwork, type Network } from './network.ts';

export const LEXICON_FILE = 'lexicon.json';
export const ENCODING_FILE = 'encoding.json';
/** The parameters of each network in turn, as little-endian 16-bit integers. */
export const NETWORKS_FILE = 'networks.bin';
/** The stored value of a parameter of 1. */
export const PARAMETER_SCALE = 2048;

export async function readLexicon(directory: string): Promise<StoredLexicon> {
  return JSON.parse(await readFile(join(directory, LEXICON_FILE), 'utf8')) as StoredLexicon;
}

export async function readModel(directory: string): Promise<TrainedModel> {
  const encoding = JSON.parse(await readFile(join(directory, ENCODING_FILE), 'utf8')) as Encoding;
  const bytes = new Uint8Array(await readFile(join(directory, NETWORKS_FILE)));
  const parameters = Float32Array.from(
    new Int16Array(bytes.buffer),
    (value) => value / PARAMETER_SCALE,
  );
  const networks: Network[] = [];
  let offset = 0;
  do {
    const network = createNetwork(encoding.shape);
    network.parameters.set(parameters.subarray(offset, offset + network.parameters.length));
    networks.push(network);
    offset += network.parameters.length;
  } while (offset < parameters.length);

  if (offset !== parameters.length) {
    throw new Error(
      `${NETWORKS_FILE} does not match the shape in ${ENCODING_FILE}. Run "npm run train:grader".`,
    );
  }
  return { encoding, networks };
}
