import type { DeckCounts } from '@droplight/core/rules/decks';
import { BOXES, getIntervalDays } from '@droplight/core/rules/flashcards';
import { MIN_MASTERED_BOX } from '@droplight/core/rules/readiness';
import { formatCount } from '@droplight/core/rules/text';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText, Column, Row } from '../../../components/atoms';
import { createThemedStyles, RADII } from '../../../theme';

const CARD_TILTS = ['-2deg', '3deg', '-4deg', '2deg', '-3deg'];
const CARD_SPACING = 6;
const BOX_HEIGHT = 44;

interface CardBoxProps {
  box: number;
  cardCount: number;
  drawnCardCount: number;
}

function CardBox({ box, cardCount, drawnCardCount }: CardBoxProps): ReactElement {
  const styles = useStyles();
  const interval = formatCount(getIntervalDays(box), 'day');
  const filledTone = box >= MIN_MASTERED_BOX ? 'primary' : 'strong';
  const tone = cardCount > 0 ? filledTone : 'neutral';

  return (
    <Column
      accessible
      role="img"
      aria-label={`Box ${box}: ${formatCount(cardCount, 'card')}, back after ${interval}`}
      isFlexible
    >
      <Column
        justify="flex-end"
        style={{ height: BOX_HEIGHT + (drawnCardCount + 1) * CARD_SPACING }}
      >
        {CARD_TILTS.slice(0, drawnCardCount).map((rotate, index) => (
          <View
            key={rotate}
            style={[styles.card, { top: index * CARD_SPACING + 2, transform: [{ rotate }] }]}
          />
        ))}
        <Column align="center" justify="center" style={[styles.box, styles[tone]]}>
          <AppText variant="screenTitle" color={tone} isTabular maxFontSizeMultiplier={1.2}>
            {cardCount}
          </AppText>
        </Column>
      </Column>
      <AppText variant="tag" align="center" maxFontSizeMultiplier={1.2} style={styles.label}>
        {`Box ${box}`}
      </AppText>
      <AppText variant="caption" align="center" maxFontSizeMultiplier={1.2}>
        {interval}
      </AppText>
    </Column>
  );
}

/** Draws the five boxes, each with a stack of cards in proportion to its count. */
export function BoxShelf({ boxCounts }: Pick<DeckCounts, 'boxCounts'>): ReactElement {
  const fullStackCount = Math.max(...boxCounts, CARD_TILTS.length);
  return (
    <Row gap={6} align="flex-end">
      {BOXES.map((box, index) => {
        const cardCount = boxCounts[index] ?? 0;
        const drawnCardCount = Math.ceil((cardCount * CARD_TILTS.length) / fullStackCount);
        return (
          <CardBox key={box} box={box} cardCount={cardCount} drawnCardCount={drawnCardCount} />
        );
      })}
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors, tones }) => ({
  card: {
    position: 'absolute',
    left: '12%',
    right: '12%',
    height: 28,
    borderRadius: 4,
    borderWidth: 1.5,
    borderColor: colors.accent,
    backgroundColor: tones.selected.tint,
  },
  box: {
    height: BOX_HEIGHT,
    borderRadius: 5,
    borderBottomLeftRadius: RADII.button,
    borderBottomRightRadius: RADII.button,
  },
  neutral: { backgroundColor: tones.neutral.tint },
  strong: { backgroundColor: tones.strong.tint },
  primary: { backgroundColor: tones.primary.tint },
  label: { marginTop: 6 },
}));
