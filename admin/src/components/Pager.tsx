import { getPageOffset, ROWS_PER_PAGE } from '@droplight/core/contract/admin/paging';
import type { ReactElement } from 'react';
import { formatInteger } from '../formatting';
import { useUrlFilters } from '../hooks/useUrlFilters';
import { GlyphButton } from './buttons';

interface PagerProps {
  page: number;
  totalCount: number;
  onChange: (page: number) => void;
}

export function Pager({ page, totalCount, onChange }: PagerProps): ReactElement | null {
  if (page === 1 && totalCount <= ROWS_PER_PAGE) return null;
  const firstRow = Math.min(getPageOffset(page) + 1, totalCount);
  const lastRow = Math.min(getPageOffset(page + 1), totalCount);
  return (
    <nav className="pager row" aria-label="Pages">
      <span className="caption grow">
        {formatInteger(firstRow)}–{formatInteger(lastRow)} of {formatInteger(totalCount)}
      </span>
      <GlyphButton
        icon="chevronLeft"
        label="Previous page"
        disabled={page === 1}
        onClick={() => onChange(page - 1)}
      />
      <GlyphButton
        icon="chevronRight"
        label="Next page"
        disabled={lastRow === totalCount}
        onClick={() => onChange(page + 1)}
      />
    </nav>
  );
}

/** A pager whose page number is in the address. */
export function UrlPager({ totalCount }: Pick<PagerProps, 'totalCount'>): ReactElement {
  const { filters, updateFilters } = useUrlFilters();
  return (
    <Pager
      page={Number(filters.page ?? 1)}
      totalCount={totalCount}
      onChange={(page) => updateFilters({ page: String(page) })}
    />
  );
}
