import type { ReviewedStep, RunReview } from './runReview.ts';

const MAX_QUOTATION_LENGTH = 160;

/** Labels and causes are always quoted, which keeps a sentence grammatical with any of them. */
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

/** Quotes a learner's text on one line, truncated, and punctuated so that it can end a sentence. */
export function quoteReason(justification: string): string {
  const text = justification.replace(/\s+/g, ' ');
  const characters = Array.from(text);
  if (characters.length > MAX_QUOTATION_LENGTH) {
    const prefix = characters.slice(0, MAX_QUOTATION_LENGTH).join('');
    return quoteText(`${prefix.replace(/[,.;:]? \S*$/, '')}…`);
  }
  return /[.!?…]$/.test(text) ? quoteText(text) : `${quoteText(text)}.`;
}

/** Returns `step 2 (“Load-test the battery”)`. */
export function nameStep({ index, step }: ReviewedStep): string {
  return `step ${index + 1} (${quoteText(step.label)})`;
}

export function nameSteps(steps: readonly ReviewedStep[]): string {
  return joinPhrases(steps.map(nameStep));
}

export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

export function quoteSkippedPrecautions(
  { scenario }: RunReview,
  { skippedPrecautionIds }: ReviewedStep,
): string {
  const precautions = scenario.steps.filter(({ testId }) => skippedPrecautionIds.includes(testId));
  return quoteAll(precautions.map(({ label }) => label));
}
