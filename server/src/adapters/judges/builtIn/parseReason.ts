import { LRUCache } from 'lru-cache';
import type { ReasonTarget, WrittenReason } from '../../../features/grading/reasoningJudge.ts';
import type { Lexicon } from './lexicon.ts';
import { parseSentence, type Sentence } from './parseSentence.ts';
import { buildSpellingIndex, repairSpelling } from './spelling.ts';
import { splitWords } from './splitWords.ts';

const MAX_CACHED_SENTENCES = 4000;
const MAX_ANSWER_WORDS = 120;

export interface ParsedReason {
  answer: Sentence;
  question: Sentence[];
  references: Sentence[];
  misconceptions: Sentence[];
  finding: Sentence[];
  context: Sentence[];
  testedCauses: Sentence[];
  untestedCauses: Sentence[];
  rubricNotes: Sentence[];
  /** The label and references of each other test. */
  otherTests: Sentence[][];
}

export type ReasonParser = (reason: WrittenReason) => ParsedReason;

/** Creates a parser that caches the sentences of cases. Answers are never cached. */
export function createReasonParser(lexicon: Lexicon): ReasonParser {
  const cache = new LRUCache<string, Sentence>({
    max: MAX_CACHED_SENTENCES,
    memoMethod: (text): Sentence => parseSentence(splitWords(text), lexicon),
  });

  function parseTexts(texts: readonly string[]): Sentence[] {
    return texts.filter((text) => text !== '').map((text) => cache.memo(text));
  }

  function parseTarget({ question, references }: ReasonTarget): Sentence[] {
    return parseTexts([question, ...references]);
  }

  function parseAnswer(reason: WrittenReason): Sentence {
    const caseSentences = [
      ...parseTarget(reason),
      ...parseTexts([...reason.misconceptions, ...reason.context]),
    ];
    const caseWords = new Set(
      caseSentences.flatMap(({ tokens }) => tokens.map(({ word }) => word)),
    );
    const indexes = [buildSpellingIndex([...caseWords]), lexicon.spellingIndex];
    const words = splitWords(reason.answer).slice(0, MAX_ANSWER_WORDS);
    return parseSentence(repairSpelling(words, indexes), lexicon);
  }

  function parseReason(reason: WrittenReason): ParsedReason {
    return {
      answer: parseAnswer(reason),
      question: parseTexts([reason.question]),
      references: parseTexts(reason.references),
      misconceptions: parseTexts(reason.misconceptions),
      finding: parseTexts([reason.finding]),
      context: parseTexts(reason.context),
      testedCauses: parseTexts(reason.testedCauses),
      untestedCauses: parseTexts(reason.untestedCauses),
      rubricNotes: parseTexts(reason.rubricNotes.split(/(?<=\.) /)),
      otherTests: reason.otherTests.map(parseTarget),
    };
  }

  return parseReason;
}
