import { OPTION_LETTERS } from '@droplight/core/rules/questionFormat';
import type { ReactElement } from 'react';
import { Column, IconButton } from '../../atoms';
import { ChoiceRow, type ChoiceState } from '../../molecules';

interface AnswerChoicesProps {
  options: readonly string[];
  chosenIndex: number | null;
  /** Providing it marks the choices and makes them read-only. */
  correctIndex?: number;
  onChoose?: (index: number) => void;
  struckIndexes?: readonly number[];
  onToggleStrike?: (index: number) => void;
}

function getChoiceState(
  index: number,
  { chosenIndex, correctIndex }: AnswerChoicesProps,
): ChoiceState {
  if (index === correctIndex) return 'correct';
  if (index !== chosenIndex) return 'idle';
  return correctIndex === undefined ? 'selected' : 'wrong';
}

function getMarkLabel(state: ChoiceState, isChosen: boolean): string | undefined {
  if (state === 'correct') return isChosen ? 'Correct answer, your choice' : 'Correct answer';
  return state === 'wrong' ? 'Your choice, wrong' : undefined;
}

export function AnswerChoices(props: AnswerChoicesProps): ReactElement {
  const {
    options,
    chosenIndex,
    correctIndex,
    onChoose,
    struckIndexes = [],
    onToggleStrike,
  } = props;
  const isEditable = correctIndex === undefined;
  return (
    <Column role="radiogroup" aria-label="Answers" gap={8}>
      {OPTION_LETTERS.map((letter, index) => {
        const option = options[index] ?? '';
        const state = getChoiceState(index, props);
        const markLabel = getMarkLabel(state, index === chosenIndex);
        const isStruck = isEditable && struckIndexes.includes(index);
        return (
          <ChoiceRow
            key={letter}
            label={option}
            marker={{ text: letter }}
            state={state}
            detail={markLabel}
            isChecked={index === chosenIndex}
            isStruck={isStruck}
            accessibleLabel={[letter, option, markLabel, isStruck && 'Struck out']
              .filter(Boolean)
              .join('. ')}
            onPress={isEditable && onChoose ? () => onChoose(index) : undefined}
            trailing={
              isEditable &&
              onToggleStrike && (
                <IconButton
                  icon={isStruck ? 'undo' : 'strike'}
                  label={`${isStruck ? 'Restore' : 'Strike out'} option ${letter}`}
                  color="muted"
                  size={18}
                  onPress={() => onToggleStrike(index)}
                />
              )
            }
          />
        );
      })}
    </Column>
  );
}
