import type { SubmittedAttempt } from '@droplight/core/contract/attempts';
import { useRef, useState, type ReactElement } from 'react';
import { FlatList } from 'react-native';
import { Column } from '../../../../components/atoms';
import { EmptyState, SectionHeading, SegmentedSwitch } from '../../../../components/molecules';
import { SCREEN_CONTENT_STYLE } from '../../../../components/templates';
import { GUTTER } from '../../../../theme';
import { ReviewCard } from '../../../shared/ReviewCard';
import { BreakdownCards } from './BreakdownCards';
import { PaceCard } from './PaceCard';
import { ScoreCard } from './ScoreCard';

type ReviewFilter = 'all' | 'wrong' | 'flagged';

export function ReviewList({ attempt }: { attempt: SubmittedAttempt }): ReactElement {
  const [filter, setFilter] = useState<ReviewFilter>('all');
  const listRef = useRef<FlatList>(null);
  const summaryHeightRef = useRef(0);
  const items = attempt.questions.flatMap((question, index) => {
    const answer = attempt.answers[index];
    return answer ? [{ question, answer, questionNumber: index + 1 }] : [];
  });
  const itemsByFilter = {
    all: items,
    wrong: items.filter(({ answer }) => !answer.correct),
    flagged: items.filter(({ answer }) => answer.flagged),
  };
  const segments: { value: ReviewFilter; label: string }[] = [
    { value: 'all', label: `All ${itemsByFilter.all.length}` },
    { value: 'wrong', label: `Wrong ${itemsByFilter.wrong.length}` },
    { value: 'flagged', label: `Flagged ${itemsByFilter.flagged.length}` },
  ];

  function scrollToMisses(): void {
    setFilter('wrong');
    listRef.current?.scrollToOffset({ offset: GUTTER + summaryHeightRef.current });
  }

  return (
    <FlatList
      ref={listRef}
      data={itemsByFilter[filter]}
      keyExtractor={({ question }) => question.id}
      keyboardShouldPersistTaps="handled"
      initialNumToRender={1}
      maxToRenderPerBatch={2}
      contentContainerStyle={SCREEN_CONTENT_STYLE}
      ListHeaderComponent={
        <Column gap={12}>
          <Column
            gap={12}
            onLayout={({ nativeEvent }) => {
              summaryHeightRef.current = nativeEvent.layout.height;
            }}
          >
            <ScoreCard attempt={attempt} onReviewMisses={scrollToMisses} />
            <BreakdownCards attempt={attempt} />
            <PaceCard attempt={attempt} />
          </Column>
          <SectionHeading title="Review" />
          <SegmentedSwitch
            label="Review filter"
            segments={segments}
            value={filter}
            onChange={setFilter}
          />
        </Column>
      }
      ListEmptyComponent={
        filter === 'wrong' ? (
          <EmptyState
            icon="check"
            title="No wrong answers"
            message="Clean work. Switch to All to read the explanations."
          />
        ) : (
          <EmptyState
            icon="flag"
            title="Nothing flagged"
            message="During a test, tap the flag on any question you want to see again."
          />
        )
      }
      renderItem={({ item: { question, answer, questionNumber } }) => (
        <ReviewCard
          questionNumber={questionNumber}
          question={question}
          chosenIndex={answer.chosenIndex}
          isFlagged={answer.flagged}
        />
      )}
    />
  );
}
