import { randomUUID } from 'node:crypto';
import { MATCH_CODE_LIFETIME_MS } from '@droplight/core/rules/matchCodes';
import { MINUTE_MS } from '@droplight/core/rules/time';
import { expect, test } from 'vitest';
import { startTestServer } from '../../../test/harness.ts';
import { connectPlayer, createPlayer, waitForStatus } from '../../../test/matchPlayers.ts';
import { advanceMatches } from './advanceMatches.ts';
import { loadMatch } from './loadMatch.ts';

const server = await startTestServer();

async function createCode(request) {
  const host = await createPlayer(server);
  return { host, code: (await host.post('/matches/code', request)).body.code };
}

async function joinAsNewPlayer(code) {
  const guest = await createPlayer(server);
  return { guest, ...(await guest.post('/matches/join', { code })) };
}

async function readQuestions(player) {
  const { id } = await waitForStatus(player, 'live');
  return (await loadMatch(server.context, id)).questions;
}

test('a code is accepted in any case and with spaces', async () => {
  const { code } = await createCode();

  const { status } = await joinAsNewPlayer(` ${code.slice(0, 3)} ${code.slice(3)}`.toLowerCase());

  expect(status).toBe(200);
});

test('creating a code twice returns the same code, with or without a body', async () => {
  const { host, code } = await createCode();

  expect((await host.send('POST', '/matches/code')).body.code).toBe(code);
});

test("the host's own code is refused", async () => {
  const { host, code } = await createCode();

  expect((await host.post('/matches/join', { code })).body.code).toBe('code_own');
});

test('an unknown code is refused', async () => {
  expect((await joinAsNewPlayer('ZZZZZZ')).body.code).toBe('code_unknown');
});

test.each(['', 'ABC', 'ABCDE0', 'ABCDE\0', 123456])('the code %j is malformed', async (code) => {
  expect((await joinAsNewPlayer(code)).status).toBe(400);
});

test('a code expires after 10 minutes', async () => {
  const { code } = await createCode();

  server.clock.advance(MATCH_CODE_LIFETIME_MS);

  expect((await joinAsNewPlayer(code)).body.code).toBe('code_expired');
});

test('a guest cannot use a code again', async () => {
  const { code } = await createCode();
  const { guest } = await joinAsNewPlayer(code);

  expect((await guest.post('/matches/join', { code })).body.code).toBe('code_used');
});

test('one of five parallel guests claims a code', async () => {
  const { code } = await createCode();
  const guests = await Promise.all(Array.from({ length: 5 }, () => server.signUpLearner()));

  const replies = await Promise.all(guests.map((guest) => guest.post('/matches/join', { code })));

  expect(replies.map(({ status }) => status).sort()).toEqual([200, 409, 409, 409, 409]);
});

test("two hosts who enter each other's codes play one match", async () => {
  const [first, second] = [await createCode(), await createCode()];

  await Promise.all([
    first.host.post('/matches/join', { code: second.code }),
    second.host.post('/matches/join', { code: first.code }),
  ]);

  const { id } = await waitForStatus(first.host, 'live');
  expect((await waitForStatus(second.host, 'live')).id).toBe(id);
});

test("a wrong entry keeps the learner's own code valid", async () => {
  const { host, code } = await createCode();

  await host.post('/matches/join', { code: 'ZZZZZZ' });

  expect((await joinAsNewPlayer(code)).status).toBe(200);
});

test('the eleventh entry in a row is throttled', async () => {
  const guest = await server.signUpLearner();
  const enterWrongCode = () => guest.post('/matches/join', { code: 'ZZZZZZ' });
  for (let entryCount = 0; entryCount < 10; entryCount += 1) await enterWrongCode();

  expect((await enterWrongCode()).status).toBe(429);
});

test('play waits for a host who left the app to send the code', async () => {
  const host = await server.signUpLearner();
  const { code } = (await host.post('/matches/code')).body;
  const { guest } = await joinAsNewPlayer(code);
  server.clock.advance(2 * MINUTE_MS);
  await advanceMatches(server.context, () => {});
  expect((await guest.get('/matches/current')).body.match.status).toBe('waiting');

  await connectPlayer(host, server.url);

  expect((await waitForStatus(guest, 'live')).phase).toBe('countdown');
});

test("a friend match uses the host's area", async () => {
  const { host, code } = await createCode({ areaCode: 'A2' });

  await joinAsNewPlayer(code);

  expect((await readQuestions(host)).map(({ areaCode }) => areaCode)).toEqual(Array(10).fill('A2'));
});

test("a match uses no question from a player's open test", async () => {
  const { host, code } = await createCode({ areaCode: 'A6' });
  const attempt = await host.post('/attempts', { id: randomUUID(), areaCode: 'A6', kind: 'full' });

  await joinAsNewPlayer(code);

  const questions = await readQuestions(host);
  expect(questions.filter(({ id }) => attempt.body.questionIds.includes(id))).toEqual([]);
});
