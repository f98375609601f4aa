import type { AttemptTarget } from '@droplight/core/contract/attempts';
import { canStartFullTest } from '@droplight/core/rules/allowances';
import type { AreaCode } from '@droplight/core/rules/areas';
import { useState, type ReactElement } from 'react';
import { useNotice } from '../../../components/organisms';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { usePlan } from '../../../hooks/usePlan';
import { useStackNavigation } from '../../../hooks/useStackNavigation';
import { toRequestError } from '../../../services/requestError';
import { useGetTestSummaryQuery } from '../../../store/api/testsApi';
import { selectOpenTests, type OpenTest } from '../../../store/attempts/selectOpenTests';
import { resumeTest, startPracticeTest } from '../../../store/attempts/startThunks';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import type { AppThunk } from '../../../store/types';
import { FullTestDialog } from './FullTestDialog';

/** A test opens at once from the phone's copy. Past this delay, it is waiting for a download. */
const DOWNLOAD_NOTICE_DELAY_MS = 100;

export interface TestLauncher {
  /** Starts a targeted test, or a warm-up if `target` is null. */
  startPractice: (areaCode: AreaCode, target: AttemptTarget | null) => void;
  /** Resumes the area's open full test, asks to confirm a new one, or opens the Paywall. */
  requestFullTest: (areaCode: AreaCode) => void;
  isFullTestLocked: (areaCode: AreaCode) => boolean;
  resumeAttempt: (attemptId: string) => void;
  /** Render it if you call `requestFullTest`. */
  dialog: ReactElement | null;
}

/** With `navigationMode` "replace", the runner takes the place of the current screen. */
export function useTestLauncher(navigationMode: 'navigate' | 'replace' = 'navigate'): TestLauncher {
  const dispatch = useAppDispatch();
  const navigation = useStackNavigation();
  const showNotice = useNotice();
  const plan = usePlan();
  const openTests = useAppSelector(selectOpenTests);
  const { data: summary } = useGetTestSummaryQuery();
  const [confirmation, setConfirmation] = useState<{
    areaCode: AreaCode;
    freeTestsUsed: number;
  } | null>(null);

  function openRunner(attemptId: string): void {
    setConfirmation(null);
    if (navigationMode === 'replace') navigation.replace('TestRunner', { attemptId });
    else navigation.navigate('TestRunner', { attemptId });
  }

  function openPaywall(): void {
    setConfirmation(null);
    navigation.navigate('Paywall', { reason: 'full_tests' });
  }

  const launch = useAsyncAction(async (openAttempt: AppThunk<Promise<string | null>>) => {
    const timer = setTimeout(
      () => showNotice({ kind: 'info', message: 'Downloading questions…' }),
      DOWNLOAD_NOTICE_DELAY_MS,
    );
    try {
      const attemptId = await dispatch(openAttempt);
      if (attemptId) openRunner(attemptId);
      else showNotice({ kind: 'info', message: 'There are no questions for that test right now.' });
    } catch (error) {
      showNotice({ kind: 'error', message: toRequestError(error).message });
    } finally {
      clearTimeout(timer);
    }
  });

  function findOpenFullTest(areaCode: AreaCode): OpenTest | undefined {
    return openTests.find((test) => test.kind === 'full' && test.areaCode === areaCode);
  }

  function getFreeTestsUsed(areaCode: AreaCode): number {
    return summary?.areas.find((area) => area.areaCode === areaCode)?.freeTestsUsed ?? 0;
  }

  function isFullTestLocked(areaCode: AreaCode): boolean {
    return !findOpenFullTest(areaCode) && !canStartFullTest(plan, getFreeTestsUsed(areaCode));
  }

  function requestFullTest(areaCode: AreaCode): void {
    const openTest = findOpenFullTest(areaCode);
    if (openTest) launch.run(resumeTest(openTest.id));
    else if (isFullTestLocked(areaCode)) openPaywall();
    else setConfirmation({ areaCode, freeTestsUsed: getFreeTestsUsed(areaCode) });
  }

  return {
    startPractice: (areaCode, target) => launch.run(startPracticeTest(areaCode, target)),
    resumeAttempt: (attemptId) => launch.run(resumeTest(attemptId)),
    requestFullTest,
    isFullTestLocked,
    dialog: confirmation && (
      <FullTestDialog
        {...confirmation}
        onStarted={openRunner}
        onProRequired={openPaywall}
        onClose={() => setConfirmation(null)}
      />
    ),
  };
}
