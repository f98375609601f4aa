import { slicePage } from '@droplight/core/contract/admin/paging';
import type {
  ImportedRow,
  ImportResult,
  ImportStatus,
} from '@droplight/core/contract/admin/spreadsheets';
import { createError, createWarning } from '@droplight/core/authoring/problems';
import { useState, type ReactElement } from 'react';
import { Banner } from '../../components/Banner';
import { ChangeList } from '../../components/ChangeList';
import { DataTable } from '../../components/DataTable';
import { Glyph } from '../../components/Glyph';
import { Pager } from '../../components/Pager';
import { formatInteger } from '../../formatting';
import { ProblemList } from '../../forms/FieldProblems';
import { getToneStyle } from '../../styles/theme';

type RowFilter = ImportStatus | 'warned';

const FILTERS = [
  { filter: 'new', label: 'New', icon: 'plus', tone: 'success' },
  { filter: 'changed', label: 'Changed', icon: 'edit', tone: 'info' },
  { filter: 'unchanged', label: 'Unchanged', icon: 'check', tone: 'neutral' },
  { filter: 'refused', label: 'Refused', icon: 'close', tone: 'danger' },
  { filter: 'warned', label: 'With warnings', icon: 'alert', tone: 'warning' },
] as const;

const FILTERS_BY_URGENCY: RowFilter[] = ['refused', 'warned', 'changed', 'new'];

function filterRows(rows: ImportedRow[], filter: RowFilter): ImportedRow[] {
  return rows.filter((row) =>
    filter === 'warned' ? row.warnings.length > 0 : row.status === filter,
  );
}

function RowOutcome({ row }: { row: ImportedRow }): ReactElement {
  const problems = [
    ...row.errors.map((message) => createError('', message)),
    ...row.warnings.map((message) => createWarning('', message)),
  ];
  return (
    <tr>
      <th scope="row">{row.location}</th>
      <td>
        <p className="clamped">{row.title}</p>
        <p className="caption">{row.key}</p>
      </td>
      <td>
        {row.status === 'new' && <p className="clamped">Answer {row.answer}</p>}
        {row.status === 'unchanged' && <p className="caption">Same as in the bank.</p>}
        <ProblemList problems={problems} />
        <ChangeList changes={row.changes} />
      </td>
    </tr>
  );
}

export function ImportReview({ result }: { result: ImportResult }): ReactElement {
  const [view, setView] = useState(() => ({
    filter:
      FILTERS_BY_URGENCY.find((filter) => filterRows(result.rows, filter).length > 0) ??
      'unchanged',
    page: 1,
  }));
  const { rows, totalCount } = slicePage(filterRows(result.rows, view.filter), view.page);

  return (
    <>
      <div className="field-row" role="group" aria-label="Rows to show">
        {FILTERS.map(({ filter, label, icon, tone }) => (
          <button
            key={filter}
            type="button"
            className="count-tile"
            style={getToneStyle(tone)}
            aria-pressed={filter === view.filter}
            onClick={() => setView({ filter, page: 1 })}
          >
            <Glyph name={icon} size={20} />
            <b>{formatInteger(filterRows(result.rows, filter).length)}</b>
            <span>{label}</span>
          </button>
        ))}
      </div>
      {result.warnings.length > 0 && <Banner tone="warning">{result.warnings.join(' ')}</Banner>}
      <div className="card flush">
        <DataTable columns={{ Row: 130, Question: 'auto', Details: 'auto' }}>
          {rows.map((row) => (
            <RowOutcome key={row.location} row={row} />
          ))}
          {totalCount === 0 && (
            <tr>
              <td colSpan={3} className="muted">
                No rows of this kind.
              </td>
            </tr>
          )}
        </DataTable>
        <Pager
          page={view.page}
          totalCount={totalCount}
          onChange={(page) => setView({ ...view, page })}
        />
      </div>
    </>
  );
}
