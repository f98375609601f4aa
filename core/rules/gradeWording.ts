export function quoteText(text: string): string {
  return `“${text}”`;
}

/** Returns "a", "a and b" or "a, b and c". */
export function joinPhrases(phrases: readonly string[]): string {
  if (phrases.length <= 2) return phrases.join(' and ');
  return `${phrases.slice(0, -1).join(', ')} and ${phrases.at(-1)}`;
}

export function quoteAll(texts: readonly string[]): string {
  return joinPhrases(texts.map(quoteText));
}

export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}
