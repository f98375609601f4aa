import type { Flashcard } from '@droplight/core/contract/flashcards';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText, Card, IconTile, Row } from '../atoms';
import { createThemedStyles, RADII } from '../../theme';

interface CardBackProps {
  card: Pick<Flashcard, 'areaCode' | 'concept' | 'explanation'>;
  focusAreaName?: string;
}

export function CardBack({ card, focusAreaName }: CardBackProps): ReactElement {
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
      <AppText variant="label" style={styles.source}>
        {focusAreaName ? `${card.areaCode} · ${focusAreaName}` : card.areaCode}
      </AppText>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  face: { flexGrow: 1, borderRadius: RADII.sheet },
  source: { marginTop: 'auto' },
  rule: { height: 2, marginHorizontal: -20, backgroundColor: colors.lime },
}));
