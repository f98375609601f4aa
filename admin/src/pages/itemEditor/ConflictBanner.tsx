import { compareDrafts } from '@droplight/core/authoring/compareDrafts';
import type { ItemDetail } from '@droplight/core/contract/admin/items';
import type { ReactElement } from 'react';
import { Banner } from '../../components/Banner';
import { ActionButton } from '../../components/buttons';
import { ChangeList } from '../../components/ChangeList';
import { toDraftInput } from './formValues';
import type { ItemEditor } from './useItemEditor';

interface ConflictBannerProps {
  editor: ItemEditor;
  latest: ItemDetail;
  onOverwrite: () => void;
}

export function ConflictBanner({ editor, latest, onOverwrite }: ConflictBannerProps): ReactElement {
  const actions = (
    <>
      <ActionButton onClick={editor.discardChanges}>Load their version</ActionButton>
      {editor.isDirty && (
        <ActionButton disabled={editor.save.isPending} onClick={onOverwrite}>
          Save mine over it
        </ActionButton>
      )}
    </>
  );
  return (
    <>
      <Banner tone="warning" actions={actions}>
        {latest.history.at(-1)?.author} saved the changes below while you were editing. Your text is
        still in the form.
      </Banner>
      <div className="conflict-changes" tabIndex={0} role="group" aria-label="Their changes">
        <ChangeList changes={compareDrafts(toDraftInput(editor.base.values), latest.draft)} />
      </div>
    </>
  );
}
