import type { Match } from '@droplight/core/contract/matches';
import { PHASE_DURATIONS_MS } from '@droplight/core/rules/matchState';
import { getTier } from '@droplight/core/rules/rating';
import { SECOND_MS } from '@droplight/core/rules/time';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText, Column, ScoreRing } from '../../../../components/atoms';
import { ScreenScroll } from '../../../../components/templates';
import { TIER_LABELS } from '../../../../formatting/matches';
import { useRemainingMs } from '../../../../hooks/useRemainingMs';
import { VersusCard } from '../../components/VersusCard';

export function MatchIntro({ match }: { match: Match }): ReactElement {
  const remainingMs = Math.min(useRemainingMs(match.deadlineAt), PHASE_DURATIONS_MS.countdown);
  const remainingSeconds = remainingMs / SECOND_MS;
  return (
    <ScreenScroll contentContainerStyle={styles.content}>
      <VersusCard
        match={match}
        centerText="VS"
        describePlayer={({ elo }) => `${TIER_LABELS[getTier(elo)]} ${elo}`}
      >
        <AppText role="heading" variant="display" color="white">
          Get ready
        </AppText>
      </VersusCard>
      <Column align="center">
        <ScoreRing
          percent={(100 * remainingMs) / PHASE_DURATIONS_MS.countdown}
          value={remainingSeconds > 0 ? String(remainingSeconds) : 'Go'}
          accessibleLabel={`First question in ${remainingSeconds}`}
          size={90}
        />
      </Column>
    </ScreenScroll>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, justifyContent: 'center', gap: 32 } });
