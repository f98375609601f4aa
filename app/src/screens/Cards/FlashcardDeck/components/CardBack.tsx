import type { Flashcard } from '@droplight/core/contract/flashcards';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText, Card, IconTile, Row } from '../../../../components/atoms';
import { createThemedStyles, RADII } from '../../../../theme';

export function CardBack({ card }: { card: Flashcard }): ReactElement {
  const styles = useStyles();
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
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  face: { flexGrow: 1, borderRadius: RADII.sheet },
  rule: { height: 2, marginHorizontal: -20, backgroundColor: colors.lime },
}));
