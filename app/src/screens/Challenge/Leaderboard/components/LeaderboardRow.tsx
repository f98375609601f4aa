import type { LeaderboardEntry } from '@droplight/core/contract/matches';
import { memo, type ReactElement } from 'react';
import { AppText, Column, Row } from '../../../../components/atoms';
import { formatRank, TIER_LABELS } from '../../../../formatting/matches';
import { createThemedStyles, RADII, useAppTheme } from '../../../../theme';
import { TierEmblem } from '../../components/TierEmblem';

const MAX_HIGHLIGHTED_RANK = 3;

interface LeaderboardRowProps {
  entry: LeaderboardEntry;
  isFirst: boolean;
  isLast: boolean;
}

export const LeaderboardRow = memo(function LeaderboardRow({
  entry: { rank, displayName, tier, elo, isOwn },
  isFirst,
  isLast,
}: LeaderboardRowProps): ReactElement {
  const styles = useStyles();
  const rankTone = rank !== null && rank <= MAX_HIGHLIGHTED_RANK ? 'primary' : 'neutral';
  const { tint } = useAppTheme().tones[rankTone];
  const standing = rank === null ? formatRank(rank) : TIER_LABELS[tier];
  return (
    <Row
      accessible
      role="group"
      aria-label={[formatRank(rank), isOwn ? 'You' : displayName, TIER_LABELS[tier], elo].join(
        ', ',
      )}
      gap={10}
      style={[styles.row, isFirst && styles.first, isLast && styles.last, isOwn && styles.own]}
    >
      <Column align="center" justify="center" style={[styles.rank, { backgroundColor: tint }]}>
        <AppText variant="tag" color={rankTone} isTabular>
          {rank?.toLocaleString('en-US') ?? '–'}
        </AppText>
      </Column>
      <TierEmblem tier={tier} size={34} />
      <Column isFlexible>
        <AppText variant="strong" numberOfLines={1}>
          {displayName}
        </AppText>
        <AppText variant="caption">{isOwn ? `You · ${standing}` : standing}</AppText>
      </Column>
      <AppText variant="heading" isTabular>
        {elo}
      </AppText>
    </Row>
  );
});

const useStyles = createThemedStyles(({ colors, tones }) => ({
  row: {
    paddingVertical: 10,
    paddingHorizontal: 12,
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: RADII.card, borderTopRightRadius: RADII.card },
  last: { borderBottomLeftRadius: RADII.card, borderBottomRightRadius: RADII.card },
  own: {
    borderWidth: 1.5,
    borderTopWidth: 1.5,
    borderColor: colors.accent,
    backgroundColor: tones.selected.tint,
  },
  rank: { minWidth: 28, minHeight: 28, paddingHorizontal: 6, borderRadius: RADII.pill },
}));
