import { parseArgs } from 'node:util';
import { groupBy } from '@droplight/core/rules/collections';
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
  const training = prepareTraining();
  const { lexicon, caseExamples, shortAnswerExamples } = training;
  const examples = [...caseExamples, ...shortAnswerExamples];
  console.log(`Prepared ${examples.length} examples and ${lexicon.stems.length} term vectors.`);

  if (values['cross-validate']) {
    for (const [path, outcomes] of groupBy(crossValidate(training), (outcome) => outcome.path))
      console.log(`${path}\n${formatAccuracyReport(outcomes)}`);
    return;
  }
  await writeWeights(WEIGHTS_DIRECTORY, lexicon, trainModel(examples, NETWORK_COUNT));
  console.log(`Wrote the weights to ${WEIGHTS_DIRECTORY}.`);
});
