import type { Match, MatchPlayer } from '@droplight/core/contract/matches';
import type { ReactElement, ReactNode } from 'react';
import { AppText, Avatar, Column, Row } from '../../../components/atoms';
import { formatPlayerName } from '../../../formatting/matches';
import { createThemedStyles, RADII } from '../../../theme';
import { getOpponent } from '../matchOutcome';

interface VersusCardProps {
  match: Match;
  /** Shown between the two players. */
  centerText: string;
  describePlayer?: (player: MatchPlayer) => string;
  /** Shown above the players, on the dark surface. */
  children: ReactNode;
}

export function VersusCard({
  match,
  centerText,
  describePlayer,
  children,
}: VersusCardProps): ReactElement {
  const styles = useStyles();
  const opponent = getOpponent(match);

  function renderPlayer(player: MatchPlayer, name: string): ReactElement {
    return (
      <Column isFlexible align="center" gap={6}>
        <Avatar name={formatPlayerName(player)} size={64} />
        {describePlayer && (
          <AppText variant="caption" color="onDarkMuted" align="center">
            {describePlayer(player)}
          </AppText>
        )}
        <AppText variant="captionStrong" color="white" align="center" numberOfLines={3}>
          {name}
        </AppText>
      </Column>
    );
  }

  return (
    <Column gap={20} style={styles.card}>
      <Column align="center" gap={8}>
        {children}
      </Column>
      <Row align="flex-start" gap={4}>
        {renderPlayer(match.players[match.seat], 'You')}
        <AppText
          variant="display"
          color="limeGlow"
          isTabular
          maxFontSizeMultiplier={1.3}
          style={styles.centerText}
        >
          {centerText}
        </AppText>
        {renderPlayer(opponent, formatPlayerName(opponent))}
      </Row>
    </Column>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    paddingVertical: 24,
    paddingHorizontal: 12,
    borderRadius: RADII.card,
    backgroundColor: colors.hero,
  },
  centerText: { marginTop: 15 },
}));
