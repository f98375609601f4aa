import type { Match, MatchReview, MatchRound } from '@droplight/core/contract/matches';
import { mapSeats, markRounds, type Seat } from '@droplight/core/rules/matchState';
import { toQuestionPrompt } from '../content/questionViews.ts';
import { getKeys, type MatchRecord, type SeatedMatch } from './matchRecord.ts';

function countAskedRounds({ phase, closedRoundCount }: MatchRecord): number {
  return phase === 'question' ? closedRoundCount + 1 : closedRoundCount;
}

function toRound(match: MatchRecord, seat: Seat): MatchRound | null {
  const index = countAskedRounds(match) - 1;
  const question = match.questions[index];
  if (match.status !== 'live' || !question) return null;
  return {
    index,
    question: toQuestionPrompt(question),
    chosenIndex: match.choices[seat][index] ?? null,
    correctIndex: match.phase === 'reveal' ? question.correctIndex : null,
  };
}

/** Returns what the player in `seat` may see: no open round's key and no future question. */
export function toMatchView({ match, seat }: SeatedMatch): Match {
  const { id, version, code, mode, areaCode, status, phase, players, winnerSeat } = match;
  return {
    id,
    version,
    code,
    mode,
    areaCode,
    status,
    phase,
    deadlineAt: match.deadlineAt.toISOString(),
    seat,
    playerIds: mapSeats((playerSeat) => players[playerSeat].profileId),
    players: mapSeats((playerSeat) => ({
      displayName: players[playerSeat].displayName,
      elo: players[playerSeat].elo,
      isConnected: match.finishedAt === null && players[playerSeat].connectionId !== null,
      hasAnswered: match.closedRoundCount in match.choices[playerSeat],
      results: markRounds(match, playerSeat, getKeys(match)),
    })),
    questionIds: match.questions.slice(0, countAskedRounds(match)).map((question) => question.id),
    round: toRound(match, seat),
    scores: match.scores,
    winnerId: winnerSeat === null ? null : players[winnerSeat].profileId,
    winnerSeat,
    eloDelta: match.eloDelta,
    endReason: match.endReason,
    finishedAt: match.finishedAt?.toISOString() ?? null,
  };
}

export function toMatchReview({ match, seat }: SeatedMatch): MatchReview {
  return {
    ...toMatchView({ match, seat }),
    closedRounds: match.questions.slice(0, match.closedRoundCount).map((question, index) => ({
      question,
      chosenIndex: match.choices[seat][index] ?? null,
    })),
  };
}
