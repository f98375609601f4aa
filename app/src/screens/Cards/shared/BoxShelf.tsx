import type { DeckCounts } from '@droplight/core/rules/decks';
import { BOXES, getIntervalDays } from '@droplight/core/rules/flashcards';
import { MIN_MASTERED_BOX } from '@droplight/core/rules/readiness';
import { formatCount } from '@droplight/core/rules/text';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText, Column, Row } from '../../../components/atoms';
import { createThemedStyles, RADII } from '../../../theme';

/** A box is drawn with each of these cards once it holds at least `minCardCount`. */
const DRAWN_CARDS = [
  { minCardCount: 1, rotate: '-2deg' },
  { minCardCount: 3, rotate: '3deg' },
  { minCardCount: 8, rotate: '-4deg' },
  { minCardCount: 16, rotate: '2deg' },
  { minCardCount: 32, rotate: '-3deg' },
];
const COUNT_COLORS = { empty: 'muted', learning: 'white', mastered: 'navy' } as const;
const CARD_SPACING = 6;
const BOX_HEIGHT = 44;

interface CardBoxProps {
  box: number;
  cardCount: number;
}

function getBoxState({ box, cardCount }: CardBoxProps): keyof typeof COUNT_COLORS {
  if (cardCount === 0) return 'empty';
  return box >= MIN_MASTERED_BOX ? 'mastered' : 'learning';
}

function CardBox({ box, cardCount }: CardBoxProps): ReactElement {
  const styles = useStyles();
  const interval = formatCount(getIntervalDays(box), 'day');
  const state = getBoxState({ box, cardCount });
  const drawnCards = DRAWN_CARDS.filter(({ minCardCount }) => cardCount >= minCardCount);

  return (
    <Column
      accessible
      role="img"
      aria-label={`Box ${box}: ${formatCount(cardCount, 'card')}, back after ${interval}`}
      isFlexible
    >
      <Column
        justify="flex-end"
        style={{ height: BOX_HEIGHT + (drawnCards.length + 1) * CARD_SPACING }}
      >
        {drawnCards.map(({ rotate }, index) => (
          <View
            key={rotate}
            style={[styles.card, { top: index * CARD_SPACING + 2, transform: [{ rotate }] }]}
          />
        ))}
        <Column align="center" justify="center" style={[styles.box, styles[state]]}>
          <AppText
            variant="screenTitle"
            color={COUNT_COLORS[state]}
            isTabular
            maxFontSizeMultiplier={1.2}
          >
            {cardCount}
          </AppText>
        </Column>
      </Column>
      <AppText variant="tag" align="center" maxFontSizeMultiplier={1.2} style={styles.label}>
        {`Box ${box}`}
      </AppText>
      <AppText
        variant="caption"
        align="center"
        maxFontSizeMultiplier={1.2}
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {interval}
      </AppText>
    </Column>
  );
}

/** Draws the five boxes, each with its count and a stack of cards. */
export function BoxShelf({ boxCounts }: Pick<DeckCounts, 'boxCounts'>): ReactElement {
  return (
    <Row gap={6} align="flex-end">
      {BOXES.map((box, index) => (
        <CardBox key={box} box={box} cardCount={boxCounts[index] ?? 0} />
      ))}
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors, tones, isDark }) => ({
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
  empty: { backgroundColor: colors.inset },
  learning: { backgroundColor: isDark ? colors.orbitInner : colors.navy },
  mastered: { backgroundColor: colors.lime },
  label: { marginTop: 6 },
}));
