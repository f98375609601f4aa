import { EmptyState } from '@droplight/app/src/components/molecules';
import type { ItemKind } from '@droplight/core/authoring/drafts';
import type { ItemSummary } from '@droplight/core/contract/admin/items';
import type { RowPage } from '@droplight/core/contract/admin/paging';
import type { ReactElement } from 'react';
import { Link, useNavigate } from 'react-router';
import { useApiQuery } from '../../api/queries';
import { addQuery } from '../../api/requestApi';
import { Glyph } from '../../components/Glyph';
import { UrlPager } from '../../components/Pager';
import { PageTitle } from '../../components/PageTitle';
import { QueryState } from '../../components/QueryState';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useUrlFilters } from '../../hooks/useUrlFilters';
import { ITEM_SECTIONS } from '../../itemSections';
import { ItemFilters } from './ItemFilters';
import { ItemTable } from './ItemTable';

const SEARCH_DELAY_MS = 200;

export function ItemListPage({ kind }: { kind: ItemKind }): ReactElement {
  const { title, description, noun, path } = ITEM_SECTIONS[kind];
  const navigate = useNavigate();
  const { filters } = useUrlFilters();
  const search = useDebouncedValue(filters.search, SEARCH_DELAY_MS);
  const items = useApiQuery<RowPage<ItemSummary>>(addQuery('/items', { ...filters, kind, search }));

  return (
    <>
      <PageTitle title={title} description={description}>
        <Link className="button" data-variant="primary" to="new">
          <Glyph name="plus" />
          New {noun}
        </Link>
      </PageTitle>
      <ItemFilters kind={kind} />
      <QueryState query={items}>
        {({ rows, totalCount }) => (
          <div className="card flush" aria-busy={items.isPlaceholderData}>
            {rows.length > 0 ? (
              <ItemTable kind={kind} items={rows} />
            ) : (
              <EmptyState
                icon="search"
                title={`No ${noun}s match`}
                message="Try fewer words or another filter."
                action={{ label: 'Clear filters', onPress: () => void navigate(path) }}
              />
            )}
            <UrlPager totalCount={totalCount} />
          </div>
        )}
      </QueryState>
    </>
  );
}
