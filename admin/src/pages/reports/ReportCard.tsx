import { IconTile } from '@droplight/app/src/components/atoms';
import type { QueuedReport } from '@droplight/core/contract/admin/reports';
import { REPORT_REASON_LABELS } from '@droplight/core/rules/reportReasons';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { Link } from 'react-router';
import { requestApi } from '../../api/requestApi';
import { AreaBadge, Badge } from '../../components/Badge';
import { FailureBanner } from '../../components/Banner';
import { ActionButton } from '../../components/buttons';
import { Glyph } from '../../components/Glyph';
import { formatTimestamp } from '../../formatting';
import { getItemPath } from '../../itemSections';
import { ReportedRunDialog } from './ReportedRunDialog';

export function ReportCard({
  report,
  hasItemLink,
}: {
  report: QueuedReport;
  hasItemLink?: boolean;
}): ReactElement {
  const { item, run } = report;
  const reason = REPORT_REASON_LABELS[report.reason];
  const [isRunOpen, setIsRunOpen] = useState(false);
  const resolve = useMutation({
    mutationFn: () => requestApi('POST', `/reports/${report.id}/resolve`),
  });

  return (
    <article className="card row top wrap" aria-label={reason}>
      <IconTile icon={run ? 'sparkle' : 'flag'} tone={run ? 'ai' : 'danger'} size={40} />
      <div className="report-text stack compact">
        <header className="row wrap">
          <h2>{reason}</h2>
          {report.isOutdated && (
            <Badge tone="success" icon="edit">
              Edited since
            </Badge>
          )}
          <span className="caption">{formatTimestamp(report.createdAt)}</span>
        </header>
        {report.comment && <blockquote>{report.comment}</blockquote>}
        {hasItemLink && (
          <Link className="inset row report-link" to={getItemPath(item)}>
            <AreaBadge code={item.focusArea} />
            <span className="grow">{item.title}</span>
            <Glyph name="chevronRight" size={16} />
          </Link>
        )}
        <FailureBanner error={resolve.error} />
      </div>
      {run && (
        <ActionButton icon="eye" onClick={() => setIsRunOpen(true)}>
          See the run
        </ActionButton>
      )}
      {!report.isResolved && (
        <ActionButton icon="check" isBusy={resolve.isPending} onClick={() => resolve.mutate()}>
          Resolve
        </ActionButton>
      )}
      {run && isRunOpen && <ReportedRunDialog run={run} onClose={() => setIsRunOpen(false)} />}
    </article>
  );
}
