// PLACEHOLDER
export function DeckPickerScreen(): null {
  return null;
}
