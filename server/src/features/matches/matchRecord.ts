import type { MatchMode } from '@droplight/core/contract/matches';
import type { Question } from '@droplight/core/contract/questions';
import type { AreaCode } from '@droplight/core/rules/areas';
import { SEATS, type MatchState, type Seat, type SeatPair } from '@droplight/core/rules/matchState';
import { ApiError } from '../../http/apiError.ts';

interface PlayerRow {
  profileId: string | null;
  displayName: string | null;
  elo: number;
  /** Null unless the player has an open socket and its session is still valid. */
  connectionId: string | null;
  processId: string | null;
  disconnectedAt: string | null;
}

export interface MatchRow extends MatchState {
  id: string;
  version: number;
  mode: MatchMode;
  code: string | null;
  areaCode: AreaCode | null;
  revisionIds: string[];
  players: SeatPair<PlayerRow>;
  scores: SeatPair<number>;
  eloDelta: SeatPair<number>;
  finishedAt: Date | null;
}

export interface MatchRecord extends MatchRow {
  questions: Question[];
}

export interface SeatedMatch {
  match: MatchRecord;
  seat: Seat;
}

export function getKeys({ questions }: MatchRecord): number[] {
  return questions.map(({ correctIndex }) => correctIndex);
}

export function findSeat({ players }: MatchRow, profileId: string): Seat | undefined {
  return SEATS.find((seat) => players[seat].profileId === profileId);
}

/** Throws a 404 unless `match` exists and `profileId` plays in it. */
export function requireSeat(match: MatchRecord | undefined, profileId: string): SeatedMatch {
  const seat = match && findSeat(match, profileId);
  if (match && seat !== undefined) return { match, seat };
  throw new ApiError(404, 'match_not_found', "We couldn't find that match.");
}
