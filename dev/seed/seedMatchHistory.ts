import type { SeatPair } from '@droplight/core/rules/matchState';
import { DAY_MS } from '@droplight/core/rules/time';
import type { ServerContext } from '@droplight/server/context';
import { completeRankedMatch } from './completeRankedMatch.ts';
import type { SeedLearners } from './seedLogins.ts';
import { shiftClock } from './shiftClock.ts';

type LoginName = keyof SeedLearners;
type PastMatch = [daysAgo: number, host: LoginName, guest: LoginName, scores: SeatPair<number>];

// The three ratings end within 100 of each other, so any two of these logins pair at once.
const PAST_MATCHES: PastMatch[] = [
  [21, 'regular', 'rival', [5, 7]],
  [19, 'pro', 'rival', [8, 6]],
  [14, 'regular', 'pro', [6, 8]],
  [10, 'rival', 'pro', [7, 7]],
  [8, 'rival', 'regular', [6, 7]],
  [6, 'pro', 'rival', [9, 7]],
  [4, 'regular', 'rival', [7, 7]],
  [1, 'regular', 'pro', [9, 8]],
];

export async function seedMatchHistory(
  context: ServerContext,
  learners: SeedLearners,
): Promise<void> {
  for (const [daysAgo, host, guest, scores] of PAST_MATCHES) {
    const pastContext = shiftClock(context, -daysAgo * DAY_MS);
    await completeRankedMatch(pastContext, [learners[host], learners[guest]], scores);
  }
}
