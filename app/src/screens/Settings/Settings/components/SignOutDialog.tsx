import { formatCount } from '@droplight/core/rules/text';
import { useEffect, type ReactElement } from 'react';
import { InlineError, MessageStrip } from '../../../../components/molecules';
import { Dialog } from '../../../../components/organisms';
import { useAsyncAction } from '../../../../hooks/useAsyncAction';
import { useAppDispatch, useAppSelector } from '../../../../store/hooks';
import { flushQueue } from '../../../../store/queue/flushQueue';
import { selectBacklogCount, selectRefusedItems } from '../../../../store/queue/queueSlice';
import { signOut } from '../../../../store/session/sessionThunks';
import type { RootState } from '../../../../store/types';

function selectWarning(state: RootState): string | null {
  const backlogCount = selectBacklogCount(state);
  if (backlogCount > 0) {
    return `${formatCount(backlogCount, 'item')} not synced yet. That work won't count until you sign in again on this phone.`;
  }
  if (selectRefusedItems(state).length > 0) return "The work that didn't sync will be erased.";
  const hasOpenPracticeTest = Object.values(state.attempts).some(({ kind }) => kind !== 'full');
  return hasOpenPracticeTest ? 'Your unfinished practice test will be erased.' : null;
}

export function SignOutDialog({ onClose }: { onClose: () => void }): ReactElement {
  const dispatch = useAppDispatch();
  const warning = useAppSelector(selectWarning);
  const confirm = useAsyncAction(() => dispatch(signOut()));

  useEffect(() => void dispatch(flushQueue()), [dispatch]);

  return (
    <Dialog
      icon="signOut"
      title="Sign out?"
      message="Your synced progress stays with your account."
      actions={[
        {
          label: warning ? 'Sign out anyway' : 'Sign out',
          variant: warning ? 'danger' : 'strong',
          isLoading: confirm.isPending,
          onPress: () => confirm.run(),
        },
      ]}
      onClose={onClose}
    >
      {warning !== null && <MessageStrip tone="warning" icon="alert" message={warning} />}
      {confirm.error && <InlineError message={confirm.error.message} />}
    </Dialog>
  );
}
