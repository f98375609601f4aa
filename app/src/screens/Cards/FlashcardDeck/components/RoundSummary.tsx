import { countWhere } from '@droplight/core/rules/collections';
import type { DeckCounts } from '@droplight/core/rules/decks';
import { formatCount } from '@droplight/core/rules/text';
import { Fragment, type ReactElement } from 'react';
import { AppText, Card, Column, Divider, IconTile, Row } from '../../../../components/atoms';
import { SectionHeading } from '../../../../components/molecules';
import { ScreenScroll } from '../../../../components/templates';
import { useStreak } from '../../../../hooks/useStreak';
import { useToday } from '../../../../hooks/useToday';
import type { CardResult } from '../../../../store/cards/reviewCard';
import { createThemedStyles, RADII } from '../../../../theme';
import { StreakSummary } from '../../../shared/StreakSummary';
import { BoxShelf } from '../../shared/BoxShelf';
import { CountTags } from '../../shared/CountTags';
import { formatBoxChange, formatNextReview } from '../formatSchedule';
import { ResultFan } from './ResultFan';

interface RoundSummaryProps {
  results: CardResult[];
  deckCounts: DeckCounts;
}

function formatVerdict(missedCount: number): string {
  if (missedCount === 0) return 'Clean work. Not one miss.';
  return `${formatCount(missedCount, 'card')} to try again tomorrow.`;
}

export function RoundSummary({ results, deckCounts }: RoundSummaryProps): ReactElement {
  const styles = useStyles();
  const today = useToday();
  const streak = useStreak();
  const correctCount = countWhere(results, ({ review }) => review.lastResult);

  return (
    <ScreenScroll>
      <Column align="center" gap={2} style={styles.hero}>
        <ResultFan results={results} />
        <AppText role="heading" variant="display" color="white" align="center">
          {`${correctCount} of ${results.length} right`}
        </AppText>
        <AppText color="onDarkMuted" align="center">
          {formatVerdict(results.length - correctCount)}
        </AppText>
      </Column>
      {streak && (
        <Card>
          <StreakSummary streak={streak} />
        </Card>
      )}
      <Card>
        <Row gap={8} justify="space-between" isWrapping>
          <AppText role="heading" variant="heading">
            Your boxes
          </AppText>
          <CountTags counts={deckCounts} />
        </Row>
        <BoxShelf boxCounts={deckCounts.boxCounts} />
      </Card>
      <SectionHeading title="This round" />
      <Card>
        {results.map((result, index) => (
          <Fragment key={result.card.id}>
            {index > 0 && <Divider />}
            <Row gap={12}>
              <IconTile
                icon={result.review.lastResult ? 'check' : 'close'}
                tone={result.review.lastResult ? 'success' : 'danger'}
                size={32}
              />
              <Column isFlexible gap={2}>
                <AppText variant="strong">{result.card.concept}</AppText>
                <AppText variant="caption">
                  {`${formatBoxChange(result)} · ${formatNextReview(result.review.dueAt, today)}`}
                </AppText>
              </Column>
            </Row>
          </Fragment>
        ))}
      </Card>
    </ScreenScroll>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  hero: { padding: 20, paddingTop: 28, borderRadius: RADII.card, backgroundColor: colors.hero },
}));
