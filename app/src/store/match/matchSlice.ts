import type { Match, MatchAnswer } from '@droplight/core/contract/matches';
import { isNewerSnapshot } from '@droplight/core/rules/matchProtocol';
import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import { matchesApi } from '../api/matchesApi';

interface MatchSliceState {
  /** The latest snapshot of the learner's current or last match. */
  snapshot: Match | null;
  /** `idle` covers a first connection attempt, which is not worth a warning. */
  socketStatus: 'idle' | 'connected' | 'reconnecting' | 'replaced';
  /** A choice that the server has not confirmed yet. */
  pendingAnswer: MatchAnswer | null;
}

const INITIAL_STATE: MatchSliceState = {
  snapshot: null,
  socketStatus: 'idle',
  pendingAnswer: null,
};

function isAwaitingAnswer(match: Match | null, { matchId, roundIndex }: MatchAnswer): boolean {
  return (
    match?.id === matchId &&
    match.phase === 'question' &&
    match.round?.index === roundIndex &&
    match.round.chosenIndex === null
  );
}

function storeSnapshot(state: MatchSliceState, snapshot: Match | null): void {
  state.snapshot = snapshot;
  if (state.pendingAnswer && !isAwaitingAnswer(snapshot, state.pendingAnswer))
    state.pendingAnswer = null;
}

function storeIfNewer(state: MatchSliceState, snapshot: Match | null): void {
  if (snapshot && isNewerSnapshot(snapshot, state.snapshot)) storeSnapshot(state, snapshot);
}

const { endpoints } = matchesApi;

export const matchSlice = createSlice({
  name: 'match',
  initialState: INITIAL_STATE,
  reducers: {
    socketReady(state, { payload }: PayloadAction<Match | null>) {
      state.socketStatus = 'connected';
      storeSnapshot(state, payload);
    },
    socketStatusChanged(state, { payload }: PayloadAction<MatchSliceState['socketStatus']>) {
      state.socketStatus = payload;
    },
    socketClosed(state) {
      if (state.socketStatus !== 'replaced') state.socketStatus = 'idle';
    },
    snapshotReceived(state, { payload }: PayloadAction<Match>) {
      storeIfNewer(state, payload);
    },
    answerChosen(state, { payload }: PayloadAction<MatchAnswer>) {
      if (isAwaitingAnswer(state.snapshot, payload)) state.pendingAnswer ??= payload;
    },
    matchDismissed: () => INITIAL_STATE,
  },
  extraReducers: (builder) =>
    builder
      .addMatcher(
        isAnyOf(
          endpoints.findMatch.matchFulfilled,
          endpoints.createMatchCode.matchFulfilled,
          endpoints.joinMatch.matchFulfilled,
          endpoints.quitMatch.matchFulfilled,
        ),
        (state, { payload }) => storeIfNewer(state, payload),
      )
      .addMatcher(
        isAnyOf(endpoints.getCurrentMatch.matchFulfilled, endpoints.cancelMatch.matchFulfilled),
        (state, { payload }) => storeIfNewer(state, payload.match),
      ),
  selectors: {
    selectMatch: (state) => state.snapshot,
    selectSocketStatus: (state) => state.socketStatus,
    selectPendingAnswer: (state) => state.pendingAnswer,
  },
});

export const {
  answerChosen,
  matchDismissed,
  snapshotReceived,
  socketClosed,
  socketReady,
  socketStatusChanged,
} = matchSlice.actions;
export const { selectMatch, selectPendingAnswer, selectSocketStatus } = matchSlice.selectors;
