import type { AreaCode } from '@droplight/core/rules/areas';
import { selectNextAction, type NextAction } from '@droplight/core/rules/nextAction';
import { shallowEqual } from 'react-redux';
import { useDueCardCount } from '../../../../hooks/useDueCardCount';
import { flashcardsApi } from '../../../../store/api/flashcardsApi';
import { testsApi, useGetAnalysisQuery } from '../../../../store/api/testsApi';
import { selectOpenTests, type OpenTest } from '../../../../store/attempts/selectOpenTests';
import { useAppSelector } from '../../../../store/hooks';
import type { RootState } from '../../../../store/types';

function selectMissedCount(state: RootState, areaCode: AreaCode): number {
  return testsApi.endpoints.getQuestionHistory.select(areaCode)(state).data?.missedIds.length ?? 0;
}

function selectIsFirstLoadPending(state: RootState, targetAreas: AreaCode[]): boolean {
  const results = [
    testsApi.endpoints.getAnalysis.select()(state),
    flashcardsApi.endpoints.getCardReviews.select()(state),
    ...targetAreas.map((code) => testsApi.endpoints.getQuestionHistory.select(code)(state)),
    ...targetAreas.map((code) => flashcardsApi.endpoints.getDeck.select(code)(state)),
  ];
  // `error` stays set during a retry, unlike `isError`.
  return results.some(({ data, error }) => data === undefined && error === undefined);
}

/**
 * Reads only data that is stored on the phone, so it works offline. Returns null during the first
 * download, when each reply could change the action just as the learner taps it.
 */
export function useNextAction(targetAreas: AreaCode[]): NextAction<OpenTest> | null {
  const isLoading = useAppSelector((state) => selectIsFirstLoadPending(state, targetAreas));
  const openTests = useAppSelector(selectOpenTests);
  const dueCardCount = useDueCardCount();
  const areaAccuracies = useGetAnalysisQuery().data?.areas ?? [];
  const missedCountByArea = useAppSelector(
    (state) =>
      Object.fromEntries(targetAreas.map((code) => [code, selectMissedCount(state, code)])),
    shallowEqual,
  );
  if (isLoading && openTests.length === 0) return null;

  return selectNextAction({
    openTests,
    dueCardCount,
    missedCountByArea,
    targetAreas,
    areaAccuracies,
  });
}
