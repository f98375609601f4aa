import { SECOND_MS } from '@droplight/core/rules/time';
import { useEffect, useRef } from 'react';
import { AppState } from 'react-native';
import { useNotice } from '../components/organisms';
import { selectIsOnline } from '../store/connectionSlice';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { synchronizeData } from '../store/offline/synchronize';
import { flushQueue } from '../store/queue/flushQueue';
import { selectPendingCount, selectRefusedItems } from '../store/queue/queueSlice';

const RETRY_INTERVAL_MS = 10 * SECOND_MS;

/** Synchronizes on reconnect and on return to the foreground, and retries a stuck queue. */
export function useBackgroundSync(): void {
  const dispatch = useAppDispatch();
  const showNotice = useNotice();
  const isOnline = useAppSelector(selectIsOnline);
  const hasPendingWrites = useAppSelector((state) => selectPendingCount(state) > 0);
  const latestRefusal = useAppSelector((state) => selectRefusedItems(state).at(-1)?.refusal);
  const wasOnlineRef = useRef(isOnline);

  useEffect(() => {
    if (isOnline && !wasOnlineRef.current) void dispatch(synchronizeData());
    wasOnlineRef.current = isOnline;
  }, [dispatch, isOnline]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (status) => {
      if (status === 'active') void dispatch(synchronizeData());
    });
    return () => subscription.remove();
  }, [dispatch]);

  useEffect(() => {
    if (!hasPendingWrites) return;
    const timer = setInterval(() => void dispatch(flushQueue()), RETRY_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [dispatch, hasPendingWrites]);

  useEffect(() => {
    if (latestRefusal) showNotice({ kind: 'error', message: latestRefusal });
  }, [latestRefusal, showNotice]);
}
