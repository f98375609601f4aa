import type { OpenRun, TestOption } from '@droplight/core/contract/scenarios';
import { MAX_JUSTIFICATION_LENGTH } from '@droplight/core/rules/scenarioRuns';
import { countCharacters } from '@droplight/core/rules/text';
import { useAppDispatch, useAppSelector } from '../../../../store/hooks';
import {
  justificationChanged,
  selectScenarioDraft,
  testSelected,
} from '../../../../store/scenarios/scenarioDraftsSlice';
import { listRemainingTests } from '../listRemainingTests';

/** A test that the learner has selected but the server has not recorded. */
export interface PendingStep {
  test: TestOption;
  justification: string;
  isTooLong: boolean;
  setJustification: (text: string) => void;
  /** Keeps the justification, in case the learner selects this test again. */
  cancelStep: () => void;
}

export function usePendingStep(run: OpenRun): PendingStep | null {
  const runId = run.id;
  const dispatch = useAppDispatch();
  const draft = useAppSelector((state) => selectScenarioDraft(state, runId));
  const test = listRemainingTests(run).find(({ testId }) => testId === draft.selectedTestId);
  if (!test) return null;

  const { testId } = test;
  const justification = draft.justificationsByTestId[testId] ?? '';
  return {
    test,
    justification,
    isTooLong: countCharacters(justification) > MAX_JUSTIFICATION_LENGTH,
    setJustification: (text) => dispatch(justificationChanged({ runId, testId, text })),
    cancelStep: () => dispatch(testSelected({ runId, testId: null })),
  };
}
