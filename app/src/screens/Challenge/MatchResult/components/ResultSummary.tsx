import type { Match } from '@droplight/core/contract/matches';
import { getTier } from '@droplight/core/rules/rating';
import type { ReactElement } from 'react';
import { AppText, Column, Icon, Row } from '../../../../components/atoms';
import { MessageStrip } from '../../../../components/molecules';
import { formatEloDelta, formatPlayerName, TIER_LABELS } from '../../../../formatting/matches';
import { RatingFigures } from '../../components/RatingFigures';
import { TierCard } from '../../components/TierCard';
import { VersusCard } from '../../components/VersusCard';
import { formatScore, getOpponent, getOutcome, OUTCOME_STYLES } from '../../matchOutcome';
import { PromotionCard } from './PromotionCard';

/** Returns why the match ended early, or null if it was played out. */
function describeEarlyEnd(match: Match): string | null {
  const loserName = getOutcome(match) === 'loss' ? 'You' : formatPlayerName(getOpponent(match));
  switch (match.endReason) {
    case 'quit':
      return `${loserName} left the match.`;
    case 'disconnected':
      return `${loserName} stayed offline for more than 30 seconds.`;
    case 'both_disconnected':
      return 'You both lost the connection.';
    case 'server_fault':
      return 'Our server went down. Sorry about that.';
    default:
      return null;
  }
}

export function ResultSummary({ match }: { match: Match }): ReactElement {
  const { title, icon, tone } = OUTCOME_STYLES[getOutcome(match)];
  const earlyEndMessage = describeEarlyEnd(match);
  const previousElo = match.players[match.seat].elo;
  const eloDelta = match.eloDelta[match.seat];
  const elo = previousElo + eloDelta;
  const tier = getTier(elo);
  const hasTierChanged = tier !== getTier(previousElo);

  return (
    <Column gap={12}>
      <VersusCard match={match} centerText={formatScore(match)}>
        <Row gap={8} justify="center" isWrapping>
          <Icon name={icon} size={26} color="limeGlow" />
          <AppText role="heading" variant="display" color="white" align="center">
            {title}
          </AppText>
        </Row>
        {earlyEndMessage !== null && (
          <AppText color="onDarkMuted" align="center">
            {earlyEndMessage}
          </AppText>
        )}
      </VersusCard>
      {hasTierChanged && eloDelta > 0 && <PromotionCard tier={tier} />}
      {hasTierChanged && eloDelta < 0 && (
        <MessageStrip
          tone="warning"
          message={`You dropped to ${TIER_LABELS[tier]}. Win to climb back.`}
        />
      )}
      {match.mode === 'ranked' && match.status === 'finished' ? (
        <TierCard elo={elo}>
          <RatingFigures
            figures={[
              { label: 'Before', value: String(previousElo) },
              { label: 'Change', value: formatEloDelta(eloDelta), color: tone },
              { label: 'New rating', value: String(elo) },
            ]}
          />
        </TierCard>
      ) : (
        <MessageStrip message="Unranked. No rating change." />
      )}
    </Column>
  );
}
