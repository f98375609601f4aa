import { SEARCH_TIMEOUT_MS, SEARCH_WIDENING_MS } from '@droplight/core/rules/matchmaking';
import { afterEach, expect, test } from 'vitest';
import { startTestServer } from '../../../test/harness.ts';
import {
  createPlayer,
  startGame,
  startNewGame,
  waitForStatus,
} from '../../../test/matchPlayers.ts';
import { advanceMatches } from './advanceMatches.ts';
import { loadMatch } from './loadMatch.ts';

const server = await startTestServer();

afterEach(() => server.queryRows(`delete from matches where status = 'waiting'`));

const startSearches = (players) =>
  Promise.all(players.map((player) => player.post('/matches/find')));

async function getStatusAfterSweep(player) {
  await advanceMatches(server.context, () => {});
  return (await player.get('/matches/current')).body.match?.status;
}

test('two searches by one learner are one search', async () => {
  const player = await createPlayer(server);

  const [first, second] = await startSearches([player, player]);

  expect(second.body.id).toBe(first.body.id);
  expect(await getStatusAfterSweep(player)).toBe('waiting');
});

test('21 parallel searches swept by 3 processes make 10 matches with nobody twice', async () => {
  const players = await Promise.all(Array.from({ length: 21 }, () => createPlayer(server)));
  const listPairedIds = () =>
    server.queryRows(
      `select unnest(array[host_id, guest_id]) as id from matches
       where status = 'live' and host_id = any($1)`,
      [players.map(({ profileId }) => profileId)],
    );

  await startSearches(players);
  await Promise.all([1, 2, 3].map(() => advanceMatches(server.context, () => {})));

  await expect.poll(listPairedIds, { timeout: 20_000 }).toHaveLength(20);
  expect(new Set((await listPairedIds()).map(({ id }) => id)).size).toBe(20);
});

test('players 300 apart pair only once the search has widened', async () => {
  const players = [await createPlayer(server), await createPlayer(server, { elo: 1300 })];
  await startSearches(players);
  expect(await getStatusAfterSweep(players[0])).toBe('waiting');

  server.clock.advance(SEARCH_WIDENING_MS);

  expect((await waitForStatus(players[0], 'live')).playerIds).toContain(players[1].profileId);
});

test('a search ends after 60 seconds', async () => {
  const player = await createPlayer(server);
  await startSearches([player]);

  server.clock.advance(SEARCH_TIMEOUT_MS);

  expect((await waitForStatus(player, 'cancelled')).endReason).toBe('expired');
});

test('a learner without a socket is not paired', async () => {
  const player = await createPlayer(server);

  await startSearches([player, await server.signUpLearner()]);

  expect(await getStatusAfterSweep(player)).toBe('waiting');
});

test('cancelling ends a search', async () => {
  const player = await createPlayer(server);
  await startSearches([player]);

  await player.post('/matches/cancel');

  expect((await player.get('/matches/current')).body).toEqual({ match: null });
});

test('a cancel that arrives after pairing does not forfeit the match', async () => {
  const { players } = await startNewGame(server);

  expect((await players[1].post('/matches/cancel')).body.match.status).toBe('live');
});

test.each(['/matches/find', '/matches/code'])('%s is refused during a match', async (path) => {
  const { players } = await startNewGame(server);

  expect((await players[0].post(path)).body.code).toBe('match_in_progress');
});

test('a ranked match uses the target areas that both players share', async () => {
  const { id } = await startGame(server, [
    await createPlayer(server, { targetAreas: ['A1', 'A7'] }),
    await createPlayer(server, { targetAreas: ['A7', 'A8'] }),
  ]);

  const { questions } = await loadMatch(server.context, id);

  expect(questions.map(({ areaCode }) => areaCode)).toEqual(Array(10).fill('A7'));
});

test('searching requires a session', async () => {
  expect((await server.anonymous.post('/matches/find')).status).toBe(401);
});
