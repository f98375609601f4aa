import type { AuthoredScenario } from '@droplight/core/authoring/scenarioSchema';
import type { ReasonClass } from '@droplight/server/adapters/judges/builtIn/network';
import type { WrittenReason } from '@droplight/server/features/grading/reasoningJudge';
import { buildWrittenReason } from '@droplight/server/features/grading/writtenReason';
import {
  abbreviateText,
  extractPurpose,
  listKeywords,
  reverseClaim,
  reverseConclusion,
  rewordText,
  truncateText,
} from './corruptText.ts';
import { pickItem, type Random } from './random.ts';
import { deriveOpposite, type ClassifiedReason } from './reasonVariants.ts';

const ABBREVIATED_SHARE = 0.25;
const SUSPECT_OPENINGS = [
  'rule out',
  'to rule out a',
  'check for',
  'checking for a',
  'looking for',
  'could be a',
];
const KEYWORD_COUNTS = [1, 2, 3, 5, 7, 9, 12, 16, 25, 50];

/** Uses each reference and misconception as an answer, hidden from the text that it is compared with. */
function deriveParaphrases(base: WrittenReason, random: Random): ClassifiedReason[] {
  return [...base.references, ...base.misconceptions].map((text) => ({
    reason: {
      ...base,
      answer: random() < ABBREVIATED_SHARE ? abbreviateText(text) : text,
      references: base.references.filter((reference) => reference !== text),
      misconceptions: base.misconceptions.filter((misconception) => misconception !== text),
    },
    reasonClass: base.references.includes(text) ? 'sound' : 'misconception',
  }));
}

/** Returns a terse reason such as "rule out weak battery". */
function nameSuspect(causes: readonly string[], random: Random): string | undefined {
  const cause = pickItem(causes, random);
  return cause && `${pickItem(SUSPECT_OPENINGS, random)} ${cause}`;
}

/** Makes answers that copy, reverse or shuffle text that the judge is given. */
function deriveCopies(base: WrittenReason, random: Random): ClassifiedReason[] {
  const { references, misconceptions, question, context, otherTests } = base;
  const keywords = listKeywords(references, pickItem(KEYWORD_COUNTS, random) ?? 1, random);
  const pickVariant = (
    transformText: (text: string, random: Random) => string | null,
  ): string | undefined =>
    pickItem(
      references.flatMap((reference) => transformText(reference, random) ?? []),
      random,
    );
  const answers: [ReasonClass, string | undefined][] = [
    ['sound', pickItem(references, random)],
    ['sound', references.at(-1)],
    ['sound', pickVariant(abbreviateText)],
    ['sound', pickVariant(rewordText)],
    ['sound', pickVariant(rewordText)],
    ['sound', pickVariant(extractPurpose)],
    ['sound', nameSuspect(base.testedCauses, random)],
    [
      'other_test',
      base.testedCauses.length > 0 ? nameSuspect(base.untestedCauses, random) : undefined,
    ],
    ['backwards', pickVariant(reverseClaim)],
    ['backwards', pickVariant(reverseConclusion)],
    ['keywords', pickVariant(truncateText)],
    ['misconception', pickItem(misconceptions, random)],
    [
      'other_test',
      pickItem(
        otherTests.flatMap((test) => test.references),
        random,
      ),
    ],
    [
      'restate',
      pickItem([question, context[0], context.join(' '), pickItem(context, random)], random),
    ],
    ['keywords', keywords.join(pickItem([' ', ' ', ', ', ' and '], random))],
  ];
  return answers.flatMap(([reasonClass, answer]) =>
    answer ? [{ reason: { ...base, answer }, reasonClass }] : [],
  );
}

/** Derives training examples from the text of a case. */
export function deriveReasons(scenario: AuthoredScenario, random: Random): ClassifiedReason[] {
  return scenario.steps
    .filter(({ ideas }) => ideas.length > 0)
    .map((step) => buildWrittenReason(scenario, step, ''))
    .flatMap((base) => {
      const paraphrases = deriveParaphrases(base, random);
      const opposites = paraphrases.flatMap((example) => deriveOpposite(example, random));
      return [...paraphrases, ...opposites, ...deriveCopies(base, random)];
    });
}
