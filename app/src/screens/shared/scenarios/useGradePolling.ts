import type { RunSummary } from '@droplight/core/contract/scenarios';
import { skipToken } from '@reduxjs/toolkit/query/react';
import { useEffect } from 'react';
import {
  SCENARIO_OVERVIEW_TAG,
  scenariosApi,
  useGetRunQuery,
} from '../../../store/api/scenariosApi';
import { selectIsOnline } from '../../../store/connectionSlice';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';

const POLL_INTERVAL_MS = 750;

/** Polls `run` while it is being graded, and then refreshes every query that shows grades. */
export function useGradePolling(run: Pick<RunSummary, 'id' | 'status'> | undefined): void {
  const dispatch = useAppDispatch();
  const isOnline = useAppSelector(selectIsOnline);
  const isGrading = run?.status === 'grading';
  const { currentData } = useGetRunQuery(isGrading ? run.id : skipToken, {
    pollingInterval: isOnline ? POLL_INTERVAL_MS : 0,
  });
  const polledStatus = currentData?.status;

  // The cleanup runs when either status changes. `run` can be a summary from an overview query,
  // which stays "grading" until that query is invalidated.
  useEffect(() => {
    if (!isGrading) return;
    return () =>
      void dispatch(scenariosApi.util.invalidateTags([SCENARIO_OVERVIEW_TAG, 'Progress']));
  }, [dispatch, isGrading, polledStatus]);
}
