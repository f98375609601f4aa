import type { ToneName } from '@droplight/app/src/theme';
import type { ActivityEntry, EditorAction } from '@droplight/core/contract/admin/activity';
import type { RowPage } from '@droplight/core/contract/admin/paging';
import type { ReactElement } from 'react';
import { Link } from 'react-router';
import { useApiQuery } from '../api/queries';
import { addQuery } from '../api/requestApi';
import { Badge } from '../components/Badge';
import { DataTable } from '../components/DataTable';
import { UrlPager } from '../components/Pager';
import { PageTitle } from '../components/PageTitle';
import { QueryState } from '../components/QueryState';
import { formatTimestamp } from '../formatting';
import { useUrlFilters } from '../hooks/useUrlFilters';
import { getItemPath } from '../itemSections';

const ACTIONS: Record<EditorAction, { label: string; tone: ToneName }> = {
  created: { label: 'Created', tone: 'success' },
  edited: { label: 'Edited', tone: 'info' },
  retired: { label: 'Retired', tone: 'warning' },
  restored: { label: 'Restored', tone: 'success' },
  imported: { label: 'Imported', tone: 'soft' },
  uploaded: { label: 'Added drawing', tone: 'soft' },
  scheduled: { label: 'Scheduled', tone: 'info' },
  resolved: { label: 'Resolved report', tone: 'success' },
  granted: { label: 'Set password', tone: 'neutral' },
  revoked: { label: 'Revoked access', tone: 'danger' },
};

function ActivityRow({ entry }: { entry: ActivityEntry }): ReactElement {
  const { itemKind, subject } = entry;
  const { label, tone } = ACTIONS[entry.action];
  return (
    <tr>
      <td>
        <Badge tone={tone}>{label}</Badge>
      </td>
      <td>
        {itemKind ? (
          <Link to={getItemPath({ kind: itemKind, key: subject })}>{subject}</Link>
        ) : (
          <strong>{subject}</strong>
        )}
        <p className="caption">{entry.detail}</p>
      </td>
      <td>{entry.author}</td>
      <td className="caption">{formatTimestamp(entry.createdAt)}</td>
    </tr>
  );
}

export function ActivityPage(): ReactElement {
  const { filters } = useUrlFilters();
  const activity = useApiQuery<RowPage<ActivityEntry>>(addQuery('/activity', filters));
  return (
    <>
      <PageTitle title="Activity" description="Who changed what, newest first." />
      <QueryState query={activity}>
        {({ rows, totalCount }) => (
          <div className="card flush">
            <DataTable columns={{ Action: 160, What: 'auto', Who: 260, When: 180 }}>
              {rows.map((entry) => (
                <ActivityRow key={entry.id} entry={entry} />
              ))}
            </DataTable>
            <UrlPager totalCount={totalCount} />
          </div>
        )}
      </QueryState>
    </>
  );
}
