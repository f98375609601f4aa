import { randomInt } from 'node:crypto';
import type { Match } from '@droplight/core/contract/matches';
import { isMatchActive } from '@droplight/core/rules/matchState';
import { SECOND_MS } from '@droplight/core/rules/time';
import { selectConnectedSearches } from '@droplight/server/features/matches/readQueries';
import { createLearner } from '../seed/createLearner.ts';
import { setRating } from '../seed/ratings.ts';
import type { DevServer } from '../server/startDevServer.ts';
import { MatchClient } from './matchClient.ts';

const PROFILE = { email: 'sparring@example.com', displayName: 'Sparring Partner' };
const MIN_ANSWER_DELAY_MS = 2 * SECOND_MS;
const MAX_ANSWER_DELAY_MS = 6 * SECOND_MS;

/** Guesses each round after a few seconds, and disconnects when the match ends. */
function playMatch(client: MatchClient): void {
  let lastRoundIndex = -1;
  client.on('snapshot', (match) => {
    if (!isMatchActive(match)) return void client.close();
    const { round } = match;
    if (!round || round.index === lastRoundIndex) return;
    lastRoundIndex = round.index;
    setTimeout(
      () => client.sendAnswer(round.index, randomInt(round.question.options.length)),
      randomInt(MIN_ANSWER_DELAY_MS, MAX_ANSWER_DELAY_MS),
    ).unref();
  });
}

/** Keeps the opponent inside the search window, however often it has lost. */
async function copySearcherRating({ context }: DevServer, profileId: string): Promise<void> {
  const [search] = await selectConnectedSearches(context.db, { now: context.clock.now() });
  if (search) await setRating(context, profileId, { elo: search.elo });
}

/** Enters a match as an ordinary learner, by posting `body` to `path`, and plays it. */
export async function startSparring(
  server: DevServer,
  path: string,
  body: unknown,
): Promise<Match> {
  const { profileId, tokens } = await createLearner(server.context, PROFILE);
  const { sessionToken } = tokens;
  await copySearcherRating(server, profileId);

  const response = await fetch(server.url + path, {
    method: 'POST',
    headers: { authorization: `Bearer ${sessionToken}`, 'content-type': 'application/json' },
    body: JSON.stringify(body),
  });
  const reply = (await response.json()) as Match & { message?: string };
  if (!response.ok) throw new Error(reply.message);

  playMatch(await MatchClient.connect(server.url, sessionToken));
  return reply;
}
