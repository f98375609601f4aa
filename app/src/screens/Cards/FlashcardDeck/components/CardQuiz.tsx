import type { Flashcard } from '@droplight/core/contract/flashcards';
import { useRef, type ReactElement } from 'react';
import { useWindowDimensions, type LayoutChangeEvent, type ScrollView } from 'react-native';
import { Button, Card, Row, Tag } from '../../../../components/atoms';
import { AnswerChoices, QuestionStem } from '../../../../components/organisms';
import { ScreenScroll } from '../../../../components/templates';
import { useReduceMotion } from '../../../../hooks/useReduceMotion';
import type { CardResult } from '../../../../store/cards/reviewCard';
import { QuestionReview } from '../../../shared/QuestionReview';

/** The share of the window that the marked choices keep above the explanation. */
const VISIBLE_CHOICES_RATIO = 0.35;

interface CardQuizProps {
  card: Flashcard;
  result: CardResult | undefined;
  onChoose: (chosenIndex: number) => void;
  onReread: () => void;
}

export function CardQuiz({ card, result, onChoose, onReread }: CardQuizProps): ReactElement {
  const { quiz } = card;
  const scrollRef = useRef<ScrollView>(null);
  const { height } = useWindowDimensions();
  const isMotionReduced = useReduceMotion();

  function revealExplanation({ nativeEvent }: LayoutChangeEvent): void {
    const y = nativeEvent.layout.y - height * VISIBLE_CHOICES_RATIO;
    scrollRef.current?.scrollTo({ y, animated: !isMotionReduced });
  }

  return (
    <ScreenScroll ref={scrollRef}>
      <Card>
        <Row>
          <Tag label={card.concept} tone={card.areaCode} icon="cards" />
        </Row>
        <QuestionStem question={quiz} />
      </Card>
      <AnswerChoices
        options={quiz.options}
        chosenIndex={result?.chosenIndex ?? null}
        correctIndex={result && quiz.correctIndex}
        onChoose={onChoose}
      />
      {result ? (
        <Card onLayout={revealExplanation}>
          <QuestionReview question={quiz} chosenIndex={result.chosenIndex} />
        </Card>
      ) : (
        <Button label="Read the card again" variant="link" icon="undo" onPress={onReread} />
      )}
    </ScreenScroll>
  );
}
