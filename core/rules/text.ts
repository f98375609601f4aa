// With the `u` flag, the surrogate range matches only unpaired surrogates.
const UNSTORABLE_CHARACTERS = /[\0\uD800-\uDFFF]/gu;

/** Trims `text` and removes NUL and lone surrogates, which PostgreSQL cannot store. */
export function normalizeText(text: string): string {
  return text.replace(UNSTORABLE_CHARACTERS, '').trim();
}

/** Returns the number of code points in `text` after normalization. */
export function countCharacters(text: string): number {
  return Array.from(normalizeText(text)).length;
}

export function countWords(text: string): number {
  return text.split(/\s+/).filter(Boolean).length;
}

/** Returns "1 card" or "2 cards". Hermes has no `Intl.PluralRules`. */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count} ${count === 1 ? singular : plural}`;
}
