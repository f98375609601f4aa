import type { ItemKind } from '@droplight/core/authoring/drafts';
import type { ItemSummary } from '@droplight/core/contract/admin/items';
import { capitalizeText } from '@droplight/core/rules/gradeWording';
import { formatCount } from '@droplight/core/rules/text';
import type { ReactElement } from 'react';
import { Link, useLocation } from 'react-router';
import { AreaBadge, Badge } from '../../components/Badge';
import { DataTable } from '../../components/DataTable';
import { getItemPath } from '../../itemSections';

const COLUMNS = {
  question: { 'Focus area': 112, Question: 'auto', Pool: 100, Correct: 130 },
  flashcard: { 'Focus area': 112, Concept: 'auto', 'Quiz correct': 140 },
  scenario: { 'Focus area': 112, Title: 'auto' },
} as const;

function ItemBadges({ item }: { item: ItemSummary }): ReactElement {
  return (
    <p className="row wrap compact caption">
      {item.key}
      {!item.isActive && <Badge>Retired</Badge>}
      {item.isDaily && (
        <Badge tone="soft" icon="calendar">
          Daily pool
        </Badge>
      )}
      {item.openReportCount > 0 && (
        <Badge tone="danger" icon="flag">
          {formatCount(item.openReportCount, 'report')}
        </Badge>
      )}
      {item.stats && item.stats.wrongOptionLead > 0 && (
        <Badge tone="warning" icon="alert">
          A wrong option beats the key
        </Badge>
      )}
    </p>
  );
}

function CorrectShare({ stats }: Pick<ItemSummary, 'stats'>): ReactElement {
  if (!stats) return <span className="caption">No answers</span>;
  return (
    <>
      <strong>{stats.correctPct}%</strong> <span className="caption">of {stats.answerCount}</span>
    </>
  );
}

export function ItemTable({ kind, items }: { kind: ItemKind; items: ItemSummary[] }): ReactElement {
  const { search } = useLocation();
  return (
    <DataTable columns={COLUMNS[kind]}>
      {items.map((item) => (
        <tr key={item.key} className="linked-row">
          <td>
            <AreaBadge code={item.focusArea} />
          </td>
          <td>
            <Link
              className="row-link"
              to={getItemPath({ kind, key: item.key })}
              state={{ listSearch: search }}
            >
              {item.title}
            </Link>
            <ItemBadges item={item} />
          </td>
          {item.pool && <td>{capitalizeText(item.pool)}</td>}
          {kind !== 'scenario' && (
            <td>
              <CorrectShare stats={item.stats} />
            </td>
          )}
        </tr>
      ))}
    </DataTable>
  );
}
