import type { ContentProblem } from '@droplight/core/authoring/problems';
import { createContext, useContext, type ReactElement } from 'react';
import { Glyph } from '../components/Glyph';

export const FormChecksContext = createContext<{
  problems: readonly ContentProblem[];
  /** True once the editor has tried to save. Until then, untouched empty fields show no error. */
  isSubmitted: boolean;
}>({ problems: [], isSubmitted: false });

export function useFieldProblems(name: string, isTouched: boolean): ContentProblem[] {
  const { problems, isSubmitted } = useContext(FormChecksContext);
  return problems.filter(
    ({ field, severity }) => field === name && (isTouched || isSubmitted || severity === 'warning'),
  );
}

export function ProblemList({
  id,
  problems,
}: {
  id?: string;
  problems: readonly ContentProblem[];
}): ReactElement | null {
  if (problems.length === 0) return null;
  return (
    <ul id={id} className="problems">
      {problems.map(({ message, severity }, index) => (
        <li key={index} data-severity={severity}>
          <Glyph name={severity === 'error' ? 'alert' : 'info'} size={15} />
          {message}
        </li>
      ))}
    </ul>
  );
}

/** The problems of a group of fields as a whole, such as "options". */
export function GroupProblems({
  name,
  isTouched = true,
}: {
  name: string;
  isTouched?: boolean;
}): ReactElement {
  return <ProblemList problems={useFieldProblems(name, isTouched)} />;
}
