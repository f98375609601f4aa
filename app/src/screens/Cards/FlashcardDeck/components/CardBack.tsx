import type { Flashcard } from '@droplight/core/contract/flashcards';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText, Card, IconTile, Row } from '../../../../components/atoms';
import { useFocusArea } from '../../../../hooks/useAreas';
import { createThemedStyles, RADII } from '../../../../theme';

export function CardBack({ card }: { card: Flashcard }): ReactElement {
  const styles = useStyles();
  const focusArea = useFocusArea(card.focusAreaId);
  return (
    <Card padding={20} gap={14} style={styles.face}>
      <Row gap={12}>
        <IconTile icon={card.areaCode} tone={card.areaCode} size={40} />
        <AppText variant="screenTitle" isFlexible>
          {card.concept}
        </AppText>
      </Row>
      <View style={styles.rule} />
      <AppText variant="question" color="body">
        {card.explanation}
      </AppText>
      <AppText variant="label" style={styles.source}>
        {focusArea && `${card.areaCode} · ${focusArea.name}`}
      </AppText>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  face: { flexGrow: 1, borderRadius: RADII.sheet },
  source: { marginTop: 'auto' },
  rule: { height: 2, marginHorizontal: -20, backgroundColor: colors.lime },
}));
