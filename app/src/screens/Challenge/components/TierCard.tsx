import { getNextTier, getTier, TIER_MIN_ELO } from '@droplight/core/rules/rating';
import { formatCount } from '@droplight/core/rules/text';
import type { ReactElement, ReactNode } from 'react';
import { AppText, Card, Column, ProgressBar, Row } from '../../../components/atoms';
import { TIER_LABELS } from '../../../formatting/matches';
import { useAppTheme } from '../../../theme';
import { TIER_COLORS } from '../../../theme/tiers';
import { TierEmblem } from './TierEmblem';

/** Bronze has no lower bound, so its bar uses the span of the other tiers. */
const TIER_SPAN_ELO = TIER_MIN_ELO.gold - TIER_MIN_ELO.silver;

export const MASTER_TECH_NOTE = 'Master Tech is a game rank, not an ASE credential.';

function NextTierProgress({ elo }: { elo: number }): ReactElement {
  const nextTier = getNextTier(getTier(elo));
  if (!nextTier)
    return (
      <AppText variant="caption" color="body">
        {MASTER_TECH_NOTE}
      </AppText>
    );

  const remainingElo = TIER_MIN_ELO[nextTier] - elo;
  return (
    <>
      <Card padding={2}>
        <ProgressBar percent={Math.max(0, 100 - (100 * remainingElo) / TIER_SPAN_ELO)} />
      </Card>
      <AppText variant="captionStrong" color="body">
        {`${formatCount(remainingElo, 'point')} to ${TIER_LABELS[nextTier]}`}
      </AppText>
    </>
  );
}

export function TierCard({ elo, children }: { elo: number; children: ReactNode }): ReactElement {
  const { isDark } = useAppTheme();
  const tier = getTier(elo);
  const { metal, lightTint, darkTint } = TIER_COLORS[tier];
  return (
    <Card
      style={{
        borderWidth: 1.5,
        borderColor: metal,
        backgroundColor: isDark ? darkTint : lightTint,
      }}
    >
      <Row gap={14}>
        <TierEmblem tier={tier} size={76} />
        <Column isFlexible gap={6}>
          <AppText role="heading" variant="title">
            {TIER_LABELS[tier]}
          </AppText>
          <NextTierProgress elo={elo} />
        </Column>
      </Row>
      {children}
    </Card>
  );
}
