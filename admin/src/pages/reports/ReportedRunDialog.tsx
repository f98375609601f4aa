import type { ReportedRun } from '@droplight/core/contract/admin/reports';
import type { ReactElement } from 'react';
import { GradeBreakdown } from '../../components/GradeBreakdown';
import { ModalDialog } from '../../components/ModalDialog';

export function ReportedRunDialog({
  run,
  onClose,
}: {
  run: ReportedRun;
  onClose: () => void;
}): ReactElement {
  return (
    <ModalDialog title="The learner's run" isWide onClose={onClose}>
      <ol className="stack compact">
        {run.steps.map(({ label, justification }, index) => (
          <li key={index} className="inset row top">
            <span className="disc">{index + 1}</span>
            <div className="grow">
              <strong>{label}</strong>
              {justification ? <p>{justification}</p> : <p className="caption">No reason given</p>}
            </div>
          </li>
        ))}
      </ol>
      <p>
        Cause named: <strong>{run.chosenCause}</strong>
      </p>
      <GradeBreakdown result={run.result} />
    </ModalDialog>
  );
}
