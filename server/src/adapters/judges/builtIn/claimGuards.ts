import { countWhere } from '@droplight/core/rules/collections';
import type { ParsedReason } from './parseReason.ts';
import type { Sentence } from './parseSentence.ts';
import { GENERIC_STEMS } from './wordClasses.ts';

const MIN_LIST_WORD_COUNT = 9;
const MIN_LIST_CONTENT_SHARE = 0.9;

function isKeywordList({ tokens }: Sentence): boolean {
  // Shorthand is as dense as a list, but it draws a conclusion: "=" is read as "means".
  if (tokens.some(({ word }) => word === 'means' || word === 'if')) return false;
  const words = tokens.filter(({ word }) => word !== ',' && word !== '.');
  const contentCount = countWhere(words, ({ isContent }) => isContent);
  return (
    words.length >= MIN_LIST_WORD_COUNT && contentCount >= MIN_LIST_CONTENT_SHARE * words.length
  );
}

/** Returns true if the answer has only generic words, apart from a complete copy of the label. */
function isFiller({ answer, question }: ParsedReason): boolean {
  const answerStems = answer.terms.map(({ stem }) => stem);
  const labelStems = question.flatMap(({ terms }) => terms.map(({ stem }) => stem));
  const copiedStems = labelStems.every((stem) => answerStems.includes(stem)) ? labelStems : [];
  return answerStems.every((stem) => GENERIC_STEMS.has(stem) || copiedStems.includes(stem));
}

/** Excludes two kinds of text that match the references' vocabulary without asserting anything. */
export function makesClaim(reason: ParsedReason): boolean {
  return !isKeywordList(reason.answer) && !isFiller(reason);
}
