import type { ScorePoint } from '@droplight/core/contract/progress';

/** Compares the last two full tests in `scores`, which is sorted oldest first. */
export function formatFullTestTrend(scores: readonly ScorePoint[]): string {
  const [latestPct, previousPct] = scores
    .filter(({ kind }) => kind === 'full')
    .map(({ scorePct }) => scorePct)
    .reverse();
  if (latestPct === undefined) return 'No full test yet';
  const latestText = `Latest full test: ${latestPct}%`;
  if (previousPct === undefined || previousPct === latestPct) return latestText;
  return `${latestText}, ${latestPct > previousPct ? 'up' : 'down'} from ${previousPct}%`;
}
