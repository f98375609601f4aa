import { SECOND_MS } from '@droplight/core/rules/time';
import { expect, onTestFinished, test } from 'vitest';
import { startDevServer } from '../../../../../dev/server/startDevServer.ts';
import { startServerProcess } from '../../../../../dev/server/startServerProcess.ts';
import { startTestServer } from '../../../../test/harness.ts';
import {
  connectPlayer,
  createPlayer,
  finishGame,
  getRating,
  playRounds,
  startGame,
  startNewGame,
  waitForOpponentDisconnect,
  waitForRound,
  waitForStatus,
} from '../../../../test/matchPlayers.ts';

const server = await startTestServer({ logLevel: 'error' });
const PROCESS_TEST_OPTIONS = { timeout: 180_000 };

async function startKillableServer() {
  const serverProcess = await startServerProcess(server.databaseUrl);
  onTestFinished(() => serverProcess.kill());
  return serverProcess;
}

async function startGameAcross(hostServer, guestServer) {
  return startGame(server, [
    await createPlayer(server, { serverUrl: hostServer.url }),
    await createPlayer(server, { serverUrl: guestServer.url }),
  ]);
}

/** Starts a game whose host is on a second server, and stops that server. */
async function startInterruptedGame() {
  const hostServer = await startDevServer({ databaseUrl: server.databaseUrl, port: 0 });
  try {
    return await startGameAcross(hostServer, server);
  } finally {
    await hostServer.stop();
  }
}

async function backdateLease({ profileId }, ageMs) {
  await server.queryRows(
    `update process_leases set renewed_at = now() - $2 * interval '1 millisecond'
     where process_id = (select process_id from match_connections where profile_id = $1)`,
    [profileId, ageMs],
  );
}

/** Plays three rounds, and the host's half of the fourth. */
async function playIntoFourthRound(game) {
  const [host] = game.players;
  await playRounds(game, [10, 6], 3);
  await waitForRound(host, 3);
  host.client.sendAnswer(3, game.keys[3]);
  await host.client.waitForMatch(({ round }) => round.chosenIndex !== null);
}

test(
  'killing one of two processes loses no answer and rates once',
  PROCESS_TEST_OPTIONS,
  async () => {
    const [killed, survivor] = await Promise.all([startKillableServer(), startKillableServer()]);
    const game = await startGameAcross(killed, survivor);
    const [host] = game.players;
    await playIntoFourthRound(game);

    await killed.kill();
    await connectPlayer(host, survivor.url);

    expect(host.client.match.round).toMatchObject({ index: 3, chosenIndex: game.keys[3] });
    expect((await finishGame(game, [10, 6])).scores).toEqual([10, 6]);
    expect(await Promise.all(game.players.map(getRating))).toMatchObject([
      { elo: 1016, matches: 1 },
      { elo: 984, matches: 1 },
    ]);
  },
);

test("restarting both players' server in round 4 forfeits nobody", async () => {
  const options = { databaseUrl: server.databaseUrl, port: 0 };
  const original = await startDevServer(options);
  const game = await startGameAcross(original, original);
  await playIntoFourthRound(game);

  await original.stop();
  const restarted = await startDevServer(options);
  onTestFinished(() => restarted.stop());
  for (const player of game.players) await connectPlayer(player, restarted.url);

  expect(await finishGame(game, [10, 6])).toMatchObject({
    endReason: 'completed',
    scores: [10, 6],
  });
});

test('a round whose deadline passes during a short outage stays open', async () => {
  const [host, guest] = (await startInterruptedGame()).players;

  await server.queryRows(
    `with match as (update matches set deadline_at = now() - interval '5 seconds' where id = $2)
     update process_leases set renewed_at = now() - interval '20 seconds'
     where process_id = (select process_id from match_connections where profile_id = $1)`,
    [host.profileId, host.client.match.id],
  );

  const match = await waitForOpponentDisconnect(guest);
  expect(match).toMatchObject({ phase: 'question', round: { index: 0 } });
  expect(Date.parse(match.deadlineAt)).toBeGreaterThan(server.clock.now().getTime());
});

test('an outage of more than 30 seconds cancels the match, unrated', async () => {
  const [host, guest] = (await startInterruptedGame()).players;

  await backdateLease(host, 31 * SECOND_MS);

  expect((await waitForStatus(guest, 'cancelled')).endReason).toBe('server_fault');
  expect(await getRating(host)).toMatchObject({ elo: 1000, matches: 0 });
});

test('a running process that lost its lease keeps its players connected', async () => {
  const [host] = (await startNewGame(server)).players;
  const { version } = host.client.match;

  await backdateLease(host, 10 * SECOND_MS);

  const match = await host.client.waitForMatch((match) => match.version > version);
  expect(match.players).toMatchObject([{ isConnected: true }, { isConnected: true }]);
});

test('a change made while LISTEN was down is delivered when it reconnects', async () => {
  const { id, players } = await startNewGame(server);
  await server.queryRows(`update matches set choices = '[{}, {"0": 2}]' where id = $1`, [id]);

  await server.queryRows(
    `select pg_terminate_backend(pid) from pg_stat_activity
     where datname = current_database() and query ~ '^(listen "matches_|select pg_notify)'`,
  );

  const match = await players[0].client.waitForMatch((match) => match.players[1].hasAnswered);
  expect(match.phase).toBe('question');
});
