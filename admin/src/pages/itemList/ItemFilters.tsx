import type { ItemKind } from '@droplight/core/authoring/drafts';
import { getAreaCode } from '@droplight/core/rules/areas';
import type { ReactElement } from 'react';
import { FocusAreaSelect } from '../../components/FocusAreaSelect';
import { Glyph } from '../../components/Glyph';
import { Segments } from '../../components/Segments';
import { toChoices } from '../../forms/choiceControls';
import { useUrlFilters } from '../../hooks/useUrlFilters';

const STATUS_CHOICES = toChoices({
  live: 'Live',
  reported: 'Reported',
  flagged: 'Flagged',
  retired: 'Retired',
});

export function ItemFilters({ kind }: { kind: ItemKind }): ReactElement {
  const { filters, updateFilters } = useUrlFilters();

  function selectArea(code: string): void {
    const area = getAreaCode(code);
    updateFilters({ area, focusArea: code === area ? '' : code });
  }

  return (
    <search className="filters row wrap">
      <label className="search-box">
        <Glyph name="search" />
        <input
          type="search"
          aria-label="Search"
          placeholder="Search text or ID"
          maxLength={200}
          value={filters.search ?? ''}
          onChange={({ target }) => updateFilters({ search: target.value })}
        />
      </label>
      <FocusAreaSelect
        aria-label="Area"
        emptyLabel="All areas"
        hasWholeAreas
        value={filters.focusArea ?? filters.area ?? ''}
        onChange={({ target }) => selectArea(target.value)}
      />
      {kind === 'question' && (
        <select
          aria-label="Pool"
          value={filters.pool ?? ''}
          onChange={({ target }) => updateFilters({ pool: target.value })}
        >
          <option value="">Both pools</option>
          <option value="practice">Practice</option>
          <option value="exam">Exam</option>
        </select>
      )}
      <Segments
        label="Status"
        choices={STATUS_CHOICES.filter(({ value }) => value !== 'flagged' || kind !== 'scenario')}
        value={filters.status ?? 'live'}
        onChange={(status) => updateFilters({ status })}
      />
    </search>
  );
}
