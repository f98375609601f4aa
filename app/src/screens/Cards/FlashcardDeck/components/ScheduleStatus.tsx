import { FIRST_BOX, LAST_BOX } from '@droplight/core/rules/flashcards';
import type { ReactElement } from 'react';
import { AppText, Column, Row } from '../../../../components/atoms';
import { useToday } from '../../../../hooks/useToday';
import type { CardResult } from '../../../../store/cards/reviewCard';
import type { StudyCard } from '../../../../store/cards/selectStudyCards';
import { formatBoxChange, formatNextReview } from '../formatSchedule';
import { BoxTrack } from './BoxTrack';

interface ScheduleStatusProps {
  card: StudyCard;
  result: CardResult | undefined;
}

/** Shows a card's box, and after its quiz the box that it moved to and its next review. */
export function ScheduleStatus({ card, result }: ScheduleStatusProps): ReactElement {
  const today = useToday();
  const box = (result ?? card).review?.box ?? FIRST_BOX;
  return (
    <Row gap={12}>
      <Column aria-live="polite" isFlexible>
        {result ? (
          <>
            <AppText variant="strong" color={result.review.lastResult ? 'success' : 'danger'}>
              {formatBoxChange(result)}
            </AppText>
            <AppText variant="caption">{formatNextReview(result.review.dueAt, today)}</AppText>
          </>
        ) : (
          <>
            <AppText variant="strong">{`In box ${box}`}</AppText>
            <AppText variant="caption">
              {box === LAST_BOX ? 'Get it right to stay.' : 'Get it right to move up.'}
            </AppText>
          </>
        )}
      </Column>
      <BoxTrack box={box} />
    </Row>
  );
}
