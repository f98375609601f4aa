import type { Match, MatchPlayer } from '@droplight/core/contract/matches';
import { getOpponentSeat } from '@droplight/core/rules/matchState';
import type { IconName } from '../../components/atoms';
import type { ToneName } from '../../theme';

type MatchOutcome = 'win' | 'loss' | 'draw' | 'cancelled';

export const OUTCOME_STYLES: Record<
  MatchOutcome,
  { label: string; title: string; icon: IconName; tone: ToneName }
> = {
  win: { label: 'Won', title: 'You won', icon: 'trophy', tone: 'success' },
  loss: { label: 'Lost', title: 'You lost', icon: 'flag', tone: 'danger' },
  draw: { label: 'Draw', title: "It's a draw", icon: 'users', tone: 'info' },
  cancelled: { label: 'Canceled', title: 'Match canceled', icon: 'offline', tone: 'warning' },
};

export function getOutcome({ status, winnerSeat, seat }: Match): MatchOutcome {
  if (status === 'cancelled') return 'cancelled';
  if (winnerSeat === null) return 'draw';
  return winnerSeat === seat ? 'win' : 'loss';
}

export function getOpponent({ players, seat }: Match): MatchPlayer {
  return players[getOpponentSeat(seat)];
}

/** Returns "7–4", with the learner's score first. */
export function formatScore({ scores, seat }: Match): string {
  return `${scores[seat]}–${scores[getOpponentSeat(seat)]}`;
}
