import { countWhere, sumBy } from '@droplight/core/rules/collections';
import { alignAnswer, ALIGNMENT_MEASURES, type Alignment } from './alignment.ts';
import { getConflictFeatures } from './conflictFeatures.ts';
import { getEntailmentFeatures } from './entailmentFeatures.ts';
import { getFormFeatures } from './formFeatures.ts';
import { getInferenceFeatures, getTokenInferenceFeatures } from './inferenceFeatures.ts';
import type { ParsedReason } from './parseReason.ts';
import type { Sentence, Token } from './parseSentence.ts';
import { getWordOrderFeatures } from './wordOrderFeatures.ts';

export interface ReasonFeatures {
  /** Measures of the whole answer, always in the same order. */
  measures: number[];
  tokens: { stem: string; measures: number[] }[];
}

type Alignments = Record<Exclude<keyof ParsedReason, 'answer' | 'otherTests'>, Alignment>;

/** The similarity of one token to each source that it could have come from. */
interface TokenSources {
  reference: number;
  misconception: number;
  question: number;
  context: number;
  testedCause: number;
  untestedCause: number;
  otherTest: number;
  /** The share of the other tests that use the token's stem. */
  otherTestShare: number;
}

function getTokenSources(
  { stem }: Token,
  groups: Alignments,
  otherTests: readonly Alignment[],
): TokenSources {
  const getSimilarity = ({ similarities }: Alignment): number => similarities.get(stem) ?? 0;
  const otherSimilarities = otherTests.map(getSimilarity);
  return {
    reference: getSimilarity(groups.references),
    misconception: getSimilarity(groups.misconceptions),
    question: getSimilarity(groups.question),
    context: getSimilarity(groups.context),
    testedCause: getSimilarity(groups.testedCauses),
    untestedCause: getSimilarity(groups.untestedCauses),
    otherTest: Math.max(0, ...otherSimilarities),
    otherTestShare:
      countWhere(otherSimilarities, (similarity) => similarity === 1) / (otherTests.length || 1),
  };
}

/** Each contrast is high for a term that one source explains and the competing sources do not. */
const SOURCE_CONTRASTS: readonly ((sources: TokenSources) => number)[] = [
  ({ reference, question, context }) => reference - Math.max(question, context),
  ({ reference, misconception }) => reference - misconception,
  ({ reference, question, otherTest }) => Math.max(reference, question) - otherTest,
  ({ reference, otherTestShare }) => reference * (1 - otherTestShare) ** 4,
  ({ misconception, reference, question }) => misconception - Math.max(reference, question),
  ({ otherTest, reference, question }) => otherTest - Math.max(reference, question),
  ({ untestedCause, reference, question }) => untestedCause - Math.max(reference, question),
  ({ question, context }) => 1 - Math.max(question, context),
  ({ reference, question, context }) => 1 - Math.max(reference, question, context),
];

function measureContrasts(
  { terms }: Sentence,
  getSources: (token: Token) => TokenSources,
): number[] {
  const sourcedTerms = terms.map((term) => ({ weight: term.weight, sources: getSources(term) }));
  const totalWeight = sumBy(terms, ({ weight }) => weight) || 1;
  return SOURCE_CONTRASTS.flatMap((getContrast) => {
    const total = sumBy(
      sourcedTerms,
      ({ weight, sources }) => weight * Math.max(0, getContrast(sources)),
    );
    return [Math.log1p(total), total / totalWeight];
  });
}

/** Measures whether the answer fits this test better than the case's other tests. */
function measureRivalry(groups: Alignments, otherTests: readonly Alignment[]): number[] {
  return ALIGNMENT_MEASURES.flatMap((measure) => {
    if (otherTests.length === 0) return [0, 0];
    const ownValue = Math.max(groups.references[measure], groups.question[measure]);
    const otherValues = otherTests.map((alignment) => alignment[measure]);
    return [
      ownValue - Math.max(...otherValues),
      Math.log1p(countWhere(otherValues, (value) => value > ownValue)),
    ];
  });
}

export function extractFeatures(reason: ParsedReason): ReasonFeatures {
  const { answer } = reason;
  const otherTests = reason.otherTests.map((sentences) => alignAnswer(answer, sentences));
  const groups: Alignments = {
    references: alignAnswer(answer, reason.references),
    misconceptions: alignAnswer(answer, reason.misconceptions),
    question: alignAnswer(answer, reason.question),
    finding: alignAnswer(answer, reason.finding),
    context: alignAnswer(answer, reason.context),
    testedCauses: alignAnswer(answer, reason.testedCauses),
    untestedCauses: alignAnswer(answer, reason.untestedCauses),
    rubricNotes: alignAnswer(answer, reason.rubricNotes),
  };
  const getSources = (token: Token): TokenSources => getTokenSources(token, groups, otherTests);
  const referenceOrder = getWordOrderFeatures(answer, groups.references);
  const misconceptionOrder = getWordOrderFeatures(answer, groups.misconceptions);
  const inferenceRoles = getTokenInferenceFeatures(reason);

  return {
    measures: [
      ...Object.values(groups).flatMap((alignment) =>
        ALIGNMENT_MEASURES.map((measure) => alignment[measure]),
      ),
      ...[reason.misconceptions, reason.context, reason.testedCauses, otherTests].map(
        ({ length }) => Math.sign(length),
      ),
      ...measureRivalry(groups, otherTests),
      ...measureContrasts(answer, getSources),
      ...Object.values(getConflictFeatures(answer, groups.references)),
      ...Object.values(getConflictFeatures(answer, groups.misconceptions)),
      ...Object.values(getFormFeatures(answer)),
      ...getInferenceFeatures(reason),
      ...getEntailmentFeatures(reason),
    ],
    tokens: answer.tokens.map((token, index) => ({
      stem: token.stem,
      measures: [
        ...Object.values<number>({ ...getSources(token) }),
        ...(referenceOrder[index] ?? []),
        ...(misconceptionOrder[index] ?? []),
        token.isContent ? token.weight : 0,
        Number(token.isNegated),
        token.polarity,
        token.direction,
        ...(inferenceRoles[index] ?? []),
      ],
    })),
  };
}
