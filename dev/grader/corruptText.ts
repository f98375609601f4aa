import { shuffleItems } from '@droplight/core/rules/collections';
import { splitWords } from '@droplight/server/adapters/judges/builtIn/splitWords';
import {
  ANTONYM_PAIRS,
  FUNCTION_WORDS,
  NEGATION_WORDS,
} from '@droplight/server/adapters/judges/builtIn/wordClasses';
import { pickItem, type Random } from './random.ts';

const NEGATABLE_VERBS = new Set(['is', 'are', 'can', 'would', 'will', 'should', 'must', 'could']);
const THIRD_PERSON_VERB_PATTERN = /^(cause|add|need|make|let|keep|show|tell|affect|mean|give)s$/;
const OMITTED_WORDS = new Set(['a', 'an', 'the', 'i', 'is', 'are', 'that', ',', '.']);
/** "See if it is loose" stays sound when "loose" becomes "tight". */
const OPEN_QUESTION_PATTERN = /\b(whether|see if|check|look|make sure|find out|verify|or)\b/i;

const GENERIC_WORD_PATTERN =
  /^(check|test|rule|show|tell|mean|prove|point|know|find|look|need|cause|explain|clear|first|before|good|bad|fine|problem|quick|work)(s|d|ed|ing)?$/;
const VAGUE_PHRASES = [
  'it',
  'this',
  'that',
  'something',
  'things',
  'the problem',
  'the part',
  'the issue',
  'bad',
  'wrong',
];
const PURPOSE_PATTERN =
  /^(Verify|Confirm|Duplicate|Reproduce|Rule out|Check for|Look for|Make sure|See if)( [\w-]+){2,}?(?=[,.]| and | before | so | because )/;
const WORD_OMISSION_SHARE = 0.1;
const OPENINGS = ['', '', '', 'because', 'because', 'i think', 'since', 'well'];

const CONCLUSION_REVERSALS: readonly (readonly [RegExp, readonly string[]])[] = [
  [
    /(?<=\w )(rules out|clears|eliminates)\b/,
    ['points to', 'proves', 'confirms', 'condemns', 'means'],
  ],
  [/(?<=\b(?:can|would|I) )(rule out|clear|eliminate)\b/, ['blame', 'condemn', 'confirm']],
  [/\b(ruled out|cleared|eliminated)\b/, ['confirmed', 'the cause', 'the problem', 'at fault']],
  [/(?<=\w )(points? (to|at)|condemns?)\b/, ['rules out', 'clears', 'eliminates']],
  [
    /(?<=(?:\b[Ii]f .*,|=|\bmeans?|\bproves?) .*)\b(fine|good|ok|okay|healthy|working)\b/,
    ['bad', 'faulty', 'worn', 'the problem', 'failing'],
  ],
  [
    /(?<=(?:\b[Ii]f .*,|=|\bmeans?|\bproves?) .*)\b(bad|faulty|worn|leaking|weak|restricted|plugged|slipping|sticking|bent|cracked|broken|loose)\b/,
    ['good', 'fine', 'ok', 'healthy', 'not $1'],
  ],
];

function listOpposites(word: string, nextWord: string | undefined): string[] {
  if (word === 'not') return [''];
  if (THIRD_PERSON_VERB_PATTERN.test(word)) return [`does not ${word}`, `never ${word}`];
  if (NEGATABLE_VERBS.has(word) && nextWord !== 'not') return [`${word} not`];
  return ANTONYM_PAIRS.filter((pair) => pair.includes(word)).flatMap((pair) =>
    pair.filter((other) => other !== word),
  );
}

/** Reverses a claim by one negation or antonym. Returns null if `text` offers neither. */
export function reverseClaim(text: string, random: Random): string | null {
  if (OPEN_QUESTION_PATTERN.test(text)) return null;
  const words = splitWords(text);
  const variants = words.flatMap((word, index) =>
    listOpposites(word, words[index + 1]).map((opposite) => words.with(index, opposite).join(' ')),
  );
  return pickItem(variants, random) ?? null;
}

/** Turns a conclusion that clears a part into one that blames it, or the reverse. Null if there is none. */
export function reverseConclusion(text: string, random: Random): string | null {
  const reversal = CONCLUSION_REVERSALS.find(([pattern]) => pattern.test(text));
  return reversal ? text.replace(reversal[0], pickItem(reversal[1], random) ?? '') : null;
}

/** Changes the wording slightly and keeps the meaning. */
export function rewordText(text: string, random: Random): string {
  const words = splitWords(text).filter(
    (word) => NEGATION_WORDS.has(word) || random() > WORD_OMISSION_SHARE,
  );
  return `${pickItem(OPENINGS, random)} ${words.join(' ')}`;
}

/** Returns the first few words of a statement, which make no claim. Null for a statement of purpose. */
export function truncateText(text: string, random: Random): string | null {
  if (!/^(A|An|The|If) /.test(text)) return null;
  const words = splitWords(text);
  return words.slice(0, 2 + (random() * words.length) / 4).join(' ');
}

/** Shortens "Verify the complaint and see…" to "Verify the complaint", which is still sound. */
export function extractPurpose(text: string): string | null {
  return PURPOSE_PATTERN.exec(text)?.[0] ?? null;
}

/** Replaces every specific phrase with a vague one and keeps the shape of the sentence. */
export function removeSpecifics(text: string, random: Random): string {
  return splitWords(text)
    .map((word) => (FUNCTION_WORDS.has(word) || GENERIC_WORD_PATTERN.test(word) ? word : '_'))
    .join(' ')
    .replace(/(\b(the|an?) )?_( _)*/g, () => pickItem(VAGUE_PHRASES, random) ?? '');
}

export function listKeywords(texts: readonly string[], count: number, random: Random): string[] {
  const keywords = new Set(texts.flatMap(splitWords).filter((word) => !FUNCTION_WORDS.has(word)));
  return shuffleItems([...keywords], random).slice(0, count);
}

/** Removes articles and punctuation, as a hurried typist would. */
export function abbreviateText(text: string): string {
  return splitWords(text)
    .filter((word) => !OMITTED_WORDS.has(word))
    .join(' ');
}
