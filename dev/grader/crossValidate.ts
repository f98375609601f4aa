import { createClassifier } from '@droplight/server/adapters/judges/builtIn/classifier';
import { judgeReason } from '@droplight/server/adapters/judges/builtIn/judgeReason';
import { createLexicon } from '@droplight/server/adapters/judges/builtIn/lexicon';
import { createReasonParser } from '@droplight/server/adapters/judges/builtIn/parseReason';
import type { Outcome } from '@droplight/server/features/grading/accuracy';
import type { PreparedTraining } from './prepareTraining.ts';
import { trainModel, type Example } from './trainModel.ts';

const FOLD_COUNT = 4;

function assignFolds(examples: readonly Example[]): (Example & { fold: number })[] {
  // Sorted ids keep an area's cases in one fold, so a fold also differs in subject and writer.
  const groupIds = [...new Set(examples.map(({ groupId }) => groupId))].sort();
  return examples.map((example) => ({
    ...example,
    fold: Math.floor((FOLD_COUNT * groupIds.indexOf(example.groupId)) / groupIds.length),
  }));
}

/** Judges each labelled reason with one network that was trained without the reason's group. */
export function crossValidate({
  lexicon,
  caseExamples,
  shortAnswerExamples,
}: PreparedTraining): (Outcome & { path: string })[] {
  const parseReason = createReasonParser(createLexicon(lexicon));
  const examples = [caseExamples, shortAnswerExamples].flatMap(assignFolds);

  return Array.from({ length: FOLD_COUNT }).flatMap((_, foldIndex) => {
    const trainingExamples = examples.filter(({ fold }) => fold !== foldIndex);
    const model = {
      parseReason,
      classifyReason: createClassifier(trainModel(trainingExamples, 1)),
    };
    return examples
      .flatMap(({ fold, source }) => (source && fold === foldIndex ? [source] : []))
      .map(({ path, kind, isGood, reason }) => ({
        path,
        kind,
        isGood,
        isCredited: judgeReason(model, reason).isSound,
      }));
  });
}
