import { sumBy } from '@droplight/core/rules/collections';
import { getClauseSign, type Inference } from './findInferences.ts';
import { getRelation } from './lexicon.ts';
import type { ParsedReason } from './parseReason.ts';
import type { Sentence, Token } from './parseSentence.ts';

/** Returns 1 if the tokens say the same, -1 if the opposite, and 0 if they are unrelated. */
function compareTokens(first: Token, second: Token): number {
  if (!first.isContent || !second.isContent) return 0;
  return getRelation(first, second) * (first.isNegated === second.isNegated ? 1 : -1);
}

function sumWeights(tokens: readonly Token[]): number {
  return sumBy(tokens, ({ isContent, weight }) => (isContent ? weight : 0));
}

/** Returns the overlap of two clauses, negated if one contradicts the other. */
function compareClauses(first: readonly Token[], second: readonly Token[]): number {
  const listRelated = (relation: number): Token[] =>
    first.filter((token) => second.some((other) => compareTokens(token, other) === relation));
  const agreeing = listRelated(1);
  const opposed = listRelated(-1).filter((token) => !agreeing.includes(token));
  const overlap =
    sumWeights([...agreeing, ...opposed]) /
    (Math.sqrt(sumWeights(first) * sumWeights(second)) || 1);
  return opposed.length > 0 ? -overlap : overlap;
}

/** A statement without a connective, as "a weak pump loses pressure", is its own condition. */
function listClaims(sentences: readonly Sentence[]): Inference[] {
  return sentences.flatMap(({ tokens, inferences }) => {
    if (inferences.length > 0) return inferences;
    const conclusionSign = tokens.some(({ word }) => word === 'should') ? 1 : getClauseSign(tokens);
    return [{ condition: tokens, conclusion: tokens, conclusionSign }];
  });
}

/** Positive if `claims` associate the token with a healthy part, and negative if with a fault. */
function getAssociation(token: Token, claims: readonly Inference[]): number {
  return Math.tanh(
    sumBy(
      claims,
      ({ condition, conclusionSign }) =>
        conclusionSign * Math.sign(sumBy(condition, (other) => compareTokens(token, other))),
    ),
  );
}

/** Each is positive for two conditions that are alike and negative for two that are opposite. */
const CONDITION_COMPARISONS: readonly ((first: Inference, second: Inference) => number)[] = [
  (first, second) => compareClauses(first.condition, second.condition),
  (first, second) =>
    compareClauses(first.condition, second.condition) *
    Math.abs(compareClauses(first.conclusion, second.conclusion)),
  (first, second) =>
    getClauseSign(first.condition) *
    getClauseSign(second.condition) *
    Math.abs(compareClauses(first.condition, second.condition)),
];

/** Each measure is positive if `inferences` conclude what `claims` do from the same results. */
function measureAgreement(
  inferences: readonly Inference[],
  claims: readonly Inference[],
): number[] {
  const sumAgreement = (getExpectedSign: (inference: Inference) => number): number =>
    Math.tanh(
      sumBy(inferences, (inference) => inference.conclusionSign * getExpectedSign(inference)),
    );
  return [
    ...CONDITION_COMPARISONS.map((compareConditions) =>
      sumAgreement((inference) =>
        sumBy(claims, (claim) => claim.conclusionSign * compareConditions(inference, claim)),
      ),
    ),
    sumAgreement(({ condition }) =>
      sumBy(condition, (token) => token.weight * getAssociation(token, claims)),
    ),
  ];
}

/** Each measure is negative if a healthy result blames a part, or a faulty result clears one. */
function measureConsistency(inferences: readonly Inference[]): number[] {
  const getExplicitSign = (tokens: readonly Token[]): number =>
    Math.sign(sumBy(tokens, ({ polarity }) => polarity));
  return [getClauseSign, getExplicitSign].flatMap((getSign) => {
    const products = inferences.map(
      ({ condition, conclusionSign }) => getSign(condition) * conclusionSign,
    );
    return [products[0] ?? 0, Math.min(0, ...products), Math.max(0, ...products)];
  });
}

/** Measures whether the answer's conclusions follow from their conditions. */
export function getInferenceFeatures({
  answer: { inferences },
  references,
  misconceptions,
}: ParsedReason): number[] {
  return [
    Math.log1p(inferences.length),
    inferences[0]?.conclusionSign ?? 0,
    ...measureConsistency(inferences),
    ...measureAgreement(inferences, listClaims(references)),
    ...measureAgreement(inferences, listClaims(misconceptions)),
  ];
}

/** Measures each token's role in an inference, and whether it supports the conclusion. */
export function getTokenInferenceFeatures({
  answer: { tokens, inferences },
  references,
}: ParsedReason): number[][] {
  const claims = listClaims(references);
  return tokens.map((token) => {
    const getConclusionSign = (clause: 'condition' | 'conclusion'): number =>
      inferences.find((inference) => inference[clause].includes(token))?.conclusionSign ?? 0;
    const impliedSign = getConclusionSign('condition');
    const statedSign = getConclusionSign('conclusion');
    const association = getAssociation(token, claims);
    return [
      Math.abs(impliedSign),
      Math.abs(statedSign),
      statedSign,
      association,
      impliedSign * association,
      impliedSign * token.polarity,
    ];
  });
}
