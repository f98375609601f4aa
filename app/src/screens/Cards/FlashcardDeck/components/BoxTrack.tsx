import { BOXES, FIRST_BOX } from '@droplight/core/rules/flashcards';
import type { ReactElement } from 'react';
import { Animated } from 'react-native';
import { AppText, Column, Row } from '../../../../components/atoms';
import { createThemedStyles } from '../../../../theme';
import { useSpringValue } from '../hooks/useSpringValue';

const BOX_WIDTH = 22;
const BOX_GAP = 3;

/** The five boxes, with a card that slides to `box`. Decorative: state the box in text too. */
export function BoxTrack({ box }: { box: number }): ReactElement {
  const styles = useStyles();
  const translateX = useSpringValue((box - FIRST_BOX) * (BOX_WIDTH + BOX_GAP));
  return (
    <Row aria-hidden gap={BOX_GAP} style={styles.track}>
      <Animated.View style={[styles.card, { transform: [{ translateX }, { rotate: '8deg' }] }]} />
      {BOXES.map((boxNumber) => (
        <Column
          key={boxNumber}
          align="center"
          justify="center"
          style={[styles.box, boxNumber === box && styles.currentBox]}
        >
          <AppText
            variant="tag"
            color={boxNumber === box ? 'strong' : 'muted'}
            allowFontScaling={false}
          >
            {boxNumber}
          </AppText>
        </Column>
      ))}
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors, tones }) => ({
  track: { paddingTop: 10 },
  card: {
    position: 'absolute',
    top: 0,
    left: 4,
    width: BOX_WIDTH - 8,
    height: 18,
    borderRadius: 3,
    backgroundColor: colors.lime,
  },
  box: {
    width: BOX_WIDTH,
    height: 24,
    borderRadius: 3,
    borderBottomLeftRadius: 7,
    borderBottomRightRadius: 7,
    backgroundColor: colors.inset,
  },
  currentBox: { backgroundColor: tones.strong.tint },
}));
