import { once } from 'node:events';
import { SOCKET_CLOSE_CODES } from '@droplight/core/rules/matchProtocol';
import { FORFEIT_TIMEOUT_MS } from '@droplight/core/rules/matchState';
import { SECOND_MS } from '@droplight/core/rules/time';
import { expect, test } from 'vitest';
import { MatchClient } from '../../../../../dev/sparring/matchClient.ts';
import { startTestServer } from '../../../../test/harness.ts';
import {
  connectPlayer,
  createPlayer,
  getRating,
  playRounds,
  startNewGame,
  waitForOpponentDisconnect,
  waitForRound,
  waitForStatus,
} from '../../../../test/matchPlayers.ts';
import { applyTimeouts } from '../advanceMatches.ts';

const server = await startTestServer();
const MESSAGE_TOO_BIG = 1009;

async function disconnectHost({ players }) {
  await players[0].client.close();
  await waitForOpponentDisconnect(players[1]);
}

test.each([
  ['a wrong token', '{"type":"authenticate","sessionToken":"x"}', SOCKET_CLOSE_CODES.unauthorized],
  ['a message before authentication', '{"type":"heartbeat"}', SOCKET_CLOSE_CODES.unauthorized],
  ['malformed JSON', '{"type"', SOCKET_CLOSE_CODES.invalidMessage],
  ['an unknown message type', '{"type":"win"}', SOCKET_CLOSE_CODES.invalidMessage],
  ['an oversized message', ' '.repeat(2000), MESSAGE_TOO_BIG],
])('%s closes the socket', async (_name, text, expectedCode) => {
  const client = new MatchClient(server.url);
  await once(client.socket, 'open');

  client.socket.send(text);

  expect(await client.waitForClose()).toBe(expectedCode);
});

test('too many messages close the socket', async () => {
  const { client } = await createPlayer(server);

  for (let count = 0; count < 70; count += 1) client.sendMessage({ type: 'heartbeat' });

  expect(await client.waitForClose()).toBe(SOCKET_CLOSE_CODES.rateLimited);
});

test("a learner's newer socket replaces the older one", async () => {
  const player = await createPlayer(server);
  const olderClient = player.client;

  await connectPlayer(player, server.url);

  expect(await olderClient.waitForClose()).toBe(SOCKET_CLOSE_CODES.replaced);
});

test('a socket cannot answer after its session has ended', async () => {
  const [host] = (await startNewGame(server)).players;
  await host.post('/auth/sign-out');

  host.client.sendAnswer(0, 0);

  expect(await host.client.waitForClose()).toBe(SOCKET_CLOSE_CODES.unauthorized);
});

test("a socket cannot answer in another learner's match", async () => {
  const { id } = await startNewGame(server);
  const { client } = await createPlayer(server);

  client.sendMessage({ type: 'answer', matchId: id, roundIndex: 0, chosenIndex: 0 });

  expect(await client.waitForClose()).toBe(SOCKET_CLOSE_CODES.unauthorized);
});

test("a socket is not sent another learner's match", async () => {
  const { id } = await startNewGame(server);
  const { tokens } = await server.signUpLearner();

  const client = await MatchClient.connect(server.url, tokens.sessionToken, id);

  expect(client.match).toBeNull();
});

test('a reconnect gets the whole state', async () => {
  const game = await startNewGame(server);
  const [host] = game.players;
  await playRounds(game, [2, 1], 2);
  const { deadlineAt } = await waitForRound(host, 2);

  await disconnectHost(game);
  await connectPlayer(host, server.url);

  expect(host.client.match).toMatchObject({ scores: [2, 1], round: { index: 2 }, deadlineAt });
});

test('an answer sent three times across two reconnects scores once', async () => {
  const { players, keys } = await startNewGame(server);
  const [host, guest] = players;

  host.client.sendAnswer(0, keys[0]);
  for (let reconnectCount = 0; reconnectCount < 2; reconnectCount += 1) {
    await connectPlayer(host, server.url);
    host.client.sendAnswer(0, keys[0]);
  }
  guest.client.sendAnswer(0, keys[0]);

  expect((await waitForRound(host, 0, 'reveal')).scores).toEqual([1, 1]);
});

test('a player disconnected for more than 30 seconds forfeits', async () => {
  const game = await startNewGame(server);
  await disconnectHost(game);

  server.clock.advance(FORFEIT_TIMEOUT_MS);

  expect(await waitForStatus(game.players[1], 'finished')).toMatchObject({
    endReason: 'disconnected',
    winnerSeat: 1,
    eloDelta: [-16, 16],
  });
});

test('reconnecting within 30 seconds clears the forfeit timeout', async () => {
  const game = await startNewGame(server);
  await disconnectHost(game);
  server.clock.advance(20 * SECOND_MS);

  await connectPlayer(game.players[0], server.url);
  server.clock.advance(20 * SECOND_MS);
  await applyTimeouts(server.context, game.id);

  expect((await game.players[0].get(`/matches/${game.id}`)).body.status).toBe('live');
});

test('a player who returns after forfeiting is sent the result', async () => {
  const game = await startNewGame(server);
  const [host, guest] = game.players;
  await disconnectHost(game);
  server.clock.advance(FORFEIT_TIMEOUT_MS);
  await waitForStatus(guest, 'finished');

  await connectPlayer(host, server.url);

  expect(host.client.match).toMatchObject({ id: game.id, endReason: 'disconnected' });
});

test('a match that both players leave is cancelled and unrated', async () => {
  const { id, players } = await startNewGame(server);
  const pollMatch = () =>
    expect.poll(async () => (await players[0].get(`/matches/${id}`)).body, { timeout: 20_000 });
  await Promise.all(players.map(({ client }) => client.close()));
  await pollMatch().toMatchObject({ players: [{ isConnected: false }, { isConnected: false }] });

  server.clock.advance(FORFEIT_TIMEOUT_MS);

  await pollMatch().toMatchObject({ status: 'cancelled', endReason: 'both_disconnected' });
  expect(await getRating(players[0])).toMatchObject({ elo: 1000, matches: 0 });
});

test('the forfeit timeout of a silent socket counts from its first missed heartbeat', async () => {
  const { id, players } = await startNewGame(server);
  players[0].client.sendMessage = () => {};
  await waitForOpponentDisconnect(players[1]);

  // The server drops the socket 7 seconds after the first missed heartbeat.
  server.clock.advance(FORFEIT_TIMEOUT_MS - 7 * SECOND_MS);
  await applyTimeouts(server.context, id);

  expect((await players[1].get(`/matches/${id}`)).body.endReason).toBe('disconnected');
});
