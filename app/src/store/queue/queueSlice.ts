import { groupBy } from '@droplight/core/rules/collections';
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
    writesRemoved(state, { payload }: PayloadAction<QueueItem[]>) {
      for (const item of payload) {
        if (isCurrent(state, item)) delete state[getWriteKey(item.write)];
      }
    },
    writesRefused(state, { payload }: PayloadAction<{ items: QueueItem[]; refusal: string }>) {
      const { items, refusal } = payload;
      for (const item of items) {
        if (isCurrent(state, item)) state[getWriteKey(item.write)] = { ...item, refusal };
      }
    },
    writesRetried(state, { payload }: PayloadAction<QueueItem[]>) {
      for (const { refusal: _refusal, ...item } of payload) {
        if (isCurrent(state, item)) state[getWriteKey(item.write)] = item;
      }
    },
  },
});

export const { writeQueued, writesRemoved, writesRefused, writesRetried } = queueSlice.actions;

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

/** Groups the writes of one test, which share its id and which the learner sees as one item. */
export function groupBySubject(items: QueueItem[]): QueueItem[][] {
  return [...groupBy(items, ({ write }) => write.id).values()];
}

export const selectBacklogCount = createSelector(
  [selectPendingItems],
  (items) => groupBySubject(items).length,
);

export function selectIsWritePending(
  state: StateWithQueue,
  write: Pick<QueuedWrite, 'kind' | 'id'>,
): boolean {
  const item = state.queue[getWriteKey(write)];
  return item !== undefined && item.refusal === undefined;
}
