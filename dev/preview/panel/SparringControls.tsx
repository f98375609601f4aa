// PLACEHOLDER
export function SparringControls(): null {
  return null;
}
