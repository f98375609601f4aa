import { countWhere, sumBy } from '@droplight/core/rules/collections';
import { getRelation } from './lexicon.ts';
import type { Sentence, Token } from './parseSentence.ts';

/** Repeating a word of the question shows less than supplying a new one. */
const QUESTION_TERM_FACTOR = 0.4;
const BASE_TERM_WEIGHT = 0.5;
/** The squared beta of the F-score. Omitting part of a reference costs more than adding to it. */
const RECALL_EMPHASIS = 4;

export const ENTAILMENT_MEASURES = [
  'score',
  'recall',
  'precision',
  'novelRecall',
  'novelPrecision',
  'missingWeight',
  'missingNovelCount',
  'extraWeight',
  'missingIdentifier',
  'extraIdentifier',
  'antonym',
  'negation',
  'contradiction',
  'inversionShare',
  'bigramRecall',
] as const;

/** How far an answer states one reference. A novel term is one that the question lacks. */
export type Entailment = Record<(typeof ENTAILMENT_MEASURES)[number], number>;

/** Returns 1 if `sentence` has `token` or a synonym, -1 if it has only an antonym, else 0. */
export function findRelation(token: Token, { terms }: Sentence): number {
  const relations = terms.map((term) => getRelation(token, term));
  return relations.includes(1) ? 1 : Math.min(0, ...relations);
}

export function isNovelTerm({ stem }: Token, question: readonly Sentence[]): boolean {
  return !question.some(({ terms }) => terms.some((term) => term.stem === stem));
}

/** As in "bank 2" or "solenoid B". */
function isIdentifier({ word }: Token): boolean {
  return word.length === 1 || /\d/.test(word);
}

function hasAntonym({ terms }: Sentence, other: Sentence): boolean {
  return terms.some((term) => findRelation(term, other) < 0);
}

function negatesSharedTerm({ tokens }: Sentence, other: Sentence): boolean {
  return tokens.some(
    (token) => token.isNegated && token.isContent && findRelation(token, other) !== 0,
  );
}

/** Returns the share of the pairs of shared terms that the two sentences order differently. */
function getInversionShare(answer: Sentence, reference: Sentence): number {
  const positions = answer.terms
    .map(({ stem }) => reference.terms.findIndex((term) => term.stem === stem))
    .filter((position) => position >= 0);
  const inversions = positions.flatMap((position, index) =>
    positions.slice(index + 1).map((laterPosition) => laterPosition < position),
  );
  return countWhere(inversions, Boolean) / (inversions.length || 1);
}

export function measureEntailment(
  answer: Sentence,
  reference: Sentence,
  question: readonly Sentence[],
): Entailment {
  const isNovel = (term: Token): boolean => isNovelTerm(term, question);
  const sumWeights = (terms: readonly Token[]): number =>
    sumBy(
      terms,
      (term) => (isNovel(term) ? 1 : QUESTION_TERM_FACTOR) * (BASE_TERM_WEIGHT + term.weight),
    );
  const getMatchedShare = (unmatched: readonly Token[], terms: readonly Token[]): number =>
    terms.length > 0 ? 1 - sumWeights(unmatched) / sumWeights(terms) : 0;

  const missing = reference.terms.filter((term) => findRelation(term, answer) === 0);
  const extra = answer.terms.filter((term) => findRelation(term, reference) === 0);
  const recall = getMatchedShare(missing, reference.terms);
  const precision = getMatchedShare(extra, answer.terms);
  const isOpposed = hasAntonym(reference, answer) && hasAntonym(answer, reference);
  const isNegated = negatesSharedTerm(answer, reference) !== negatesSharedTerm(reference, answer);
  const sharedBigramCount = countWhere([...reference.bigrams], (bigram) =>
    answer.bigrams.has(bigram),
  );
  return {
    score:
      ((1 + RECALL_EMPHASIS) * precision * recall) / (RECALL_EMPHASIS * precision + recall || 1),
    recall,
    precision,
    novelRecall: getMatchedShare(missing.filter(isNovel), reference.terms.filter(isNovel)),
    novelPrecision: getMatchedShare(extra.filter(isNovel), answer.terms.filter(isNovel)),
    missingWeight: Math.log1p(sumWeights(missing)),
    missingNovelCount: Math.log1p(countWhere(missing, isNovel)),
    extraWeight: Math.log1p(sumWeights(extra)),
    missingIdentifier: Number(missing.some(isIdentifier)),
    extraIdentifier: Number(extra.some(isIdentifier)),
    antonym: Number(isOpposed),
    negation: Number(isNegated),
    // A negated antonym agrees: "not tight" states "loose".
    contradiction: Number(isOpposed !== isNegated),
    inversionShare: getInversionShare(answer, reference),
    bigramRecall: sharedBigramCount / (reference.bigrams.size || 1),
  };
}
