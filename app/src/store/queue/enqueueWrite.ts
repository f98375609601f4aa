import { selectIsOnline } from '../connectionSlice';
import type { AppThunk } from '../types';
import { flushQueue } from './flushQueue';
import { selectQueueItems, writeQueued } from './queueSlice';
import type { QueuedWrite } from './writes';

/** Resolves once `write` is stored on the phone. Sending continues in the background. */
export function enqueueWrite(write: QueuedWrite): AppThunk<Promise<void>> {
  return async (dispatch, getState, { persistence }) => {
    const lastSequence = selectQueueItems(getState()).at(-1)?.sequence ?? 0;
    dispatch(writeQueued({ write, sequence: lastSequence + 1 }));
    await persistence.flush();
    if (selectIsOnline(getState())) void dispatch(flushQueue());
  };
}
