import fc from 'fast-check';
import { expect, test, vi } from 'vitest';
import { startTestServer } from '../harness.ts';
import { connectPlayer, startNewGame } from '../matchPlayers.ts';
import { applyMutation, mutationArbitrary } from './mutations.ts';

const server = await startTestServer();

test('no socket message causes a server error', async () => {
  const logError = vi.spyOn(server.context.log, 'error');
  const {
    id,
    players: [player],
  } = await startNewGame(server);
  const answer = { type: 'answer', matchId: id, roundIndex: 0, chosenIndex: 0 };
  const messageArbitrary = fc.oneof(
    {
      arbitrary: mutationArbitrary.map((mutation) =>
        JSON.stringify(applyMutation(answer, mutation)),
      ),
      weight: 6,
    },
    fc.nat(2000).map((depth) => `${'['.repeat(depth)}${']'.repeat(depth)}`),
    fc.uint8Array(),
    fc.json(),
  );

  const property = fc.asyncProperty(messageArbitrary, async (message) => {
    const { client } = await connectPlayer(player, server.url);
    client.socket.send(message);
    await client.close();
  });
  await fc.assert(property, { seed: 20270108, numRuns: 100 });

  expect((await player.get(`/matches/${id}`)).status).toBe(200);
  expect(logError).not.toHaveBeenCalled();
});
