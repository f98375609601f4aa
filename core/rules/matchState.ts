import { countWhere } from './collections.ts';
import { SECOND_MS } from './time.ts';

export const ROUND_COUNT = 10;
export const FORFEIT_TIMEOUT_MS = 30 * SECOND_MS;
export const PHASE_DURATIONS_MS = {
  countdown: 3 * SECOND_MS,
  question: 20 * SECOND_MS,
  reveal: 3 * SECOND_MS,
};

const MAX_OUTAGE_MS = 30 * SECOND_MS;
/** Added to the length of an outage, because clients need time to reconnect after it. */
const RECONNECT_ALLOWANCE_MS = 3 * SECOND_MS;

export const MATCH_STATUSES = ['waiting', 'live', 'finished', 'cancelled'] as const;
export const MATCH_PHASES = ['countdown', 'question', 'reveal'] as const;
export const MATCH_END_REASONS = [
  'completed',
  'quit',
  'disconnected',
  'both_disconnected',
  'server_fault',
  'expired',
  'withdrawn',
] as const;

export type MatchStatus = (typeof MATCH_STATUSES)[number];
export type MatchPhase = (typeof MATCH_PHASES)[number];
export type MatchEndReason = (typeof MATCH_END_REASONS)[number];

/** 0 is the host and 1 is the guest. */
export type Seat = 0 | 1;
export type SeatPair<Value> = [Value, Value];
export const SEATS: SeatPair<Seat> = [0, 1];

/** Each transition below returns the same object if it changes nothing. */
export interface MatchState {
  status: MatchStatus;
  /** Null unless the match is live. */
  phase: MatchPhase | null;
  /** When the phase ends, or when a waiting match expires. */
  deadlineAt: Date;
  closedRoundCount: number;
  /** Each seat's option index by round index. Unanswered rounds are absent. */
  choices: SeatPair<Record<number, number>>;
  winnerSeat: Seat | null;
  endReason: MatchEndReason | null;
}

export interface RoundAnswer {
  roundIndex: number;
  chosenIndex: number;
}

export function getOpponentSeat(seat: Seat): Seat {
  return seat === 0 ? 1 : 0;
}

export function mapSeats<Value>(getValue: (seat: Seat) => Value): SeatPair<Value> {
  return [getValue(0), getValue(1)];
}

export function isMatchActive({ status }: Pick<MatchState, 'status'>): boolean {
  return status === 'waiting' || status === 'live';
}

/** Returns whether `seat` answered correctly, for each closed round. */
export function markRounds(state: MatchState, seat: Seat, keys: readonly number[]): boolean[] {
  return keys
    .slice(0, state.closedRoundCount)
    .map((key, roundIndex) => state.choices[seat][roundIndex] === key);
}

export function calculateScores(state: MatchState, keys: readonly number[]): SeatPair<number> {
  return mapSeats((seat) => countWhere(markRounds(state, seat, keys), Boolean));
}

export function enterPhase(state: MatchState, phase: MatchPhase, now: Date): MatchState {
  const deadlineAt = new Date(now.getTime() + PHASE_DURATIONS_MS[phase]);
  return { ...state, status: 'live', phase, deadlineAt };
}

export function cancelMatch(state: MatchState, endReason: MatchEndReason): MatchState {
  return { ...state, status: 'cancelled', phase: null, endReason };
}

function finishMatch(
  state: MatchState,
  winnerSeat: Seat | null,
  endReason: MatchEndReason,
): MatchState {
  return { ...state, status: 'finished', phase: null, winnerSeat, endReason };
}

function finishByScore(state: MatchState, keys: readonly number[]): MatchState {
  const scores = calculateScores(state, keys);
  const winnerSeat = SEATS.find((seat) => scores[seat] > scores[getOpponentSeat(seat)]);
  return finishMatch(state, winnerSeat ?? null, 'completed');
}

function closeRound(state: MatchState, now: Date): MatchState {
  return enterPhase({ ...state, closedRoundCount: state.closedRoundCount + 1 }, 'reveal', now);
}

/** Records the first answer of `seat` to the open round. The second seat's answer closes it. */
export function applyAnswer(
  state: MatchState,
  seat: Seat,
  { roundIndex, chosenIndex }: RoundAnswer,
  now: Date,
): MatchState {
  const isRoundOpen =
    state.phase === 'question' && roundIndex === state.closedRoundCount && now < state.deadlineAt;
  if (!isRoundOpen || roundIndex in state.choices[seat]) return state;

  const choices: MatchState['choices'] = [...state.choices];
  choices[seat] = { ...choices[seat], [roundIndex]: chosenIndex };
  const hasOpponentAnswered = roundIndex in choices[getOpponentSeat(seat)];
  return hasOpponentAnswered ? closeRound({ ...state, choices }, now) : { ...state, choices };
}

/** Quitting a live match is a loss, unless every round has already closed. */
export function applyQuit(state: MatchState, seat: Seat, keys: readonly number[]): MatchState {
  if (!isMatchActive(state)) return state;
  if (state.status === 'waiting') return cancelMatch(state, 'withdrawn');
  if (state.closedRoundCount === ROUND_COUNT) return finishByScore(state, keys);
  return finishMatch(state, getOpponentSeat(seat), 'quit');
}

/** Ends the match if a player has been disconnected for longer than `FORFEIT_TIMEOUT_MS`. */
export function applyDisconnects(
  state: MatchState,
  disconnectedAt: SeatPair<Date | null>,
  now: Date,
): MatchState {
  if (state.status !== 'live' || state.closedRoundCount === ROUND_COUNT) return state;
  const absentSeat = SEATS.find(
    (seat) => now.getTime() - (disconnectedAt[seat] ?? now).getTime() > FORFEIT_TIMEOUT_MS,
  );
  if (absentSeat === undefined) return state;

  const opponentSeat = getOpponentSeat(absentSeat);
  return disconnectedAt[opponentSeat]
    ? cancelMatch(state, 'both_disconnected')
    : finishMatch(state, opponentSeat, 'disconnected');
}

/** The next phase is timed from `now`, so a delayed transition never shortens it. */
export function applyDeadline(state: MatchState, keys: readonly number[], now: Date): MatchState {
  if (!isMatchActive(state) || now < state.deadlineAt) return state;
  if (state.status === 'waiting') return cancelMatch(state, 'expired');
  if (state.phase === 'question') return closeRound(state, now);
  if (state.closedRoundCount === ROUND_COUNT) return finishByScore(state, keys);
  return enterPhase(state, 'question', now);
}

/** Extends the deadline by a server outage, up to a full phase. A long outage cancels the match. */
export function applyOutage(state: MatchState, outageMs: number, now: Date): MatchState {
  if (state.phase === null) return state;
  if (outageMs > MAX_OUTAGE_MS) return cancelMatch(state, 'server_fault');
  const shiftedMs = state.deadlineAt.getTime() + outageMs + RECONNECT_ALLOWANCE_MS;
  const latestMs = now.getTime() + PHASE_DURATIONS_MS[state.phase];
  return { ...state, deadlineAt: new Date(Math.min(shiftedMs, latestMs)) };
}
