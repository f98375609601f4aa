import { isMatchActive } from '@droplight/core/rules/matchState';
import { useEffect, useRef, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import type { MatchSocket } from '../services/matchSocket';
import { selectIsOnline } from '../store/connectionSlice';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import {
  selectMatch,
  selectPendingAnswer,
  selectSocketStatus,
  socketClosed,
} from '../store/match/matchSlice';
import { connectMatchSocket } from '../store/match/matchThunks';

function subscribeToAppState(onChange: () => void): () => void {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

/**
 * Holds a socket while the learner has a search, code or live match. It closes in the background,
 * so that a match never starts for a player who is in another app.
 */
export function useMatchSocket(): void {
  const dispatch = useAppDispatch();
  const match = useAppSelector(selectMatch);
  const pendingAnswer = useAppSelector(selectPendingAnswer);
  const isReplaced = useAppSelector(selectSocketStatus) === 'replaced';
  const isOnline = useAppSelector(selectIsOnline);
  const isInBackground = useSyncExternalStore(
    subscribeToAppState,
    () => AppState.currentState === 'background',
  );
  const socketRef = useRef<MatchSocket | null>(null);

  const hasActiveMatch = match !== null && isMatchActive(match);
  const shouldConnect = hasActiveMatch && isOnline && !isInBackground && !isReplaced;
  useEffect(() => {
    if (!shouldConnect) return;
    const socket = dispatch(connectMatchSocket());
    socketRef.current = socket;
    return () => {
      socket.close();
      dispatch(socketClosed());
    };
  }, [dispatch, shouldConnect]);

  // Answers are idempotent, so one is sent again with each snapshot that does not include it.
  useEffect(() => {
    if (match && pendingAnswer) socketRef.current?.sendAnswer(pendingAnswer);
  }, [match, pendingAnswer]);
}
