import { AppText, Card } from '@droplight/app/src/components/atoms';
import {
  AnswerChoices,
  AnswerExplanation,
  CardBack,
  QuestionStem,
} from '@droplight/app/src/components/organisms';
import { getAreaCode } from '@droplight/core/rules/areas';
import type { ReactElement } from 'react';
import { useFigureResolver } from '../figures/useFigureResolver';
import { omitAnswerNote, type MultipleChoiceValues } from '../formValues';
import { PhoneScreen } from '../PhoneScreen';

export function MultipleChoicePreview({ values }: { values: MultipleChoiceValues }): ReactElement {
  const resolveFigure = useFigureResolver();
  const { stem, options, correctIndex } = values;
  const figure = resolveFigure(values.figure);
  const takeaway = values.takeaway ?? undefined;

  return (
    <PhoneScreen>
      {values.kind === 'flashcard' && values.focusArea !== '' && (
        <CardBack
          card={{
            areaCode: getAreaCode(values.focusArea),
            concept: values.concept || 'The concept',
            explanation: values.cardExplanation,
          }}
        />
      )}
      <Card>
        {stem || figure ? (
          <QuestionStem question={{ stem, figure }} />
        ) : (
          <AppText color="muted">The question appears here as learners will see it.</AppText>
        )}
      </Card>
      <AnswerChoices
        options={options}
        chosenIndex={correctIndex}
        correctIndex={correctIndex ?? undefined}
      />
      {correctIndex !== null && (
        <Card>
          <AnswerExplanation
            question={{ ...omitAnswerNote(values), correctIndex, takeaway }}
            chosenIndex={correctIndex}
          />
        </Card>
      )}
    </PhoneScreen>
  );
}
