import type { ItemDetail } from '@droplight/core/contract/admin/items';
import type { ReactElement } from 'react';
import { hasFailureCode } from '../../api/requestFailure';
import { FailureBanner } from '../../components/Banner';
import { ActionButton } from '../../components/buttons';
import { CheckSummary } from './CheckSummary';
import { ConflictBanner } from './ConflictBanner';
import type { ItemEditor } from './useItemEditor';

interface SaveBarProps {
  editor: ItemEditor;
  item: ItemDetail | undefined;
  onSave: (baseVersion: number) => void;
}

export function SaveBar({ editor, item, onSave }: SaveBarProps): ReactElement {
  const { base, isDirty, save } = editor;
  const hasConflict = item && item.version > base.version;
  const isErrorExplained = hasConflict && hasFailureCode(save.error, 'stale_version');
  return (
    <footer className="action-bar stack compact">
      {hasConflict && (
        <ConflictBanner editor={editor} latest={item} onOverwrite={() => onSave(item.version)} />
      )}
      {!isErrorExplained && <FailureBanner error={save.error} />}
      <div className="row wrap bottom">
        <CheckSummary />
        <div className="row">
          <span className="caption" role="status">
            {isDirty ? 'Unsaved changes' : item && 'All changes saved'}
          </span>
          <ActionButton
            variant="primary"
            disabled={item && !isDirty}
            isBusy={save.isPending}
            onClick={() => onSave(base.version)}
          >
            {item ? 'Save' : 'Publish'}
          </ActionButton>
        </div>
      </div>
    </footer>
  );
}
