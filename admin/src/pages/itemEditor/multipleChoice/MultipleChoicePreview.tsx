import { AppText, Card, Divider, IconTile, Row } from '@droplight/app/src/components/atoms';
import {
  AnswerChoices,
  AnswerExplanation,
  QuestionStem,
} from '@droplight/app/src/components/organisms';
import type { FlashcardDraft } from '@droplight/core/authoring/drafts';
import { getAreaCode } from '@droplight/core/rules/areas';
import type { ReactElement } from 'react';
import { useFigureResolver } from '../figures/useFigureResolver';
import { omitAnswerNote, type MultipleChoiceValues } from '../formValues';
import { PhoneScreen } from '../PhoneScreen';

type CardText = Pick<FlashcardDraft, 'focusArea' | 'concept' | 'cardExplanation'>;

function ConceptCard({ card }: { card: CardText }): ReactElement {
  const areaCode = getAreaCode(card.focusArea);
  return (
    <Card padding={20} gap={14}>
      <Row gap={12}>
        {card.focusArea !== '' && <IconTile icon={areaCode} tone={areaCode} size={40} />}
        <AppText variant="screenTitle" isFlexible>
          {card.concept || 'The concept'}
        </AppText>
      </Row>
      <Divider />
      <AppText variant="question" color="body">
        {card.cardExplanation}
      </AppText>
    </Card>
  );
}

export function MultipleChoicePreview({ values }: { values: MultipleChoiceValues }): ReactElement {
  const resolveFigure = useFigureResolver();
  const { stem, options, correctIndex } = values;
  const figure = resolveFigure(values.figure);
  const takeaway = values.takeaway ?? undefined;

  return (
    <PhoneScreen>
      {values.kind === 'flashcard' && <ConceptCard card={values} />}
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
