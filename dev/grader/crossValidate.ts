import {
  createClassifier,
  CREDIT_THRESHOLD,
} from '@droplight/server/adapters/judges/builtIn/classifier';
import type { Outcome } from '@droplight/server/features/grading/accuracy';
import { trainModel, type Example } from './trainModel.ts';

const FOLD_COUNT = 4;

/** Judges each labelled reason with one network that was trained without the reason's case. */
export function crossValidate(examples: readonly Example[]): Outcome[] {
  const scenarioIds = [...new Set(examples.map(({ scenarioId }) => scenarioId))].sort();
  // Sorted ids keep an area's cases in one fold, so a fold also differs in subject and writer.
  const getFold = ({ scenarioId }: Example): number =>
    Math.floor((FOLD_COUNT * scenarioIds.indexOf(scenarioId)) / scenarioIds.length);

  return Array.from({ length: FOLD_COUNT }).flatMap((_, fold) => {
    const trainingExamples = examples.filter((example) => getFold(example) !== fold);
    const classifyReason = createClassifier(trainModel(trainingExamples, 1));
    return examples
      .filter((example) => getFold(example) === fold)
      .flatMap(({ kind, reasonClass, features }) => {
        if (kind === null) return [];
        return [
          {
            kind,
            isGood: reasonClass === 'sound',
            isCredited: classifyReason(features) >= CREDIT_THRESHOLD,
          },
        ];
      });
  });
}
