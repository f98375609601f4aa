import type { ItemKind } from '@droplight/core/authoring/drafts';
import type { ItemDetail } from '@droplight/core/contract/admin/items';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useParams } from 'react-router';
import { requestApi } from '../../api/requestApi';
import { QueryState } from '../../components/QueryState';
import { ItemForm } from './ItemForm';

export function NewItemPage({ kind }: { kind: ItemKind }): ReactElement {
  return <ItemForm kind={kind} />;
}

export function EditItemPage({ kind }: { kind: ItemKind }): ReactElement {
  const { key = '' } = useParams();
  const path = `/items/${kind}/${encodeURIComponent(key)}`;
  // Never cached between visits: a form that starts from an old version could only end in a 409.
  const itemQuery = useQuery({
    queryKey: [path],
    queryFn: () => requestApi<ItemDetail>('GET', path),
    gcTime: 0,
  });
  return (
    <QueryState query={itemQuery}>
      {(item) => <ItemForm key={item.key} kind={kind} item={item} />}
    </QueryState>
  );
}
