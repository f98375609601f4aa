import { FORFEIT_TIMEOUT_MS } from '@droplight/core/rules/matchState';
import { openMatchSocket, type MatchSocket } from '../../services/matchSocket';
import { matchesApi } from '../api/matchesApi';
import { recordServerTime } from '../deviceSlice';
import type { AppThunk } from '../types';
import {
  matchDismissed,
  selectMatch,
  snapshotReceived,
  socketReady,
  socketStatusChanged,
} from './matchSlice';

const UNTRACKED = { track: false };

/** Opens a socket that keeps the match slice up to date. The caller closes it. */
export function connectMatchSocket(): AppThunk<MatchSocket> {
  return (dispatch, getState, { services, http }) =>
    openMatchSocket({
      apiUrl: services.apiUrl,
      http,
      getMatchId: () => selectMatch(getState())?.id,
      onMessage(message) {
        dispatch(recordServerTime(message.serverTimeMs, FORFEIT_TIMEOUT_MS));
        if (message.type === 'ready') dispatch(socketReady(message.match));
        else if (message.type !== 'heartbeat') dispatch(snapshotReceived(message.match));
      },
      onDisconnect: (isReplaced) =>
        dispatch(socketStatusChanged(isReplaced ? 'replaced' : 'reconnecting')),
    });
}

/** Withdraws a search or code. If the request fails, closing the socket still prevents pairing. */
export function leaveLobby(): AppThunk {
  return (dispatch, getState) => {
    const { snapshot, socketStatus } = getState().match;
    if (snapshot?.status !== 'waiting') return;
    dispatch(matchDismissed());
    if (socketStatus !== 'replaced')
      void dispatch(matchesApi.endpoints.cancelMatch.initiate(undefined, UNTRACKED));
  };
}

/** If the request fails, closes the socket instead, which forfeits the match after a timeout. */
export function quitMatch(matchId: string): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const { error } = await dispatch(matchesApi.endpoints.quitMatch.initiate(matchId, UNTRACKED));
    if (error) dispatch(matchDismissed());
  };
}
