import { SECOND_MS } from '@droplight/core/rules/time';
import { useEffect, useRef } from 'react';
import { useNotice } from '../components/organisms';
import { selectIsOnline } from '../store/connectionSlice';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { refetchFailedQueries, synchronizeData } from '../store/offline/synchronize';
import { selectPendingCount, selectRefusedItems } from '../store/queue/queueSlice';
import type { AppThunk } from '../store/types';
import { useForegroundListener } from './useForegroundListener';

const RETRY_INTERVAL_MS = 10 * SECOND_MS;

/** The queue is retried even while offline, because reachability can be wrong. */
function retryFailedSync(): AppThunk {
  return (dispatch, getState) => {
    const state = getState();
    if (state.connection.isFlushing) return;
    if (selectPendingCount(state) > 0) void dispatch(synchronizeData());
    else if (selectIsOnline(state)) dispatch(refetchFailedQueries());
  };
}

/** Announces each refusal once. Those of an earlier launch are listed in Settings. */
function useRefusalNotices(): void {
  const showNotice = useNotice();
  const refusedItems = useAppSelector(selectRefusedItems);
  const announcedItemsRef = useRef(refusedItems);

  useEffect(() => {
    const item = refusedItems.find((refused) => !announcedItemsRef.current.includes(refused));
    announcedItemsRef.current = refusedItems;
    if (item?.refusal) showNotice({ kind: 'error', message: item.refusal });
  }, [refusedItems, showNotice]);
}

/** Synchronizes on reconnect and on return to the foreground, and retries whatever failed. */
export function useBackgroundSync(): void {
  const dispatch = useAppDispatch();
  const isOnline = useAppSelector(selectIsOnline);
  const wasOnlineRef = useRef(isOnline);

  useEffect(() => {
    if (isOnline && !wasOnlineRef.current) void dispatch(synchronizeData());
    wasOnlineRef.current = isOnline;
  }, [dispatch, isOnline]);

  useForegroundListener(() => void dispatch(synchronizeData()));

  useEffect(() => {
    const timer = setInterval(() => dispatch(retryFailedSync()), RETRY_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [dispatch]);

  useRefusalNotices();
}
