/** Formats a percentage as "72%", and a missing one as a dash. */
export function formatPercent(percent: number | null): string {
  return percent === null ? '—' : `${percent}%`;
}
