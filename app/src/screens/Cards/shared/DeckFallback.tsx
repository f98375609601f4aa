import type { ReactElement } from 'react';
import { EmptyState, LoadingState } from '../../../components/molecules';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useRefresh } from '../../../hooks/useRefresh';
import type { DeckStatus } from '../../../store/cards/selectStudyCards';

/** Shown in place of a deck that is loading, failed to download or has no cards. */
export function DeckFallback({ status }: { status: DeckStatus }): ReactElement {
  const refresh = useAsyncAction(useRefresh());

  if (status === 'loading') return <LoadingState />;
  if (status === 'ready') {
    return <EmptyState icon="cards" title="No cards here yet" message="Pick another area." />;
  }
  return (
    <EmptyState
      icon="offline"
      tone="warning"
      title="These cards aren't on your phone yet"
      message="They download as soon as you have a signal. After that they work anywhere."
      action={{ label: 'Retry', isLoading: refresh.isPending, onPress: () => refresh.run() }}
    />
  );
}
