import { MINUTE_MS } from './time.ts';

export const MATCH_CODE_LENGTH = 6;
export const MATCH_CODE_LIFETIME_MS = 10 * MINUTE_MS;

// Omits 0, O, 1 and I, which are easy to confuse.
const CODE_ALPHABET = '23456789ABCDEFGHJKLMNPQRSTUVWXYZ';

/** `getRandomIndex` must return an integer in [0, `length`). */
export function generateMatchCode(getRandomIndex: (length: number) => number): string {
  return Array.from({ length: MATCH_CODE_LENGTH }, () =>
    CODE_ALPHABET.charAt(getRandomIndex(CODE_ALPHABET.length)),
  ).join('');
}

export function normalizeMatchCode(text: string): string {
  return text.replace(/\s/g, '').toUpperCase();
}

export function getMatchCodeError(text: string): string | null {
  const code = normalizeMatchCode(text);
  if (code.length !== MATCH_CODE_LENGTH) return `A code has ${MATCH_CODE_LENGTH} characters.`;
  const isValid = Array.from(code).every((character) => CODE_ALPHABET.includes(character));
  return isValid ? null : 'Codes use letters and digits, but never 0, O, 1 or I.';
}
