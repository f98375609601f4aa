import { indexBy } from '@droplight/core/rules/collections';
import { stemmer } from 'stemmer';
import { findInferences, type Inference } from './findInferences.ts';
import { getCentroid, type Lexicon, type Term } from './lexicon.ts';
import {
  CLAUSE_START_WORDS,
  FAULTY_STEMS,
  FUNCTION_WORDS,
  HEALTHY_STEMS,
  HIGH_STEMS,
  LOW_STEMS,
  NEGATION_WORDS,
  POLARITY_BY_WORD,
} from './wordClasses.ts';

const NEGATION_SCOPE_WORD_COUNT = 4;
/** A stem and a word soon after it that together clear a suspect. */
const CLEARING_PHRASES = new Set([
  'cross off',
  'cross out',
  'point away',
  'less likely',
  'move on',
  'off list',
  'off hook',
]);

export interface Token extends Term {
  word: string;
  isContent: boolean;
  isNegated: boolean;
  clauseIndex: number;
  /** 1 for healthy, -1 for faulty, else 0. Negation inverts it. */
  polarity: number;
  /** 1 for high, -1 for low, else 0. Negation inverts it. */
  direction: number;
}

export interface Sentence {
  tokens: Token[];
  /** The content tokens, one per stem. */
  terms: Token[];
  bigrams: ReadonlySet<string>;
  centroid: Float64Array;
  inferences: Inference[];
}

function getPolarity(word: string, stem: string, nextWords: readonly string[]): number {
  const wordPolarity = POLARITY_BY_WORD.get(word);
  if (wordPolarity !== undefined) return wordPolarity;
  if (stem === 'rule') return nextWords.includes('in') ? 0 : 1;
  if (nextWords.some((word) => CLEARING_PHRASES.has(`${stem} ${word}`))) return 1;
  if (nextWords.includes('specification') && /^(in|at|meet|reach)$/.test(stem)) return 1;
  if (nextWords.includes('specification') && /^(out|below|under|abov|over)$/.test(stem)) return -1;
  return Number(HEALTHY_STEMS.has(stem)) - Number(FAULTY_STEMS.has(stem));
}

/** In "solenoid A is open", "a" is a name and no article. */
function isContentWord(word: string, nextWord = '.'): boolean {
  if (word === 'a') return /^(.|and|or|is|was|are|will|has|does)$/.test(nextWord);
  return !FUNCTION_WORDS.has(word);
}

function tagWords(words: readonly string[], lexicon: Lexicon): Token[] {
  let clauseIndex = 0;
  let negationEndIndex = -1;
  return words.map((word, index) => {
    if (CLAUSE_START_WORDS.has(word)) {
      clauseIndex += 1;
      negationEndIndex = -1;
    }
    const isNegated = index <= negationEndIndex;
    const sign = isNegated ? -1 : 1;
    const { stem, weight, vector, relations } = lexicon.getTerm(stemmer(word));
    const polarity = sign * getPolarity(word, stem, words.slice(index + 1, index + 3));
    const direction = sign * (Number(HIGH_STEMS.has(stem)) - Number(LOW_STEMS.has(stem)));

    if (NEGATION_WORDS.has(word)) negationEndIndex = index + NEGATION_SCOPE_WORD_COUNT;
    // In "no leak clears the pump", the negation is spent on "leak".
    else if (polarity !== 0) negationEndIndex = -1;

    const isContent = isContentWord(word, words[index + 1]);
    return {
      word,
      stem,
      weight,
      vector,
      relations,
      isContent,
      isNegated,
      clauseIndex,
      polarity,
      direction,
    };
  });
}

export function parseSentence(words: readonly string[], lexicon: Lexicon): Sentence {
  const tokens = tagWords(words, lexicon);
  const contentTokens = tokens.filter(({ isContent }) => isContent);
  const terms = [...indexBy(contentTokens, ({ stem }) => stem).values()];
  const bigrams = contentTokens
    .slice(1)
    .map(({ stem }, index) => `${contentTokens[index]?.stem} ${stem}`);
  return {
    tokens,
    terms,
    bigrams: new Set(bigrams),
    centroid: getCentroid(terms),
    inferences: findInferences(tokens),
  };
}
