import { groupBy, indexBy } from '@droplight/core/rules/collections';
import { extractFeatures } from '@droplight/server/adapters/judges/builtIn/extractFeatures';
import {
  createLexicon,
  type StoredLexicon,
} from '@droplight/server/adapters/judges/builtIn/lexicon';
import { REASON_CLASSES } from '@droplight/server/adapters/judges/builtIn/network';
import { createReasonParser } from '@droplight/server/adapters/judges/builtIn/parseReason';
import { readAllContent } from '@droplight/server/features/content/readContentFiles';
import { TRAINING_SET_PATH } from '@droplight/server/features/grading/graderData';
import {
  readCaseLines,
  resolveCaseLine,
  type LabelledReason,
} from '@droplight/server/features/grading/labelledReasons';
import { getScenario } from '@droplight/server/features/grading/scenarioFiles';
import { deriveReasons } from './deriveReasons.ts';
import { listPassages } from './listPassages.ts';
import { createRandom } from './random.ts';
import {
  deriveImitations,
  deriveLongAnswers,
  deriveOpposite,
  removeCaseText,
  type ClassifiedReason,
} from './reasonVariants.ts';
import { trainLexicon } from './trainLexicon.ts';
import type { Example } from './trainModel.ts';

/** The share of examples that are repeated without the rest of their case. */
const STANDALONE_SHARE = 0.3;

function classifyReason({
  reason,
  isGood,
  kind,
}: LabelledReason): ClassifiedReason & { kind: string } {
  const badClass = REASON_CLASSES.find((reasonClass) => reasonClass === kind) ?? 'filler';
  return { reason, kind, reasonClass: isGood ? 'sound' : badClass };
}

/** Learns the lexicon and extracts every example's features. Only cases in the training set are used. */
export function prepareTraining(): { lexicon: StoredLexicon; examples: Example[] } {
  const content = readAllContent();
  const scenarios = indexBy(
    content.flatMap((area) => area.scenarios),
    ({ id }) => id,
  );
  const lines = readCaseLines(TRAINING_SET_PATH);
  const linesByScenario = groupBy(lines, ({ scenarioId }) => scenarioId);
  const lexicon = trainLexicon(
    listPassages(content, new Set(linesByScenario.keys())),
    lines.map(({ answer }) => answer),
  );
  const parseReason = createReasonParser(createLexicon(lexicon));
  const random = createRandom(1);

  const examples = [...linesByScenario].flatMap(([scenarioId, scenarioLines]) => {
    const labelled = scenarioLines.map((line) => classifyReason(resolveCaseLine(line, scenarios)));
    const otherCaseAnswers = lines
      .filter((line) => line.label === 'correct' && line.scenarioId !== scenarioId)
      .map(({ answer }) => answer);
    const derived = [
      ...deriveReasons(getScenario(scenarios, scenarioId), random),
      ...labelled.flatMap((example) => deriveOpposite(example, random)),
      ...deriveImitations(labelled, otherCaseAnswers, random),
      ...deriveLongAnswers(labelled, random),
    ];
    const standalone = [...labelled, ...derived]
      .filter(() => random() < STANDALONE_SHARE)
      .map((example) => removeCaseText(example, random));
    const synthetic = [...derived, ...standalone].map((example) => ({ ...example, kind: null }));

    return [...labelled, ...synthetic].map(({ reason, reasonClass, kind }) => ({
      scenarioId,
      kind,
      reasonClass,
      features: extractFeatures(parseReason(reason)),
    }));
  });
  return { lexicon, examples };
}
