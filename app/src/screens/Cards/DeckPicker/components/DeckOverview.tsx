import type { Area } from '@droplight/core/contract/areas';
import { MAX_ROUND_LENGTH, type DeckCounts } from '@droplight/core/rules/decks';
import { formatCount } from '@droplight/core/rules/text';
import type { ReactElement } from 'react';
import { AppText, Button, Card, Column, IconTile, Row } from '../../../../components/atoms';
import { BoxShelf } from '../../shared/BoxShelf';
import { CountTags } from '../../shared/CountTags';

interface DeckOverviewProps {
  area: Area | undefined;
  counts: DeckCounts;
  onStart: () => void;
}

function formatStartLabel({ dueCount, newCount }: DeckCounts): string {
  if (dueCount > 0) return `Review ${formatCount(dueCount, 'due card')}`;
  if (newCount > 0) return `Learn ${formatCount(Math.min(newCount, MAX_ROUND_LENGTH), 'new card')}`;
  return 'Review ahead';
}

export function DeckOverview({ area, counts, onStart }: DeckOverviewProps): ReactElement {
  return (
    <Card gap={14}>
      <Row gap={12}>
        <IconTile icon={area?.code ?? 'cards'} tone={area?.code ?? 'soft'} size={48} />
        <Column isFlexible gap={4}>
          <AppText role="heading" variant="heading">
            {area ? `${area.code} ${area.name}` : 'All your cards'}
          </AppText>
          <CountTags counts={counts} />
        </Column>
      </Row>
      <BoxShelf boxCounts={counts.boxCounts} />
      <AppText variant="caption" align="center">
        Get a card right and it moves up a box. Miss it and it goes back to box 1.
      </AppText>
      <Button label={formatStartLabel(counts)} icon="play" onPress={onStart} />
    </Card>
  );
}
