import { dirname, join } from 'node:path';
import {
  REASON_CLASSES,
  type ReasonClass,
} from '@droplight/server/adapters/judges/builtIn/network';
import { TRAINING_SET_PATH } from '@droplight/server/features/grading/graderData';
import {
  readCaseLines,
  readLabelledReasons,
  resolveCaseLine,
  type LabelledReason,
} from '@droplight/server/features/grading/labelledReasons';
import type { ScenariosById } from '@droplight/server/features/grading/scenarioFiles';
import type { ClassifiedReason } from './reasonVariants.ts';

const CONTRAST_SET_PATH = join(dirname(TRAINING_SET_PATH), 'contrasts.jsonl');
const SHORT_ANSWER_SET_PATH = join(dirname(TRAINING_SET_PATH), 'short-answers.jsonl');

/** Every other bad kind is filler. */
const CLASSES_BY_BAD_KIND = new Map<string, ReasonClass>([
  ...REASON_CLASSES.map((reasonClass) => [reasonClass, reasonClass] as const),
  ['contradictory', 'backwards'],
  ['irrelevant', 'other_test'],
]);

export interface TrainingReason extends LabelledReason, ClassifiedReason {
  /** The file that holds the reason. */
  path: string;
  groupId: string;
}

function toTrainingReason(labelled: LabelledReason, path: string, groupId: string): TrainingReason {
  const badClass = CLASSES_BY_BAD_KIND.get(labelled.kind) ?? 'filler';
  return { ...labelled, path, groupId, reasonClass: labelled.isGood ? 'sound' : badClass };
}

/** Reads the reasons written for tests of cases, grouped by case. */
export function readCaseReasons(scenarios: ScenariosById): TrainingReason[] {
  return [TRAINING_SET_PATH, CONTRAST_SET_PATH].flatMap((path) =>
    readCaseLines(path).map((line) =>
      toTrainingReason(resolveCaseLine(line, scenarios), path, line.scenarioId),
    ),
  );
}

/** Reads the answers that carry their own references, grouped by question. */
export function readShortAnswers(): TrainingReason[] {
  return readLabelledReasons(SHORT_ANSWER_SET_PATH, new Map()).map((labelled) =>
    toTrainingReason(labelled, SHORT_ANSWER_SET_PATH, labelled.reason.question),
  );
}
