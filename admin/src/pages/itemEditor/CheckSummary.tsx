import { listErrors } from '@droplight/core/authoring/checkDraft';
import { describeProblem } from '@droplight/core/authoring/fieldLabels';
import { formatCount } from '@droplight/core/rules/text';
import { useContext, type ReactElement } from 'react';
import { Badge } from '../../components/Badge';
import { Glyph } from '../../components/Glyph';
import { FormChecksContext, ProblemList } from '../../forms/FieldProblems';

export function CheckSummary(): ReactElement {
  const { problems, isSubmitted } = useContext(FormChecksContext);
  if (problems.length === 0) {
    return (
      <div className="check-summary row grow">
        <Badge tone="success" icon="check">
          All checks pass
        </Badge>
      </div>
    );
  }
  const errorCount = listErrors(problems).length;
  const warningCount = problems.length - errorCount;
  return (
    <details className="check-details grow" open={isSubmitted && errorCount > 0}>
      <summary className="check-summary row compact">
        {errorCount > 0 && (
          <Badge tone="danger" icon="alert">
            {errorCount} to fill in or fix
          </Badge>
        )}
        {warningCount > 0 && (
          <Badge tone="warning" icon="info">
            {formatCount(warningCount, 'suggestion')}
          </Badge>
        )}
        <Glyph name="chevronUp" size={14} />
      </summary>
      <div tabIndex={0} role="group" aria-label="Checks">
        <ProblemList
          problems={problems.map((problem) => ({ ...problem, message: describeProblem(problem) }))}
        />
      </div>
    </details>
  );
}
