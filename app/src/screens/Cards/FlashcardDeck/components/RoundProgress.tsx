import { countWhere } from '@droplight/core/rules/collections';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText, Column, Row } from '../../../../components/atoms';
import type { CardResult } from '../../../../store/cards/reviewCard';
import { createThemedStyles, GUTTER } from '../../../../theme';

interface RoundProgressProps {
  cardCount: number;
  currentIndex: number;
  results: CardResult[];
}

export function RoundProgress({
  cardCount,
  currentIndex,
  results,
}: RoundProgressProps): ReactElement {
  const styles = useStyles();
  const correctCount = countWhere(results, ({ review }) => review.lastResult);

  function getSegmentState(index: number): 'correct' | 'wrong' | 'current' | 'upcoming' {
    const result = results[index];
    if (result) return result.review.lastResult ? 'correct' : 'wrong';
    return index === currentIndex ? 'current' : 'upcoming';
  }

  return (
    <Column gap={8} style={styles.container}>
      <Row justify="space-between" isWrapping>
        <AppText
          variant="captionStrong"
          isTabular
        >{`Card ${currentIndex + 1} of ${cardCount}`}</AppText>
        {results.length > 0 && <AppText variant="caption">{`${correctCount} right`}</AppText>}
      </Row>
      <Row aria-hidden gap={4}>
        {Array.from({ length: cardCount }, (_, index) => (
          <View key={index} style={[styles.segment, styles[getSegmentState(index)]]} />
        ))}
      </Row>
    </Column>
  );
}

const useStyles = createThemedStyles(({ colors, tones }) => ({
  container: { paddingHorizontal: GUTTER, paddingBottom: 12 },
  segment: { flex: 1, height: 6, borderRadius: 3 },
  correct: { backgroundColor: colors.accent },
  wrong: { backgroundColor: tones.danger.ink },
  current: { backgroundColor: colors.heading },
  upcoming: { backgroundColor: colors.track },
}));
