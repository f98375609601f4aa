import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { getWriteKey, type QueuedWrite } from './writes';

export interface QueueItem {
  /** Defines the send order, and distinguishes an item from one that replaced it in flight. */
  sequence: number;
  write: QueuedWrite;
  /** The server's message if it refused the write. A refused item is set aside, not resent. */
  refusal?: string;
}

type QueueState = Record<string, QueueItem>;

function isCurrent(state: QueueState, { write, sequence }: QueueItem): boolean {
  return state[getWriteKey(write)]?.sequence === sequence;
}

export const queueSlice = createSlice({
  name: 'queue',
  initialState: (): QueueState => ({}),
  reducers: {
    writeQueued(state, { payload }: PayloadAction<QueueItem>) {
      state[getWriteKey(payload.write)] = payload;
    },
    writeRemoved(state, { payload }: PayloadAction<QueueItem>) {
      if (isCurrent(state, payload)) delete state[getWriteKey(payload.write)];
    },
    writeRefused(state, { payload }: PayloadAction<Required<QueueItem>>) {
      if (isCurrent(state, payload)) state[getWriteKey(payload.write)] = payload;
    },
  },
});

export const { writeQueued, writeRemoved, writeRefused } = queueSlice.actions;

interface StateWithQueue {
  queue: QueueState;
}

export const selectQueueItems = createSelector([(state: StateWithQueue) => state.queue], (queue) =>
  Object.values(queue).sort((left, right) => left.sequence - right.sequence),
);

export const selectPendingItems = createSelector([selectQueueItems], (items) =>
  items.filter(({ refusal }) => refusal === undefined),
);

export const selectRefusedItems = createSelector([selectQueueItems], (items) =>
  items.filter(({ refusal }) => refusal !== undefined),
);

export function selectPendingCount(state: StateWithQueue): number {
  return selectPendingItems(state).length;
}

export function selectIsWritePending(
  state: StateWithQueue,
  write: Pick<QueuedWrite, 'kind' | 'id'>,
): boolean {
  const item = state.queue[getWriteKey(write)];
  return item !== undefined && item.refusal === undefined;
}
