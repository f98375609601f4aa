import type { Question } from '@droplight/core/contract/questions';
import { isCorrectChoice } from '@droplight/core/rules/marking';
import { memo, type ReactElement } from 'react';
import { AppText, Card, Column, Row, Tag } from '../../components/atoms';
import { AnswerChoices, QuestionStem } from '../../components/organisms';
import { useFocusArea } from '../../hooks/useAreas';
import { QuestionReview } from './QuestionReview';

interface ReviewCardProps {
  questionNumber: number;
  question: Question;
  chosenIndex: number | null;
  isFlagged?: boolean;
}

/** One question of a review list: its stem, marked choices and explanation. */
export const ReviewCard = memo(function ReviewCard({
  questionNumber,
  question,
  chosenIndex,
  isFlagged,
}: ReviewCardProps): ReactElement {
  const title = `Question ${questionNumber}`;
  const focusArea = useFocusArea(question.focusAreaId);
  return (
    <Card role="article" aria-label={title}>
      <Column gap={2}>
        <Row gap={6}>
          <AppText role="heading" variant="label" isFlexible>
            {title}
          </AppText>
          {isFlagged && <Tag label="Flagged" tone="warning" icon="flag" />}
          {isCorrectChoice(question, chosenIndex) ? (
            <Tag label="Right" tone="success" icon="check" />
          ) : (
            <Tag label={chosenIndex === null ? 'Blank' : 'Wrong'} tone="danger" icon="close" />
          )}
        </Row>
        {focusArea && <AppText variant="caption">{focusArea.name}</AppText>}
      </Column>
      <QuestionStem question={question} />
      <AnswerChoices
        options={question.options}
        chosenIndex={chosenIndex}
        correctIndex={question.correctIndex}
      />
      <QuestionReview question={question} chosenIndex={chosenIndex} />
    </Card>
  );
});
