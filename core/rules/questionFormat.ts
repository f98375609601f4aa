import { countWords } from './text.ts';

export const QUESTION_POOLS = ['exam', 'practice', 'card'] as const;
export type QuestionPool = (typeof QUESTION_POOLS)[number];

export const QUESTION_FORMATS = ['direct', 'completion', 'technicians', 'except', 'least'] as const;
export type QuestionFormat = (typeof QUESTION_FORMATS)[number];

export const OPTION_LETTERS = ['A', 'B', 'C', 'D'] as const;
export const TECHNICIAN_OPTIONS = ['A only', 'B only', 'Both A and B', 'Neither A nor B'] as const;

const MAX_MATCH_QUESTION_WORDS = 45;
const TECHNICIAN_STEM_PATTERN =
  /^([\s\S]*?)Technician A (says[\s\S]+?)Technician B (says[\s\S]+?)((?:Who|Which technician) is (?:right|correct)\?)$/;

export interface TechnicianStem {
  context: string;
  claimA: string;
  claimB: string;
  closingQuestion: string;
}

/** Splits a Technician A/B stem into its parts, or returns null if `stem` has another form. */
export function parseTechnicianStem(stem: string): TechnicianStem | null {
  const match = TECHNICIAN_STEM_PATTERN.exec(stem);
  if (!match) return null;
  const [, context = '', claimA = '', claimB = '', closingQuestion = ''] = match;
  return { context: context.trim(), claimA: claimA.trim(), claimB: claimB.trim(), closingQuestion };
}

/** Returns whether a question can be read within one match round. */
export function isMatchEligible(question: {
  stem: string;
  options: readonly string[];
  figure?: unknown;
}): boolean {
  const wordCount = countWords([question.stem, ...question.options].join(' '));
  return !question.figure && wordCount <= MAX_MATCH_QUESTION_WORDS;
}
