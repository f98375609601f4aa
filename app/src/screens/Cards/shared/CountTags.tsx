import type { DeckCounts } from '@droplight/core/rules/decks';
import type { ReactElement } from 'react';
import { Row, Tag } from '../../../components/atoms';

export function CountTags({ counts }: { counts: DeckCounts }): ReactElement {
  const { dueCount, newCount } = counts;
  return (
    <Row gap={6} isWrapping>
      {dueCount > 0 && <Tag label={`${dueCount} due`} tone="warning" icon="clock" />}
      {newCount > 0 && <Tag label={`${newCount} new`} />}
      {dueCount + newCount === 0 && <Tag label="Caught up" tone="success" icon="check" />}
    </Row>
  );
}
