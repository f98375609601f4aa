import type { Question } from '@droplight/core/contract/questions';
import { isCorrectChoice } from '@droplight/core/rules/marking';
import { OPTION_LETTERS } from '@droplight/core/rules/questionFormat';
import type { ReactElement } from 'react';
import { AppText, Column, IconTile, Row } from '../../atoms';
import { InsetPanel, TipCard } from '../../molecules';

interface AnswerExplanationProps {
  question: Pick<Question, 'correctIndex' | 'explanation' | 'optionNotes' | 'takeaway'>;
  chosenIndex: number | null;
}

function getVerdict({ question, chosenIndex }: AnswerExplanationProps): string {
  if (isCorrectChoice(question, chosenIndex)) return 'Correct.';
  return chosenIndex === null ? 'Left blank, so it counts as wrong.' : 'Not this time.';
}

export function AnswerExplanation({ question, chosenIndex }: AnswerExplanationProps): ReactElement {
  const isCorrect = isCorrectChoice(question, chosenIndex);
  const keyLetter = OPTION_LETTERS[question.correctIndex];
  const notes = question.optionNotes.flatMap((text, index) =>
    text ? [{ text, index, letter: OPTION_LETTERS[index] }] : [],
  );
  const chosenNote = notes.find(({ index }) => index === chosenIndex);
  const otherNotes = notes.filter((note) => note !== chosenNote);

  return (
    <Column gap={10}>
      <Row gap={10} aria-live="polite">
        <IconTile
          icon={isCorrect ? 'check' : 'close'}
          tone={isCorrect ? 'success' : 'danger'}
          size={28}
        />
        <AppText
          variant="heading"
          isFlexible
        >{`${getVerdict({ question, chosenIndex })} The answer is ${keyLetter}.`}</AppText>
      </Row>
      {chosenNote && (
        <InsetPanel title={`Why not ${chosenNote.letter}`} titleColor="danger">
          <AppText>{chosenNote.text}</AppText>
        </InsetPanel>
      )}
      <InsetPanel title={`Why ${keyLetter} is the answer`} titleColor="success">
        <AppText>{question.explanation}</AppText>
      </InsetPanel>
      {otherNotes.length > 0 && (
        <InsetPanel title="The other options">
          {otherNotes.map(({ letter, text }) => (
            <Row key={letter} gap={10} align="baseline">
              <AppText variant="strong">{letter}</AppText>
              <AppText isFlexible>{text}</AppText>
            </Row>
          ))}
        </InsetPanel>
      )}
      {question.takeaway !== undefined && <TipCard label="Takeaway" text={question.takeaway} />}
    </Column>
  );
}
