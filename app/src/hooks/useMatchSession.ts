import { useEffect } from 'react';
import { baseApi } from '../store/api/baseApi';
import { useGetCurrentMatchQuery } from '../store/api/matchesApi';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { selectMatch } from '../store/match/matchSlice';
import { useMatchNavigation } from './useMatchNavigation';
import { useMatchSocket } from './useMatchSocket';

/** Finds the learner's match at launch, stays connected to it, and keeps its screen in front. */
export function useMatchSession(): void {
  const dispatch = useAppDispatch();
  const isFinished = useAppSelector((state) => selectMatch(state)?.status === 'finished');

  useGetCurrentMatchQuery();
  useMatchSocket();
  useMatchNavigation();

  useEffect(() => {
    if (isFinished) dispatch(baseApi.util.invalidateTags(['Challenge', 'Progress']));
  }, [dispatch, isFinished]);
}
