import type { Leaderboard } from '@droplight/core/contract/matches';
import { TIER_MIN_ELO, type Tier } from '@droplight/core/rules/rating';
import type { ReactElement } from 'react';
import { PageHeading } from '../../../../components/molecules';
import { formatRank, TIER_LABELS } from '../../../../formatting/matches';

function formatTitle(tier: Tier | null): string {
  if (!tier) return 'Top 100';
  const range = tier === 'bronze' ? `under ${TIER_MIN_ELO.silver}` : `from ${TIER_MIN_ELO[tier]}`;
  return `${TIER_LABELS[tier]}, ${range}`;
}

export function LeaderboardHeading({
  leaderboard: { tier, playerCount, entries, ownEntry },
}: {
  leaderboard: Leaderboard;
}): ReactElement {
  const ownRank = (ownEntry ?? entries.find(({ isOwn }) => isOwn))?.rank;
  const total = `${playerCount.toLocaleString('en-US')} ranked ${playerCount === 1 ? 'tech' : 'techs'}`;
  return (
    <PageHeading
      title={formatTitle(tier)}
      subtitle={ownRank ? `You're ${formatRank(ownRank)} of ${total}` : total}
    />
  );
}
