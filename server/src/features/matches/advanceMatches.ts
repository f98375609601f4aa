import { pairSearches } from '@droplight/core/rules/matchmaking';
import {
  applyDeadline,
  applyDisconnects,
  FORFEIT_TIMEOUT_MS,
  mapSeats,
} from '@droplight/core/rules/matchState';
import type { ServerContext } from '../../context.ts';
import { loadMatch } from './loadMatch.ts';
import { getKeys, type MatchRecord } from './matchRecord.ts';
import {
  selectConnectedSearches,
  selectDueMatchIds,
  selectStartableMatchIds,
} from './readQueries.ts';
import { saveMatchState } from './saveMatchState.ts';
import { startMatch, startRankedMatch } from './startMatch.ts';

/** Leaves most of the connection pool free for answers. */
const CONCURRENT_WRITE_COUNT = 3;

/** Applies any due forfeit or deadline. Returns null if the match changed meanwhile. */
export async function applyTimeouts(
  context: ServerContext,
  matchId: string,
): Promise<MatchRecord | null> {
  const match = await loadMatch(context, matchId);
  if (!match) return null;

  const now = context.clock.now();
  const disconnectedAt = mapSeats((seat) => {
    const timestamp = match.players[seat].disconnectedAt;
    return timestamp === null ? null : new Date(timestamp);
  });
  const state = applyDisconnects(match, disconnectedAt, now);
  return saveMatchState(context, match, applyDeadline(state, getKeys(match), now));
}

/**
 * Makes every change that no request triggers: timeouts, pairing and starting. All processes run
 * it, and a write that fails or loses a race is found again by the next run.
 */
export async function advanceMatches(
  context: ServerContext,
  publishMatch: (match: MatchRecord) => void,
): Promise<void> {
  const { db, clock, log } = context;

  async function writeEach<Item>(
    items: Item[],
    write: (context: ServerContext, item: Item) => Promise<MatchRecord | null>,
  ): Promise<void> {
    const sharedIterator = items.values();
    const workers = Array.from({ length: CONCURRENT_WRITE_COUNT }, async () => {
      for (const item of sharedIterator) {
        try {
          const match = await write(context, item);
          if (match) publishMatch(match);
        } catch (error) {
          log.error({ err: error, write: write.name }, 'Match write failed');
        }
      }
    });
    await Promise.all(workers);
  }

  const now = clock.now();
  const forfeitCutoff = new Date(now.getTime() - FORFEIT_TIMEOUT_MS);
  const dueMatches = await selectDueMatchIds(db, { now, forfeitCutoff });
  await writeEach(
    dueMatches.map(({ id }) => id),
    applyTimeouts,
  );

  const searches = await selectConnectedSearches(db, { now });
  await writeEach(pairSearches(searches, now), startRankedMatch);

  const startableMatches = await selectStartableMatchIds(db, { now });
  await writeEach(
    startableMatches.map(({ id }) => id),
    startMatch,
  );
}
