import { OPTION_LETTERS } from '@droplight/core/rules/questionFormat';
import type { ReactElement } from 'react';
import { Badge } from '../../../components/Badge';
import { IndexRadio } from '../../../forms/choiceControls';
import { GroupProblems } from '../../../forms/FieldProblems';
import { TextControl } from '../../../forms/textControls';

export function OptionFields({ correctIndex }: { correctIndex: number | null }): ReactElement {
  return (
    <fieldset className="stack compact">
      <legend className="field-label">
        Options <span className="caption">Click a letter to make it the answer</span>
      </legend>
      {OPTION_LETTERS.map((letter, index) => (
        <div key={letter} className="inset selectable row top">
          <IndexRadio
            name="correctIndex"
            index={index}
            marker={letter}
            label={`${letter} is the answer`}
          />
          <div className="grow stack compact">
            <TextControl
              name={`options.${index}`}
              label={`Option ${letter}`}
              placeholder={`Option ${letter}`}
              rows={1}
              isLabelHidden
            />
            {index === correctIndex ? (
              <p>
                <Badge tone="success" icon="check">
                  The answer
                </Badge>
              </p>
            ) : (
              <div className="option-note">
                <TextControl
                  name={`optionNotes.${index}`}
                  label={`Note ${letter}`}
                  placeholder={`Why ${letter} is wrong`}
                  rows={1}
                  isLabelHidden
                  isOptional
                />
              </div>
            )}
          </div>
        </div>
      ))}
      <GroupProblems name="options" />
      <GroupProblems name="correctIndex" isTouched={false} />
    </fieldset>
  );
}
