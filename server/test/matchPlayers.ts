import { PHASE_DURATIONS_MS, ROUND_COUNT } from '@droplight/core/rules/matchState';
import { setRating } from '../../dev/seed/ratings.ts';
import { MatchClient } from '../../dev/sparring/matchClient.ts';
import { loadMatch } from '../src/features/matches/loadMatch.ts';
import { getKeys } from '../src/features/matches/matchRecord.ts';

/** Replaces `player.client` with a new socket to `serverUrl`. */
export async function connectPlayer(player, serverUrl) {
  const matchId = player.client?.match?.id;
  player.client = await MatchClient.connect(serverUrl, player.tokens.sessionToken, matchId);
  return player;
}

/** Returns a harness learner whose `client` is connected to the match socket. */
export async function createPlayer(server, { elo, serverUrl = server.url, ...profile } = {}) {
  const learner = await server.signUpLearner(profile);
  if (elo) await setRating(server.context, learner.profileId, { elo });
  return connectPlayer(learner, serverUrl);
}

export function waitForStatus({ client }, status) {
  return client.waitForMatch((match) => match.status === status);
}

export function waitForRound({ client }, roundIndex, phase = 'question') {
  return client.waitForMatch((match) => match.round?.index === roundIndex && match.phase === phase);
}

export function waitForOpponentDisconnect({ client }) {
  return client.waitForMatch(({ players, seat }) => !players[1 - seat].isConnected);
}

export async function readKeys(server, matchId) {
  return getKeys(await loadMatch(server.context, matchId));
}

export function getWrongIndex(key) {
  return (key + 1) % 4;
}

export async function getRating(player) {
  return (await player.get('/matches/summary')).body.rating;
}

/** Ends a countdown or reveal at once, for every server process on the database. */
export async function skipPause(server, matchId) {
  await server.context.pool.query(
    `update matches set deadline_at = deadline_at - $2 * interval '1 millisecond'
     where id = $1 and phase <> 'question'`,
    [matchId, PHASE_DURATIONS_MS.reveal],
  );
}

/** Starts a match between two connected players and returns it with its first round open. */
export async function startGame(server, players, mode = 'ranked') {
  if (mode === 'ranked') {
    for (const player of players) await player.post('/matches/find');
  } else {
    const { code } = (await players[0].post('/matches/code')).body;
    await players[1].post('/matches/join', { code });
  }
  const { id } = await waitForStatus(players[0], 'live');
  await skipPause(server, id);
  await Promise.all(players.map((player) => waitForRound(player, 0)));
  return { id, server, players, keys: await readKeys(server, id) };
}

export async function startNewGame(server, mode) {
  return startGame(server, [await createPlayer(server), await createPlayer(server)], mode);
}

/** Plays the rounds before `endIndex`. Each player answers correctly while below their score. */
export async function playRounds({ id, server, players, keys }, scores, endIndex = ROUND_COUNT) {
  const startIndex = players[0].client.match.players[0].results.length;
  for (let index = startIndex; index < endIndex; index += 1) {
    for (const [playerIndex, player] of players.entries()) {
      await player.client.waitForMatch(({ round }) => round?.index === index);
      const isCorrect = index < scores[playerIndex];
      player.client.sendAnswer(index, isCorrect ? keys[index] : getWrongIndex(keys[index]));
    }
    await waitForRound(players[0], index, 'reveal');
    await skipPause(server, id);
  }
}

/** Plays the remaining rounds and returns the first player's final snapshot. */
export async function finishGame(game, scores) {
  await playRounds(game, scores);
  const [match] = await Promise.all(
    game.players.map((player) => waitForStatus(player, 'finished')),
  );
  return match;
}
