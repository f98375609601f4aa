import type { ItemReference } from '@droplight/core/contract/admin/items';
import type { ReactNode } from 'react';
import { useReportsQuery } from '../../api/queries';
import { ReportCard } from '../reports/ReportCard';

export function ItemReports({ reference }: { reference: ItemReference }): ReactNode {
  return useReportsQuery(reference).data?.rows.map((report) => (
    <ReportCard key={report.id} report={report} />
  ));
}
