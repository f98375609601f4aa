import type { Match, MatchPlayer } from '@droplight/core/contract/matches';
import { getOpponentSeat, ROUND_COUNT, type Seat } from '@droplight/core/rules/matchState';
import { formatCount } from '@droplight/core/rules/text';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText, Column, Row } from '../../../../components/atoms';
import { formatPlayerName } from '../../../../formatting/matches';
import { useAppSelector } from '../../../../store/hooks';
import { selectPendingAnswer } from '../../../../store/match/matchSlice';
import { createThemedStyles, type InkName } from '../../../../theme';

function getSegmentState(
  { results, hasAnswered }: MatchPlayer,
  roundIndex: number,
): 'correct' | 'wrong' | 'answered' | 'unplayed' {
  if (roundIndex < results.length) return results[roundIndex] ? 'correct' : 'wrong';
  return roundIndex === results.length && hasAnswered ? 'answered' : 'unplayed';
}

function getPlayerStatus(
  { phase }: Match,
  player: MatchPlayer,
  isSending: boolean,
): { text: string; color: InkName } {
  if (isSending) return { text: 'Sending', color: 'muted' };
  if (!player.isConnected) return { text: 'Disconnected', color: 'warning' };
  if (phase === 'reveal')
    return player.results.at(-1)
      ? { text: 'Right', color: 'success' }
      : { text: 'Missed', color: 'danger' };
  return player.hasAnswered
    ? { text: 'Answered', color: 'link' }
    : { text: 'Thinking', color: 'muted' };
}

function PlayerScore({ match, seat }: { match: Match; seat: Seat }): ReactElement {
  const styles = useStyles();
  const player = match.players[seat];
  const name = seat === match.seat ? 'You' : formatPlayerName(player);
  const hasPendingAnswer = useAppSelector(selectPendingAnswer) !== null;
  const status = getPlayerStatus(match, player, seat === match.seat && hasPendingAnswer);
  return (
    <Column
      accessible
      role="group"
      aria-label={`${name}, ${formatCount(match.scores[seat], 'point')}, ${status.text}`}
      isFlexible
      gap={4}
    >
      <Row gap={6}>
        <Column isFlexible>
          <AppText variant="captionStrong" numberOfLines={1} maxFontSizeMultiplier={1.3}>
            {name}
          </AppText>
          <AppText variant="tag" color={status.color} numberOfLines={1} maxFontSizeMultiplier={1.3}>
            {status.text}
          </AppText>
        </Column>
        <AppText variant="display" isTabular maxFontSizeMultiplier={1.2}>
          {match.scores[seat]}
        </AppText>
      </Row>
      <Row gap={2} style={styles.bar}>
        {Array.from({ length: ROUND_COUNT }, (_, index) => (
          <View key={index} style={[styles.segment, styles[getSegmentState(player, index)]]} />
        ))}
      </Row>
    </Column>
  );
}

export function Scoreboard({ match }: { match: Match }): ReactElement {
  return (
    <Row gap={24}>
      <PlayerScore match={match} seat={match.seat} />
      <PlayerScore match={match} seat={getOpponentSeat(match.seat)} />
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors, tones }) => ({
  bar: { height: 8 },
  segment: { flex: 1, height: '100%', borderRadius: 3 },
  correct: { backgroundColor: colors.accent },
  wrong: { height: 3, backgroundColor: tones.danger.ink },
  answered: { borderWidth: 2, borderColor: colors.heading },
  unplayed: { backgroundColor: colors.track },
}));
