import { PHASE_DURATIONS_MS } from '@droplight/core/rules/matchState';
import { expect, test } from 'vitest';
import { startTestServer } from '../../../test/harness.ts';
import {
  finishGame,
  getRating,
  getWrongIndex,
  playRounds,
  startNewGame,
  waitForRound,
  waitForStatus,
} from '../../../test/matchPlayers.ts';

const server = await startTestServer({ logLevel: 'fatal' });

test('a ranked match between two new players ends at 1016 and 984', async () => {
  const game = await startNewGame(server);
  const [winner, loser] = game.players;

  const match = await finishGame(game, [7, 4]);

  expect(match).toMatchObject({ scores: [7, 4], winnerId: winner.profileId, eloDelta: [16, -16] });
  expect(await getRating(winner)).toMatchObject({ elo: 1016, matches: 1, wins: 1 });
  expect(await getRating(loser)).toMatchObject({ elo: 984, matches: 1, wins: 0 });
});

test('equal scores are a draw that counts as a ranked match', async () => {
  const game = await startNewGame(server);

  const match = await finishGame(game, [6, 6]);

  expect(match).toMatchObject({ winnerId: null, winnerSeat: null, eloDelta: [0, 0] });
  expect(await getRating(game.players[0])).toMatchObject({ elo: 1000, matches: 1, wins: 0 });
});

test('a friend match changes no rating', async () => {
  const { id, players } = await startNewGame(server, 'friend');

  const { body: match } = await players[1].post(`/matches/${id}/quit`);

  expect(match).toMatchObject({ status: 'finished', eloDelta: [0, 0] });
  expect(await getRating(players[0])).toMatchObject({ elo: 1000, matches: 0, rank: null });
});

test('events are named after what changed', async () => {
  const { id, players } = await startNewGame(server);
  const [host, guest] = players;

  host.client.sendAnswer(0, 0);
  await guest.client.waitForMatch((match) => match.players[0].hasAnswered);
  await guest.post(`/matches/${id}/quit`);
  await Promise.all(players.map((player) => waitForStatus(player, 'finished')));

  const opening = ['ready', 'match.waiting', 'match.found', 'question'];
  expect(host.client.eventTypes).toEqual([...opening, 'answer', 'finished']);
  expect(guest.client.eventTypes).toEqual([...opening, 'opponent.progress', 'finished']);
});

test('until a round closes, progress says only that the opponent has answered', async () => {
  const { players, keys } = await startNewGame(server);

  players[0].client.sendAnswer(0, keys[0]);
  const match = await players[1].client.waitForMatch((match) => match.players[0].hasAnswered);

  expect(match.scores).toEqual([0, 0]);
  expect(match.players[0].results).toEqual([]);
  expect(match.round).toMatchObject({ chosenIndex: null, correctIndex: null });
});

test('reading a live match reveals no key and no later question', async () => {
  const { id, players } = await startNewGame(server);

  const { body } = await players[0].get(`/matches/${id}`);

  expect(body.questionIds).toHaveLength(1);
  expect(JSON.stringify(body)).not.toMatch(/explanation|"correctIndex":\d/);
});

test('the first answer stands', async () => {
  const { players, keys } = await startNewGame(server);

  players[0].client.sendAnswer(0, getWrongIndex(keys[0]));
  players[0].client.sendAnswer(0, keys[0]);
  players[1].client.sendAnswer(0, keys[0]);

  expect((await waitForRound(players[0], 0, 'reveal')).scores).toEqual([0, 1]);
});

test('a round closes after 20 seconds and shows its key', async () => {
  const { players, keys } = await startNewGame(server);

  server.clock.advance(PHASE_DURATIONS_MS.question);

  const { round } = await waitForRound(players[0], 0, 'reveal');
  expect(round).toMatchObject({ chosenIndex: null, correctIndex: keys[0] });
});

test('quitting is a loss, even when ahead', async () => {
  const game = await startNewGame(server);
  await playRounds(game, [1, 0], 1);

  const { body } = await game.players[0].post(`/matches/${game.id}/quit`);

  expect(body).toMatchObject({ scores: [1, 0], winnerSeat: 1, endReason: 'quit' });
});

test('parallel quits rate the match once', async () => {
  const { id, players } = await startNewGame(server);

  await Promise.all([...players, ...players].map((player) => player.post(`/matches/${id}/quit`)));

  const ratings = await Promise.all(players.map(getRating));
  expect(ratings.map(({ elo }) => elo).sort()).toEqual([1016, 984]);
});

test('a failed rating write rolls back the result, and the retry rates the match once', async () => {
  const game = await startNewGame(server);
  // A sequence is not rolled back, so only the first write fails.
  await server.queryRows(`
    create sequence rating_write_count;
    alter table ratings add constraint fail_first_write
      check (profile_id <> '${game.players[1].profileId}' or nextval('rating_write_count') > 1) not valid`);

  await finishGame(game, [7, 4]);

  expect(await server.queryRows('select last_value::int from rating_write_count')).toEqual([
    { last_value: 2 },
  ]);
  expect(await Promise.all(game.players.map(getRating))).toMatchObject([
    { elo: 1016, matches: 1 },
    { elo: 984, matches: 1 },
  ]);
});

test.each([
  ['GET', ''],
  ['POST', '/quit'],
])("%s /matches/:id%s refuses another learner's match", async (method, suffix) => {
  const { id } = await startNewGame(server);
  const outsider = await server.signUpLearner();

  expect((await outsider.send(method, `/matches/${id}${suffix}`)).status).toBe(404);
});

test('a question can be saved only after its round has closed', async () => {
  const game = await startNewGame(server);
  const [host] = game.players;
  const path = `/questions/${host.client.match.round.question.id}/saved`;

  const beforeClose = await host.put(path, { isSaved: true });
  await playRounds(game, [1, 1], 1);
  const afterClose = await host.put(path, { isSaved: true });

  expect([beforeClose.status, afterClose.status]).toEqual([403, 200]);
});

test('a match question does not count as seen', async () => {
  const game = await startNewGame(server);
  const [host] = game.players;
  const { areaCode } = host.client.match.round.question;

  await playRounds(game, [0, 0], 1);

  const { body } = await host.get(`/question-history?area=${areaCode}`);
  expect(body).toMatchObject({ missedIds: [] });
  expect(body.lastSeenAtById).toEqual({});
});

test('deleting an account forfeits its live match', async () => {
  const { players } = await startNewGame(server);

  await players[0].delete('/account');

  expect(await waitForStatus(players[1], 'finished')).toMatchObject({ winnerSeat: 1 });
  expect((await getRating(players[1])).elo).toBe(1016);
});

test("a deleted winner's match keeps the winning seat without the id or name", async () => {
  const { id, players } = await startNewGame(server);
  await players[1].post(`/matches/${id}/quit`);

  await players[0].delete('/account');

  expect((await players[1].get(`/matches/${id}`)).body).toMatchObject({
    winnerSeat: 0,
    winnerId: null,
    playerIds: [null, players[1].profileId],
    players: [{ displayName: null }, {}],
  });
});
