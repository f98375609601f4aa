import type { Recommendation } from '@droplight/core/contract/analysis';
import type { ReactElement } from 'react';
import { AppText, Card, Column, Icon, Row, Tag, Touchable } from '../../components/atoms';
import { useFocusArea } from '../../hooks/useAreas';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { RADII, useAppTheme } from '../../theme';
import { StyleSheet, View } from 'react-native';
import { useTestLauncher } from './tests/useTestLauncher';

/** Opens the focus area's filtered deck or starts its targeted test. */
export function RecommendationRow({
  recommendation,
}: {
  recommendation: Recommendation;
}): ReactElement | null {
  const { focusAreaId, accuracyPct, isWeak, action } = recommendation;
  const { tones } = useAppTheme();
  const navigation = useStackNavigation();
  const { startPractice } = useTestLauncher();
  const focusArea = useFocusArea(focusAreaId);
  if (!focusArea) return null;
  const { areaCode, name } = focusArea;

  function handlePress(): void {
    if (action === 'deck') navigation.navigate('FlashcardDeck', { areaCode, focusAreaId });
    else startPractice(areaCode, { type: 'focus_area', focusAreaId });
  }

  return (
    <Card padding={0} style={styles.card}>
      <Touchable onPress={handlePress} style={styles.row}>
        <View style={[styles.edge, { backgroundColor: tones[areaCode].ink }]} />
        <Column isFlexible gap={4} style={styles.text}>
          <AppText variant="strong">{`${areaCode} · ${name}`}</AppText>
          <Row gap={8} isWrapping>
            {isWeak && <Tag label="Weak" tone="warning" />}
            <AppText variant="caption">{`${accuracyPct}% right · ${action === 'deck' ? 'Study the cards' : 'Take a focus test'}`}</AppText>
          </Row>
        </Column>
        <Icon name="chevronRight" size={16} color="muted" />
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADII.button, overflow: 'hidden' },
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingRight: 14 },
  edge: { width: 4, alignSelf: 'stretch' },
  text: { paddingVertical: 12 },
});
