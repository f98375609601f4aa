import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { TrainedModel } from '@droplight/server/adapters/judges/builtIn/classifier';
import type { StoredLexicon } from '@droplight/server/adapters/judges/builtIn/lexicon';
import {
  ENCODING_FILE,
  LEXICON_FILE,
  NETWORKS_FILE,
  PARAMETER_SCALE,
} from '@droplight/server/adapters/judges/builtIn/weightFiles';
import { format, resolveConfig } from 'prettier';

async function writeJsonFile(path: string, value: unknown): Promise<void> {
  const options = { ...(await resolveConfig(path)), filepath: path };
  await writeFile(path, await format(JSON.stringify(value), options));
}

export async function writeWeights(
  directory: string,
  lexicon: StoredLexicon,
  { encoding, networks }: TrainedModel,
): Promise<void> {
  const networkBytes = networks.map(
    ({ parameters }) =>
      new Uint8Array(
        Int16Array.from(parameters, (value) => Math.round(value * PARAMETER_SCALE)).buffer,
      ),
  );
  await mkdir(directory, { recursive: true });
  await writeJsonFile(join(directory, LEXICON_FILE), lexicon);
  await writeJsonFile(join(directory, ENCODING_FILE), encoding);
  await writeFile(join(directory, NETWORKS_FILE), Buffer.concat(networkBytes));
}
