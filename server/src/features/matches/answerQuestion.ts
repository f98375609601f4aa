import type { MatchAnswer } from '@droplight/core/contract/matches';
import { applyAnswer, SEATS } from '@droplight/core/rules/matchState';
import type { ServerContext } from '../../context.ts';
import { retryOnConflict } from '../../database/retryOnConflict.ts';
import { loadMatch } from './loadMatch.ts';
import type { MatchRecord } from './matchRecord.ts';
import { saveMatchState } from './saveMatchState.ts';

/**
 * Records an answer; a repeated or late one changes nothing. Returns undefined unless
 * `connectionId` is the current socket of one of the match's players.
 */
export function answerQuestion(
  context: ServerContext,
  connectionId: string,
  answer: MatchAnswer,
): Promise<MatchRecord | undefined> {
  const receivedAt = context.clock.now();
  return retryOnConflict(async () => {
    const match = await loadMatch(context, answer.matchId);
    const seat = SEATS.find((seat) => match?.players[seat].connectionId === connectionId);
    if (!match || seat === undefined) return undefined;
    return saveMatchState(context, match, applyAnswer(match, seat, answer, receivedAt));
  });
}
