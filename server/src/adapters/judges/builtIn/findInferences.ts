import type { Token } from './parseSentence.ts';
import { INFERENCE_STEMS, NEGATION_WORDS } from './wordClasses.ts';

/** A claim of the form "this result means that". */
export interface Inference {
  condition: Token[];
  conclusion: Token[];
  /** 1 if the conclusion clears a part and -1 if it blames one. */
  conclusionSign: number;
}

/** After these words, "if" means "whether". */
const QUESTION_VERB_PATTERN =
  /^(see|check|tell|know|show|learn|say|feel|hear|test|look|me|us|out)$/;
const SUBJECT_PATTERN = /^(i|we|it|its|that|there|they|the|a|an|something)$/;
/** A clause cannot end with one of these stems. */
const LINKING_STEM_PATTERN =
  /^(if|of|to|in|on|at|by|for|from|with|without|as|into|and|or|when|while|is|are|has|have|than|through|across|under|over|near|around|past|after|during|between|the|a|an|i|see|find|show|hear|feel|get|make|read|but|like|thi|it|that)$/;
const AUXILIARY_PATTERN =
  /^(i|we|it|that|this|which|can|could|would|will|does|do|not|never|is|are)$/;

function isConditional(tokens: readonly Token[], index: number): boolean {
  return tokens[index]?.word === 'if' && !QUESTION_VERB_PATTERN.test(tokens[index - 1]?.stem ?? '');
}

function isInferenceVerb(tokens: readonly Token[], index: number): boolean {
  return (
    INFERENCE_STEMS.has(tokens[index]?.stem ?? '') &&
    tokens[index - 1]?.word !== 'to' &&
    tokens.slice(0, index).some(({ isContent }) => isContent)
  );
}

/** Returns the index at which the conclusion of "if …" starts, with or without punctuation. */
function findConsequentIndex(tokens: readonly Token[], ifIndex: number): number {
  const predicates: ((token: Token, index: number) => boolean)[] = [
    ({ word }) => word === ',' || word === 'then',
    ({ word }, index) =>
      SUBJECT_PATTERN.test(word) && !LINKING_STEM_PATTERN.test(tokens[index - 1]?.stem ?? ''),
    (_, index) => isInferenceVerb(tokens, index),
  ];
  const indexes = predicates.map((isStart) =>
    tokens.findIndex((token, index) => index > ifIndex + 1 && isStart(token, index)),
  );
  return indexes.find((index) => index >= 0) ?? -1;
}

/** Returns where the first condition and its conclusion start, or null if there is none. */
function findStartIndexes(tokens: readonly Token[]): [number, number] | null {
  const ifIndex = tokens.findIndex((_, index) => isConditional(tokens, index));
  const verbIndex = tokens.findIndex((_, index) => isInferenceVerb(tokens, index));
  if (ifIndex >= 0 && (verbIndex < 0 || ifIndex < verbIndex)) {
    const consequentIndex = findConsequentIndex(tokens, ifIndex);
    return consequentIndex < 0 ? null : [ifIndex, consequentIndex];
  }
  if (verbIndex < 0) return null;
  const lastIndex = tokens
    .slice(0, verbIndex)
    .findLastIndex(({ word }) => word !== ',' && !AUXILIARY_PATTERN.test(word));
  const boundaryIndex = tokens
    .slice(0, lastIndex)
    .findLastIndex(({ word }) => [',', 'because', 'so', 'since'].includes(word));
  return [boundaryIndex + 1, lastIndex + 1];
}

/** Returns 1 if the clause reports health and -1 if it reports a fault, which is the default. */
export function getClauseSign(tokens: readonly Token[]): number {
  const polarity = tokens.find((token) => token.polarity !== 0)?.polarity;
  return polarity ?? (tokens.some(({ word }) => NEGATION_WORDS.has(word)) ? 1 : -1);
}

function findSentenceInferences(tokens: readonly Token[]): Inference[] {
  const startIndexes = findStartIndexes(tokens);
  if (!startIndexes) return [];
  const [conditionIndex, conclusionIndex] = startIndexes;
  const boundaryIndex = tokens.findIndex(
    ({ word }, index) =>
      index > conclusionIndex + 1 && [',', 'and', 'so', 'if', 'but', 'while'].includes(word),
  );
  const endIndex = boundaryIndex < 0 ? tokens.length : boundaryIndex;
  const conclusion = tokens.slice(conclusionIndex, endIndex);
  return [
    {
      condition: tokens.slice(conditionIndex, conclusionIndex),
      conclusion,
      conclusionSign: getClauseSign(conclusion),
    },
    ...findSentenceInferences(tokens.slice(endIndex)),
  ];
}

export function findInferences(tokens: readonly Token[]): Inference[] {
  const periodIndex = tokens.findIndex(({ word }) => word === '.');
  if (periodIndex < 0) return findSentenceInferences(tokens);
  return [
    ...findSentenceInferences(tokens.slice(0, periodIndex)),
    ...findInferences(tokens.slice(periodIndex + 1)),
  ];
}
