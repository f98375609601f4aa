import type { AuthoredScenario } from '@droplight/core/authoring/scenarioSchema';
import { indexBy } from '@droplight/core/rules/collections';
import { extractFeatures } from '@droplight/server/adapters/judges/builtIn/extractFeatures';
import {
  createLexicon,
  type StoredLexicon,
} from '@droplight/server/adapters/judges/builtIn/lexicon';
import { createReasonParser } from '@droplight/server/adapters/judges/builtIn/parseReason';
import { readAllContent } from '@droplight/server/features/content/readContentFiles';
import { getScenario } from '@droplight/server/features/grading/scenarioFiles';
import { deriveReasons } from './deriveReasons.ts';
import { listPassages } from './listPassages.ts';
import { createRandom, type Random } from './random.ts';
import {
  deriveImitations,
  deriveLongAnswers,
  deriveOpposite,
  removeCaseText,
  type ClassifiedReason,
} from './reasonVariants.ts';
import { readCaseReasons, readShortAnswers, type TrainingReason } from './trainingSets.ts';
import { trainLexicon } from './trainLexicon.ts';
import type { Example } from './trainModel.ts';

/** The share of examples that are repeated without the rest of their case. */
const STANDALONE_SHARE = 0.3;

export interface PreparedTraining {
  lexicon: StoredLexicon;
  caseExamples: Example[];
  shortAnswerExamples: Example[];
}

function deriveSyntheticReasons(
  scenario: AuthoredScenario,
  caseReasons: readonly TrainingReason[],
  random: Random,
): ClassifiedReason[] {
  const labelled = caseReasons.filter(({ groupId }) => groupId === scenario.id);
  const otherCaseAnswers = caseReasons
    .filter(({ isGood, groupId }) => isGood && groupId !== scenario.id)
    .map(({ reason }) => reason.answer);
  const derived = [
    ...deriveReasons(scenario, random),
    ...labelled.flatMap((example) => deriveOpposite(example, random)),
    ...deriveImitations(labelled, otherCaseAnswers, random),
    ...deriveLongAnswers(labelled, random),
  ];
  const standalone = [...labelled, ...derived]
    .filter(() => random() < STANDALONE_SHARE)
    .map((example) => removeCaseText(example, random));
  return [...derived, ...standalone];
}

/** Learns the lexicon and extracts every example's features. Only cases in the training sets are used. */
export function prepareTraining(): PreparedTraining {
  const content = readAllContent();
  const scenarios = indexBy(
    content.flatMap((area) => area.scenarios),
    ({ id }) => id,
  );
  const caseReasons = readCaseReasons(scenarios);
  const shortAnswers = readShortAnswers();
  const scenarioIds = new Set(caseReasons.map(({ groupId }) => groupId));
  const lexicon = trainLexicon(
    listPassages(content, scenarioIds),
    [...caseReasons, ...shortAnswers].map(({ reason }) => reason.answer),
  );
  const parseReason = createReasonParser(createLexicon(lexicon));
  const random = createRandom(1);

  function createExample(
    { reason, reasonClass }: ClassifiedReason,
    groupId: string,
    source: TrainingReason | null,
  ): Example {
    return { groupId, source, reasonClass, features: extractFeatures(parseReason(reason)) };
  }
  const createLabelledExample = (source: TrainingReason): Example =>
    createExample(source, source.groupId, source);
  const syntheticExamples = [...scenarioIds].flatMap((id) =>
    deriveSyntheticReasons(getScenario(scenarios, id), caseReasons, random).map((reason) =>
      createExample(reason, id, null),
    ),
  );
  return {
    lexicon,
    caseExamples: [...caseReasons.map(createLabelledExample), ...syntheticExamples],
    shortAnswerExamples: shortAnswers.map(createLabelledExample),
  };
}
