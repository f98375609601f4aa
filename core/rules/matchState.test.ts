import { expect, test } from 'vitest';
import {
  applyAnswer,
  applyDeadline,
  applyDisconnects,
  applyOutage,
  applyQuit,
} from './matchState.ts';

const KEYS = Array(10).fill(2);
const toTime = (seconds) => new Date(seconds * 1000);

const OPEN_ROUND = {
  status: 'live',
  phase: 'question',
  deadlineAt: toTime(20),
  closedRoundCount: 3,
  choices: [{ 0: 2 }, {}],
  winnerSeat: null,
  endReason: null,
};
const LAST_REVEAL = { ...OPEN_ROUND, phase: 'reveal', closedRoundCount: 10 };

test.each([
  ['to a closed round', 2, 5],
  ['to a future round', 4, 5],
  ['at the deadline', 3, 20],
])('an answer %s is ignored', (_name, roundIndex, seconds) => {
  expect(applyAnswer(OPEN_ROUND, 0, { roundIndex, chosenIndex: 2 }, toTime(seconds))).toBe(
    OPEN_ROUND,
  );
});

test("the second player's answer closes the round", () => {
  const answer = { roundIndex: 3, chosenIndex: 0 };

  const state = applyAnswer(applyAnswer(OPEN_ROUND, 0, answer, toTime(4)), 1, answer, toTime(5));

  expect(state).toMatchObject({ phase: 'reveal', closedRoundCount: 4, deadlineAt: toTime(8) });
});

test('a round that opens late still lasts 20 seconds', () => {
  const state = applyDeadline({ ...OPEN_ROUND, phase: 'reveal' }, KEYS, toTime(25));

  expect(state).toMatchObject({ phase: 'question', deadlineAt: toTime(45) });
});

test('a disconnection of exactly 30 seconds is not a forfeit', () => {
  expect(applyDisconnects(OPEN_ROUND, [toTime(0), null], toTime(30))).toBe(OPEN_ROUND);
});

test('a disconnection cannot change a match whose rounds have all closed', () => {
  expect(applyDisconnects(LAST_REVEAL, [toTime(0), null], toTime(31))).toBe(LAST_REVEAL);
});

test('quitting after the last round keeps the score', () => {
  expect(applyQuit(LAST_REVEAL, 0, KEYS)).toMatchObject({ winnerSeat: 0, endReason: 'completed' });
});

test('an outage extends the round by its length and time to reconnect', () => {
  expect(applyOutage(OPEN_ROUND, 30_000, toTime(45)).deadlineAt).toEqual(toTime(53));
});

test('an outage never leaves more than a full round', () => {
  expect(applyOutage(OPEN_ROUND, 10_000, toTime(11)).deadlineAt).toEqual(toTime(31));
});
