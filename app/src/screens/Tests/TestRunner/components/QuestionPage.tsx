import type { Question, QuestionPrompt } from '@droplight/core/contract/questions';
import { useRef, useState, type ReactElement } from 'react';
import type { LayoutChangeEvent, ScrollView } from 'react-native';
import { Card, Row, Tag } from '../../../../components/atoms';
import { AnswerChoices, QuestionStem } from '../../../../components/organisms';
import { ScreenScroll } from '../../../../components/templates';
import { useFocusArea } from '../../../../hooks/useAreas';
import { useReduceMotion } from '../../../../hooks/useReduceMotion';
import { hasKey, type AnswerDraft } from '../../../../store/attempts/attemptsSlice';
import { QuestionReview } from '../../../shared/QuestionReview';

/** How much of the marked choices stays visible above a newly revealed explanation. */
const VISIBLE_CHOICES_HEIGHT = 160;

interface QuestionPageProps {
  question: QuestionPrompt | Question;
  answer: AnswerDraft;
  onUpdate: (update: Partial<AnswerDraft>) => void;
}

export function QuestionPage({ question, answer, onUpdate }: QuestionPageProps): ReactElement {
  const { chosenIndex, struckIndexes, isChecked } = answer;
  const scrollRef = useRef<ScrollView>(null);
  const isMotionReduced = useReduceMotion();
  const focusArea = useFocusArea(question.focusAreaId);
  const [wasCheckedOnMount] = useState(isChecked);
  const markedQuestion = isChecked && hasKey(question) ? question : null;

  function handleChoose(index: number): void {
    onUpdate({
      chosenIndex: index,
      struckIndexes: struckIndexes.filter((struck) => struck !== index),
    });
  }

  function handleToggleStrike(index: number): void {
    if (struckIndexes.includes(index))
      onUpdate({ struckIndexes: struckIndexes.filter((struck) => struck !== index) });
    else
      onUpdate({
        struckIndexes: [...struckIndexes, index],
        chosenIndex: chosenIndex === index ? null : chosenIndex,
      });
  }

  function scrollToExplanation({ nativeEvent }: LayoutChangeEvent): void {
    scrollRef.current?.scrollTo({
      y: nativeEvent.layout.y - VISIBLE_CHOICES_HEIGHT,
      animated: !isMotionReduced,
    });
  }

  return (
    <ScreenScroll ref={scrollRef}>
      <Card>
        {hasKey(question) && focusArea && (
          <Row>
            <Tag label={focusArea.name} tone={question.areaCode} />
          </Row>
        )}
        <QuestionStem question={question} />
      </Card>
      <AnswerChoices
        options={question.options}
        chosenIndex={chosenIndex}
        correctIndex={markedQuestion?.correctIndex}
        struckIndexes={struckIndexes}
        onChoose={handleChoose}
        onToggleStrike={handleToggleStrike}
      />
      {markedQuestion && (
        <Card onLayout={wasCheckedOnMount ? undefined : scrollToExplanation}>
          <QuestionReview question={markedQuestion} chosenIndex={chosenIndex} />
        </Card>
      )}
    </ScreenScroll>
  );
}
