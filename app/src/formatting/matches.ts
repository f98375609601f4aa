import type { Match, MatchPlayer } from '@droplight/core/contract/matches';
import type { Tier } from '@droplight/core/rules/rating';

export const TIER_LABELS: Record<Tier, string> = {
  bronze: 'Bronze',
  silver: 'Silver',
  gold: 'Gold',
  platinum: 'Platinum',
  master_tech: 'Master Tech',
};

export const MODE_LABELS: Record<Match['mode'], string> = {
  ranked: 'Ranked match',
  friend: 'Friend match',
};

export function formatPlayerName({ displayName }: MatchPlayer): string {
  return displayName ?? 'Deleted account';
}

/** Returns "+16", "−16" or "±0". */
export function formatEloDelta(delta: number): string {
  if (delta === 0) return '±0';
  return `${delta > 0 ? '+' : '−'}${Math.abs(delta)}`;
}

/** Returns "#1,204", or "Unranked" for null. */
export function formatRank(rank: number | null): string {
  return rank === null ? 'Unranked' : `#${rank.toLocaleString('en-US')}`;
}
