import { EmptyState } from '@droplight/app/src/components/molecules';
import type { ReactElement } from 'react';
import { UrlPager } from '../../components/Pager';
import { useReportsQuery } from '../../api/queries';
import { PageTitle } from '../../components/PageTitle';
import { QueryState } from '../../components/QueryState';
import { Segments } from '../../components/Segments';
import { toChoices } from '../../forms/choiceControls';
import { useUrlFilters } from '../../hooks/useUrlFilters';
import { ReportCard } from './ReportCard';

const STATUS_CHOICES = toChoices({ open: 'Open', resolved: 'Resolved' });

export function ReportsPage(): ReactElement {
  const { filters, updateFilters } = useUrlFilters();
  const status = filters.status ?? 'open';
  const reports = useReportsQuery(filters);
  return (
    <>
      <PageTitle
        title="Reports"
        description="What learners say is wrong with a question or a grade."
      >
        <Segments
          label="Status"
          choices={STATUS_CHOICES}
          value={status}
          onChange={(value) => updateFilters({ status: value })}
        />
      </PageTitle>
      <QueryState query={reports}>
        {({ rows, totalCount }) => (
          <div className="stack compact">
            {totalCount === 0 && (
              <div className="card">
                <EmptyState
                  icon="flag"
                  title={`No ${status} reports`}
                  message="Learners send them with Report a problem in the app."
                />
              </div>
            )}
            {rows.map((report) => (
              <ReportCard key={report.id} report={report} hasItemLink />
            ))}
            <UrlPager totalCount={totalCount} />
          </div>
        )}
      </QueryState>
    </>
  );
}
