import { listErrors } from '@droplight/core/authoring/checkDraft';
import { useId, useState, type AriaAttributes, type ReactElement } from 'react';
import { ProblemList, useFieldProblems } from './FieldProblems';
import { hasContent, useField } from './useField';

export interface FieldProps {
  /** The dotted path of the form value. */
  name: string;
  label: string;
  hint?: string;
  isLabelHidden?: boolean;
}

interface LabeledControlProps extends FieldProps {
  children: (controlProps: AriaAttributes & { id: string }) => ReactElement;
}

/** Surrounds one control with its label, hint and problems. */
export function LabeledControl({
  name,
  label,
  hint,
  isLabelHidden,
  children,
}: LabeledControlProps): ReactElement {
  const id = useId();
  const [value] = useField(name);
  const [isEdited, setIsEdited] = useState(false);
  const problems = useFieldProblems(name, isEdited || hasContent(value));
  return (
    <div className="field" onChange={() => setIsEdited(true)}>
      <div className={isLabelHidden ? 'visually-hidden' : 'field-label'}>
        <label htmlFor={id}>{label}</label>
        {hint && (
          <span id={`${id}-hint`} className="caption">
            {hint}
          </span>
        )}
      </div>
      {children({
        id,
        'aria-invalid': listErrors(problems).length > 0,
        'aria-describedby': `${id}-problems ${id}-hint`,
      })}
      <ProblemList id={`${id}-problems`} problems={problems} />
    </div>
  );
}
