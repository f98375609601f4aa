/** Undoes what word processors change unasked: no-break spaces, curly quotes, dashes, ellipses. */
export function foldTypography(text: string): string {
  return text
    .normalize('NFC')
    .replace(/[\u00A0\u202F]/g, ' ')
    .replace(/[‘’]/g, "'")
    .replace(/[“”]/g, '"')
    .replace(/[–—]/g, '-')
    .replaceAll('…', '...');
}

/** Reduces `text` to a form in which typography, letter case and spacing do not matter. */
export function foldText(text: string): string {
  return foldTypography(text).toLowerCase().replace(/\s+/g, ' ');
}
