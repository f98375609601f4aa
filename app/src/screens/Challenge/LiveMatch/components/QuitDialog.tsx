import type { Match } from '@droplight/core/contract/matches';
import type { ReactElement } from 'react';
import { Dialog } from '../../../../components/organisms';
import { useAsyncAction } from '../../../../hooks/useAsyncAction';
import { useAppDispatch } from '../../../../store/hooks';
import { quitMatch } from '../../../../store/match/matchThunks';

export function QuitDialog({
  match,
  onClose,
}: {
  match: Match;
  onClose: () => void;
}): ReactElement {
  const dispatch = useAppDispatch();
  const quit = useAsyncAction(() => dispatch(quitMatch(match.id)));
  return (
    <Dialog
      icon="flag"
      tone="danger"
      title="Quit this match?"
      message={
        match.mode === 'ranked'
          ? 'It counts as a loss and lowers your rating.'
          : 'It counts as a loss. Your rating stays the same.'
      }
      actions={[
        { label: 'Quit match', variant: 'danger', isLoading: quit.isPending, onPress: quit.run },
      ]}
      dismissLabel="Keep playing"
      onClose={onClose}
    />
  );
}
