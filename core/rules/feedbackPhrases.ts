import type { AuthoredStep } from '../authoring/scenarioSchema.ts';
import { joinPhrases, quoteText } from './gradeWording.ts';
import type { ReviewedStep } from './runReview.ts';

const MAX_QUOTATION_LENGTH = 120;
const NUMBER_WORDS = ['no', 'one', 'two', 'three', 'four', 'five', 'six'];

/** Matches text that starts with the pronoun "I", an acronym ("A/C") or a code ("P0420"). */
const FIXED_CAPITAL_PATTERN = /^(I\b|[A-Z][A-Z\d/-])/;

/** Matches what follows a head noun, such as " trapped in the lines" or " too high". */
const POSTMODIFIER_PATTERN =
  /( \w+(ed|ing)| drawn| lost| worn)? (at|between|for|from|in|inside|into|of|on|past|through|to|together|too|under|when|with)( .*)?$/;

const PLURAL_PATTERN = /([^su]s|teeth)$/;
const VOWEL_SOUND_PATTERN = /^(?!uni|use|one)[aeiouAEIO]/;

const UNCOUNTABLE_NOUNS = new Set(
  `air airflow camber carbon caster charge circumference clearance compression conicity
  contamination coolant corrosion damage delivery dirt drag ethanol fluid fuel grease hardware ice
  interference launching leakage lubricant moisture oil output play preload pressure refrigerant
  release resistance runout rust scale sludge thickness timing toe travel tread vacuum variation
  ventilation voltage water wear wiring`.split(/\s+/),
);

export function uncapitalizeText(text: string): string {
  return FIXED_CAPITAL_PATTERN.test(text) ? text : text.charAt(0).toLowerCase() + text.slice(1);
}

/**
 * Returns an imperative `label` as a bare infinitive, which needs no conjugation. A label can
 * contain commas and several verbs, so the result must end its sentence.
 */
export function formatAction({ label }: Pick<AuthoredStep, 'label'>): string {
  return uncapitalizeText(label).replace(/\.$/, '');
}

/** Returns the noun phrase `cause` with the article that its head noun needs, if any. */
export function formatCause(cause: string): string {
  const phrase = uncapitalizeText(cause);
  if (phrase.startsWith('wrong ')) return `the ${phrase}`;
  if (/^(an?|the|no) /.test(phrase)) return phrase;

  const headNoun = phrase.replace(POSTMODIFIER_PATTERN, '').split(' ').at(-1) ?? '';
  if (PLURAL_PATTERN.test(headNoun) || UNCOUNTABLE_NOUNS.has(headNoun)) return phrase;
  return VOWEL_SOUND_PATTERN.test(phrase) ? `an ${phrase}` : `a ${phrase}`;
}

export function spellNumber(count: number): string {
  return NUMBER_WORDS[count] ?? String(count);
}

export function formatStepNumber({ index }: ReviewedStep): string {
  return `step ${index + 1}`;
}

/** Returns "step 2" or "steps 2 and 3". */
export function formatStepNumbers(steps: readonly ReviewedStep[]): string {
  const numbers = joinPhrases(steps.map(({ index }) => String(index + 1)));
  return steps.length === 1 ? `step ${numbers}` : `steps ${numbers}`;
}

/** Quotes a learner's text on one line, truncated, and punctuated so that it can end a sentence. */
export function quoteReason(justification: string): string {
  // The app finds the quotation by its curly marks, so none may appear inside it.
  const text = justification.replace(/\s+/g, ' ').replace(/[“”]/g, '"');
  const characters = Array.from(text);
  if (characters.length > MAX_QUOTATION_LENGTH) {
    const prefix = characters.slice(0, MAX_QUOTATION_LENGTH).join('');
    return quoteText(`${prefix.replace(/[,.;:]? \S*$/, '')}…`);
  }
  return /[.!?…]$/.test(text) ? quoteText(text) : `${quoteText(text)}.`;
}
