import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText, Column, Icon, IconTile, Row, Tag } from '../../../../components/atoms';
import { useFocusArea } from '../../../../hooks/useAreas';
import type { StudyCard } from '../../../../store/cards/selectStudyCards';
import { createThemedStyles, RADII } from '../../../../theme';

const RING_DIAMETERS = [116, 170, 236];

export function CardFront({ card }: { card: StudyCard }): ReactElement {
  const styles = useStyles();
  const focusArea = useFocusArea(card.focusAreaId);
  return (
    <Column gap={16} justify="space-between" style={styles.face}>
      <Row justify="space-between" style={styles.tags}>
        <Tag label={card.areaCode} tone="primary" />
        <AppText variant="label" color="onDarkMuted">
          {card.review ? `Box ${card.review.box}` : 'New card'}
        </AppText>
      </Row>
      <Column align="center" gap={8}>
        <Column align="center" justify="center" style={styles.emblem}>
          {RING_DIAMETERS.map((size) => (
            <View key={size} style={[styles.ring, { width: size, height: size }]} />
          ))}
          <IconTile icon={card.areaCode} tone="primary" size={76} isRound />
        </Column>
        <AppText variant="display" color="white" align="center">
          {card.concept}
        </AppText>
        <AppText variant="captionStrong" color="paleLime" align="center">
          {focusArea?.name}
        </AppText>
      </Column>
      <Row gap={6} justify="center">
        <Icon name="refresh" size={14} color="onDarkMuted" />
        <AppText variant="caption" color="onDarkMuted" style={styles.hint}>
          Think it through, then flip.
        </AppText>
      </Row>
    </Column>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  face: {
    flexGrow: 1,
    padding: 20,
    borderRadius: RADII.sheet,
    backgroundColor: colors.hero,
    overflow: 'hidden',
  },
  tags: { zIndex: 1 },
  emblem: { height: 116, marginBottom: 8 },
  ring: {
    position: 'absolute',
    borderRadius: RADII.pill,
    backgroundColor: colors.orbitInner,
    opacity: 0.22,
  },
  hint: { flexShrink: 1 },
}));
