import { formatCount } from '@droplight/core/rules/text';
import { selectBacklogCount } from './queue/queueSlice';
import type { RootState } from './types';

/** Returns the text of the connection strip, or null when there is nothing to report. */
export function selectConnectionMessage(state: RootState): string | null {
  const { isOnline, didLastFlushFail, hasStorageError } = state.connection;
  if (hasStorageError) return "Can't save on this phone. Free up some space.";

  const itemCount = selectBacklogCount(state);
  const backlog = `${formatCount(itemCount, 'item')} waiting to sync`;
  if (!isOnline) return itemCount > 0 ? `You're offline · ${backlog}` : "You're offline";
  return didLastFlushFail && itemCount > 0 ? backlog : null;
}
