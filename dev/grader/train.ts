import { parseArgs } from 'node:util';
import { runCommand } from '@droplight/server/commands/runCommand';
import { formatAccuracyReport } from '@droplight/server/features/grading/accuracy';
import { WEIGHTS_DIRECTORY } from '@droplight/server/features/grading/graderData';
import { crossValidate } from './crossValidate.ts';
import { prepareTraining } from './prepareTraining.ts';
import { trainModel } from './trainModel.ts';
import { writeWeights } from './writeWeights.ts';

const NETWORK_COUNT = 4;

await runCommand(async () => {
  const { values } = parseArgs({ options: { 'cross-validate': { type: 'boolean' } } });
  const { lexicon, examples } = prepareTraining();
  console.log(`Prepared ${examples.length} examples and ${lexicon.stems.length} term vectors.`);

  if (values['cross-validate']) {
    console.log(formatAccuracyReport(crossValidate(examples)));
    return;
  }
  await writeWeights(WEIGHTS_DIRECTORY, lexicon, trainModel(examples, NETWORK_COUNT));
  console.log(`Wrote the weights to ${WEIGHTS_DIRECTORY}.`);
});
