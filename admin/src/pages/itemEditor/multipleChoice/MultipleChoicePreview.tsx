import { AppText, Card } from '@droplight/app/src/components/atoms';
import {
  AnswerChoices,
  AnswerExplanation,
  QuestionStem,
} from '@droplight/app/src/components/organisms';
import { CardBack } from '@droplight/app/src/screens/Cards/FlashcardDeck/components/CardBack';
import type { Question } from '@droplight/core/contract/questions';
import type { ReactElement } from 'react';
import { useFigureResolver } from '../figures/useFigureResolver';
import type { MultipleChoiceValues } from '../formValues';
import { PhoneScreen } from '../PhoneScreen';
import { createPreviewIdentity } from '../previewIdentity';

export function MultipleChoicePreview({ values }: { values: MultipleChoiceValues }): ReactElement {
  const resolveFigure = useFigureResolver();
  const { correctIndex } = values;
  const identity = createPreviewIdentity(values.focusArea);
  const question: Question = {
    pool: 'card',
    ...values,
    ...identity,
    correctIndex: correctIndex ?? 0,
    figure: resolveFigure(values.figure),
    takeaway: values.takeaway ?? undefined,
  };

  return (
    <PhoneScreen>
      {values.kind === 'flashcard' && (
        <CardBack
          card={{
            ...identity,
            concept: values.concept,
            explanation: values.cardExplanation,
            quizQuestionId: question.id,
            quiz: question,
          }}
        />
      )}
      <Card>
        {question.stem || question.figure ? (
          <QuestionStem question={question} />
        ) : (
          <AppText color="muted">The question appears here as learners will see it.</AppText>
        )}
      </Card>
      <AnswerChoices
        options={question.options}
        chosenIndex={correctIndex}
        correctIndex={correctIndex ?? undefined}
      />
      {correctIndex !== null && (
        <Card>
          <AnswerExplanation question={question} chosenIndex={correctIndex} />
        </Card>
      )}
    </PhoneScreen>
  );
}
