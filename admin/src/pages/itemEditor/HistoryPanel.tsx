import { compareDrafts } from '@droplight/core/authoring/compareDrafts';
import type { Draft } from '@droplight/core/authoring/drafts';
import type { ItemVersion } from '@droplight/core/contract/admin/items';
import { memo, type ReactElement } from 'react';
import { Badge } from '../../components/Badge';
import { ActionButton } from '../../components/buttons';
import { ChangeList } from '../../components/ChangeList';
import { Panel } from '../../components/Panel';
import { formatTimestamp } from '../../formatting';

const VersionChanges = memo(function VersionChanges({
  before,
  after,
}: {
  before: Draft;
  after: Draft;
}): ReactElement {
  return <ChangeList changes={compareDrafts(before, after)} />;
});

export function HistoryPanel({
  history,
  onLoad,
}: {
  history: ItemVersion[];
  onLoad: (draft: Draft) => void;
}): ReactElement {
  const panels = history.map(({ draft, author, createdAt }, index) => {
    const previous = history[index - 1];
    const isCurrent = index === history.length - 1;
    return (
      <Panel
        key={index}
        title={`Version ${index + 1}`}
        description={`${author} · ${formatTimestamp(createdAt)}`}
        actions={isCurrent && <Badge tone="soft">Current</Badge>}
      >
        {previous && <VersionChanges before={previous.draft} after={draft} />}
        <ActionButton variant="link" icon="undo" onClick={() => onLoad(draft)}>
          Replace the form with this version
        </ActionButton>
      </Panel>
    );
  });
  return <div className="stack compact">{panels.reverse()}</div>;
}
