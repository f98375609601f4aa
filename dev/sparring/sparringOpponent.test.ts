import { expect, test } from 'vitest';
import { startTestServer } from '../../server/test/harness.ts';
import { createPlayer, waitForStatus } from '../../server/test/matchPlayers.ts';
import { startSparring } from './sparringOpponent.ts';

const server = await startTestServer();

test('the sparring opponent pairs with a search at any rating', async () => {
  const player = await createPlayer(server, { elo: 1800 });
  await player.post('/matches/find');

  await startSparring(server, '/matches/find', {});

  const { id, players } = await waitForStatus(player, 'live');
  await player.post(`/matches/${id}/quit`);
  expect(players[1].displayName).toBe('Sparring Partner');
});

test('the sparring opponent joins a code and answers', async () => {
  const player = await createPlayer(server);
  const { code } = (await player.post('/matches/code')).body;

  await startSparring(server, '/matches/join', { code });

  const match = await player.client.waitForMatch(({ players }) => players[1].hasAnswered);
  expect(match.round.index).toBe(0);
});
