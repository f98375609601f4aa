import type { ReactElement } from 'react';
import { useBeforeUnload, useBlocker } from 'react-router';
import { ActionButton } from '../../components/buttons';
import { ModalDialog } from '../../components/ModalDialog';

function confirmUnload(event: BeforeUnloadEvent): void {
  event.preventDefault();
}

/** While mounted, asks before the editor leaves the page. */
export function LeaveGuard({ onDiscard }: { onDiscard: () => void }): ReactElement | null {
  useBeforeUnload(confirmUnload);
  const blocker = useBlocker(true);
  if (blocker.state !== 'blocked') return null;

  const discardAndLeave = (): void => {
    onDiscard();
    blocker.proceed();
  };
  return (
    <ModalDialog title="Leave without saving?" onClose={blocker.reset}>
      <p>
        Learners will not see these changes. You can keep them in this browser and finish later.
      </p>
      <footer className="row wrap end">
        <ActionButton variant="danger" onClick={discardAndLeave}>
          Discard and leave
        </ActionButton>
        <ActionButton onClick={blocker.proceed}>Keep for later</ActionButton>
        <ActionButton variant="strong" onClick={blocker.reset}>
          Stay
        </ActionButton>
      </footer>
    </ModalDialog>
  );
}
