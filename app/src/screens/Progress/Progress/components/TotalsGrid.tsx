import type { ProgressTotals } from '@droplight/core/contract/progress';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText, Column, Icon, Row } from '../../../../components/atoms';
import { useAppTheme } from '../../../../theme';

const TILES = [
  { key: 'attemptCount', label: 'Tests taken', icon: 'clipboard', tone: 'A1' },
  { key: 'correctAnswerCount', label: 'Right answers', icon: 'check', tone: 'A6' },
  { key: 'cardReviewCount', label: 'Card reviews', icon: 'cards', tone: 'A4' },
  { key: 'caseCount', label: 'Cases worked', icon: 'wrench', tone: 'A2' },
] as const;

export function TotalsGrid({ totals }: { totals: ProgressTotals }): ReactElement {
  const { tones } = useAppTheme();
  return (
    <Row gap={8} align="stretch" isWrapping>
      {TILES.map(({ key, label, icon, tone }) => (
        <Column
          key={key}
          accessible
          role="group"
          aria-label={`${label}: ${totals[key]}`}
          gap={4}
          style={[styles.tile, { backgroundColor: tones[tone].tint }]}
        >
          <Row justify="space-between">
            <Icon name={icon} size={22} color={tone} />
            <AppText variant="title" color={tone} maxFontSizeMultiplier={1.3}>
              {totals[key].toLocaleString('en-US')}
            </AppText>
          </Row>
          <AppText variant="captionStrong">{label}</AppText>
        </Column>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: { flexBasis: '40%', flexGrow: 1, padding: 12, borderRadius: 14 },
});
