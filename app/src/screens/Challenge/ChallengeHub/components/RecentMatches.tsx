import type { Match } from '@droplight/core/contract/matches';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText, Card, Column, IconTile, Tag, Touchable } from '../../../../components/atoms';
import { EmptyState } from '../../../../components/molecules';
import { DividedCard } from '../../../../components/molecules/DividedCard';
import { formatCalendarDate } from '../../../../formatting/dates';
import { formatEloDelta, formatPlayerName } from '../../../../formatting/matches';
import { useStackNavigation } from '../../../../hooks/useStackNavigation';
import { getDeviceDate } from '../../../../formatting/getDeviceDate';
import { formatScore, getOpponent, getOutcome, OUTCOME_STYLES } from '../../matchOutcome';

function formatFinishDate(finishedAt: string): string {
  const date = getDeviceDate(finishedAt);
  return formatCalendarDate(date, { month: 'short', day: 'numeric' });
}

function RecentMatchRow({ match }: { match: Match }): ReactElement {
  const navigation = useStackNavigation();
  const { label, icon, tone } = OUTCOME_STYLES[getOutcome(match)];
  const result = `${label} ${match.endReason === 'completed' ? formatScore(match) : 'by forfeit'}`;
  return (
    <Touchable
      onPress={() => navigation.navigate('MatchResult', { matchId: match.id })}
      style={styles.row}
    >
      <IconTile icon={icon} tone={tone} size={40} />
      <Column isFlexible gap={2}>
        <AppText variant="strong" numberOfLines={1}>
          {formatPlayerName(getOpponent(match))}
        </AppText>
        <AppText variant="caption">
          {match.finishedAt ? `${result} · ${formatFinishDate(match.finishedAt)}` : result}
        </AppText>
      </Column>
      {match.mode === 'ranked' ? (
        <Tag label={formatEloDelta(match.eloDelta[match.seat])} tone={tone} />
      ) : (
        <Tag label="Unranked" />
      )}
    </Touchable>
  );
}

export function RecentMatches({ matches }: { matches: Match[] }): ReactElement {
  if (matches.length === 0) {
    return (
      <Card padding={0}>
        <EmptyState
          icon="trophy"
          title="Find your first opponent."
          message="One ranked match puts you on the leaderboard."
        />
      </Card>
    );
  }
  return (
    <DividedCard>
      {matches.map((match) => (
        <RecentMatchRow key={match.id} match={match} />
      ))}
    </DividedCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, padding: 14 },
});
