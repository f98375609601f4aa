import type { ItemKind } from '@droplight/core/authoring/drafts';
import type { ItemDetail } from '@droplight/core/contract/admin/items';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { Link, useLocation } from 'react-router';
import { requestApi } from '../../api/requestApi';
import { Badge } from '../../components/Badge';
import { Banner, FailureBanner } from '../../components/Banner';
import { ActionButton } from '../../components/buttons';
import { Glyph } from '../../components/Glyph';
import { PageTitle } from '../../components/PageTitle';
import { ITEM_SECTIONS } from '../../itemSections';

function BackLink({ kind }: { kind: ItemKind }): ReactElement {
  const { path, title } = ITEM_SECTIONS[kind];
  const search: string | undefined = useLocation().state?.listSearch;
  return (
    <Link className="glyph-button" aria-label={`Back to ${title}`} to={{ pathname: path, search }}>
      <Glyph name="chevronLeft" />
    </Link>
  );
}

function StoredItemHeading({ kind, item }: { kind: ItemKind; item: ItemDetail }): ReactElement {
  const { noun } = ITEM_SECTIONS[kind];
  const { key, isActive, version } = item;
  const toggleActive = useMutation({
    mutationFn: () => requestApi('PUT', `/items/${kind}/${key}/active`, { isActive: !isActive }),
  });
  const description = (
    <>
      <Badge tone={isActive ? 'success' : 'warning'}>{isActive ? 'Live' : 'Retired'}</Badge>
      {key} · version {version}
    </>
  );
  return (
    <>
      <PageTitle
        title={`Edit ${noun}`}
        description={description}
        leading={<BackLink kind={kind} />}
      >
        <ActionButton
          icon={isActive ? 'eyeOff' : 'undo'}
          isBusy={toggleActive.isPending}
          onClick={() => toggleActive.mutate()}
        >
          {isActive ? 'Retire' : 'Restore'}
        </ActionButton>
      </PageTitle>
      <FailureBanner error={toggleActive.error} />
      {!isActive && (
        <Banner tone="warning">
          Learners no longer get this {noun}. Their past work on it is kept.
        </Banner>
      )}
    </>
  );
}

export function ItemHeading({ kind, item }: { kind: ItemKind; item?: ItemDetail }): ReactElement {
  if (item) return <StoredItemHeading kind={kind} item={item} />;
  return (
    <PageTitle
      title={`New ${ITEM_SECTIONS[kind].noun}`}
      description="It stays in this browser until you publish it."
      leading={<BackLink kind={kind} />}
    />
  );
}
