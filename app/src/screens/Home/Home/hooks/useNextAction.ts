import type { AreaCode } from '@droplight/core/rules/areas';
import { selectNextAction, type NextAction } from '@droplight/core/rules/nextAction';
import { shallowEqual } from 'react-redux';
import { useDueCardCount } from '../../../../hooks/useDueCardCount';
import { testsApi, useGetAnalysisQuery } from '../../../../store/api/testsApi';
import { selectOpenTests, type OpenTest } from '../../../../store/attempts/selectOpenTests';
import { useAppSelector } from '../../../../store/hooks';
import type { RootState } from '../../../../store/types';

function selectMissedCount(state: RootState, areaCode: AreaCode): number {
  return testsApi.endpoints.getQuestionHistory.select(areaCode)(state).data?.missedIds.length ?? 0;
}

/** Reads only data that is stored on the phone, so the action is also available offline. */
export function useNextAction(targetAreas: AreaCode[]): NextAction<OpenTest> {
  const openTests = useAppSelector(selectOpenTests);
  const dueCardCount = useDueCardCount();
  const areaAccuracies = useGetAnalysisQuery().data?.areas ?? [];
  const missedCountByArea = useAppSelector(
    (state) =>
      Object.fromEntries(targetAreas.map((code) => [code, selectMissedCount(state, code)])),
    shallowEqual,
  );
  return selectNextAction({
    openTests,
    dueCardCount,
    missedCountByArea,
    targetAreas,
    areaAccuracies,
  });
}
