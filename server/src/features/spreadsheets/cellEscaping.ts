const FORMULA_PATTERN = /^'*[=+\-@]/;
// Text that a spreadsheet would turn into a number, date, time or boolean: 0.10, 1/2, 3:1, TRUE.
const CONVERTIBLE_PATTERN = /^'*([$(.]?\d[\d\s.,:/%)e+-]*|true|false)$/i;
const PLAIN_INTEGER_PATTERN = /^[1-9]\d{0,8}$/;

function needsEscape(text: string): boolean {
  if (PLAIN_INTEGER_PATTERN.test(text)) return false;
  return FORMULA_PATTERN.test(text) || CONVERTIBLE_PATTERN.test(text);
}

/** Prefixes an apostrophe to text that a spreadsheet would evaluate or convert. */
export function escapeCell(text: string): string {
  return needsEscape(text) ? `'${text}` : text;
}

/** The inverse of `escapeCell`. */
export function unescapeCell(text: string): string {
  return text.startsWith("'") && needsEscape(text.slice(1)) ? text.slice(1) : text;
}
