import type { ReactElement } from 'react';
import { Button, Card, Row } from '../../../../components/atoms';
import { SectionHeading } from '../../../../components/molecules';
import { useAppDispatch, useAppSelector } from '../../../../store/hooks';
import { flushQueue } from '../../../../store/queue/flushQueue';
import {
  groupBySubject,
  selectRefusedItems,
  writesRemoved,
  writesRetried,
  type QueueItem,
} from '../../../../store/queue/queueSlice';
import type { QueuedWrite } from '../../../../store/queue/writes';
import { FactRow } from '../../shared/FactRow';

const WRITE_LABELS: Record<QueuedWrite['kind'], string> = {
  startAttempt: 'Practice test',
  saveAnswers: 'Test answers',
  submitAttempt: 'Test answers',
  abandonAttempt: 'Quitting a test',
  saveQuestion: 'Saved question',
  reportQuestion: 'Problem report',
  reviewCard: 'Card review',
  changeSetting: 'Settings change',
};

function RefusedCard({ items }: { items: QueueItem[] }): ReactElement | null {
  const dispatch = useAppDispatch();
  // The later writes of a test fail because the first one did.
  const [firstItem] = items;
  if (!firstItem) return null;

  function handleRetry(): void {
    dispatch(writesRetried(items));
    void dispatch(flushQueue());
  }

  return (
    <Card padding={14}>
      <FactRow
        icon="alert"
        tone="danger"
        title={WRITE_LABELS[firstItem.write.kind]}
        detail={firstItem.refusal ?? ''}
      />
      <Row gap={8}>
        <Button
          label="Dismiss"
          variant="neutral"
          isFlexible
          onPress={() => dispatch(writesRemoved(items))}
        />
        <Button label="Retry" variant="strong" isFlexible onPress={handleRetry} />
      </Row>
    </Card>
  );
}

/** Lists the queued writes that the server refused. */
export function RefusedSection(): ReactElement | null {
  const refusedItems = useAppSelector(selectRefusedItems);
  if (refusedItems.length === 0) return null;
  return (
    <>
      <SectionHeading title="Didn't sync" />
      {groupBySubject(refusedItems).map((items) => (
        <RefusedCard key={items[0]?.sequence} items={items} />
      ))}
    </>
  );
}
