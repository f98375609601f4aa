import { SECOND_MS } from '@droplight/core/rules/time';
import { useEffect } from 'react';
import { useRemainingMs } from '../../../hooks/useRemainingMs';
import { SCENARIO_OVERVIEW_TAG, scenariosApi } from '../../../store/api/scenariosApi';
import { selectIsOnline } from '../../../store/connectionSlice';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';

const RETRY_INTERVAL_MS = 5 * SECOND_MS;

/** Refetches the scenario overview from `expiresAt` until a reply provides a later `expiresAt`. */
export function useRolloverRefresh(expiresAt: string): void {
  const dispatch = useAppDispatch();
  const isOnline = useAppSelector(selectIsOnline);
  const isExpired = useRemainingMs(expiresAt) === 0;

  useEffect(() => {
    if (!isExpired || !isOnline) return;
    const refreshOverview = (): unknown =>
      dispatch(scenariosApi.util.invalidateTags([SCENARIO_OVERVIEW_TAG]));
    refreshOverview();
    const timer = setInterval(refreshOverview, RETRY_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [dispatch, isExpired, isOnline]);
}
