import type {
  Attempt,
  AttemptTarget,
  StartPracticeRequest,
} from '@droplight/core/contract/attempts';
import type { AreaCode } from '@droplight/core/rules/areas';
import { selectPracticeTest } from '@droplight/core/rules/questionSelection';
import type { HttpRequest } from '../../services/http';
import type { RequestError } from '../../services/requestError';
import { baseApi } from '../api/baseApi';
import { testsApi } from '../api/testsApi';
import { generateId, getServerNow } from '../deviceSlice';
import { enqueueWrite } from '../queue/enqueueWrite';
import { flushQueue } from '../queue/flushQueue';
import { selectPendingItems } from '../queue/queueSlice';
import type { AppThunk, RootState } from '../types';
import { attemptClosed, attemptOpened } from './attemptsSlice';

const { getPracticePool, getQuestionHistory } = testsApi.endpoints;

const UNSENT_TEST_ERROR: RequestError = {
  status: null,
  code: 'unsent_test',
  message: "Your last test hasn't synced yet. Check your signal.",
};

/**
 * Starts a targeted test, or a warm-up if `target` is null, from the phone's copy of the pool.
 * Resolves to the attempt id, or to null if no question qualifies.
 */
export function startPracticeTest(
  areaCode: AreaCode,
  target: AttemptTarget | null,
): AppThunk<Promise<string | null>> {
  return async (dispatch, getState) => {
    const pool =
      getPracticePool.select(areaCode)(getState()).data ??
      (await dispatch(getPracticePool.initiate(areaCode, { subscribe: false })).unwrap());
    const history =
      getQuestionHistory.select(areaCode)(getState()).data ??
      (await dispatch(getQuestionHistory.initiate(areaCode, { subscribe: false })).unwrap());
    const questions = selectPracticeTest(pool.questions, history, target, Math.random);
    if (!questions) return null;

    const replaced = Object.values(getState().attempts).find(({ kind }) => kind !== 'full');
    if (replaced) dispatch(attemptClosed(replaced.id));

    const id = dispatch(generateId());
    const startedAt = getServerNow(getState()).toISOString();
    const fields = {
      id,
      areaCode,
      startedAt,
      revisionIds: questions.map(({ revisionId }) => revisionId),
    };
    const request: StartPracticeRequest = target
      ? { ...fields, kind: 'targeted', target }
      : { ...fields, kind: 'warmup' };

    dispatch(
      attemptOpened({
        id,
        areaCode,
        kind: request.kind,
        target,
        startedAt,
        deadlineAt: null,
        questions,
        answers: [],
        currentIndex: 0,
      }),
    );
    void dispatch(enqueueWrite({ kind: 'startAttempt', id, request }));
    return id;
  };
}

function openFullTest(request: HttpRequest): AppThunk<Promise<string>> {
  return async (dispatch, _getState, { http }) => {
    try {
      const attempt = await http.send<Attempt>(request);
      if (attempt.status === 'in_progress') dispatch(attemptOpened(attempt));
      return attempt.id;
    } finally {
      dispatch(baseApi.util.invalidateTags(['TestSummary', 'Entitlement']));
    }
  };
}

function selectHasUnsentTest(state: RootState): boolean {
  return selectPendingItems(state).some(
    ({ write }) => write.kind === 'submitAttempt' || write.kind === 'abandonAttempt',
  );
}

/** Starts a full test, which needs a connection. Resolves to the attempt id. */
export function startFullTest(areaCode: AreaCode): AppThunk<Promise<string>> {
  return async (dispatch, getState) => {
    // Until a queued submit or quit arrives, the server would resume that test instead.
    if (selectHasUnsentTest(getState())) await dispatch(flushQueue());
    if (selectHasUnsentTest(getState())) throw UNSENT_TEST_ERROR;

    const data = { id: dispatch(generateId()), areaCode, kind: 'full' };
    return dispatch(openFullTest({ method: 'POST', url: '/attempts', data }));
  };
}

/** Downloads the attempt unless it is already on this phone. Resolves to the attempt id. */
export function resumeTest(attemptId: string): AppThunk<Promise<string>> {
  return async (dispatch, getState) =>
    attemptId in getState().attempts
      ? attemptId
      : dispatch(openFullTest({ url: `/attempts/${attemptId}` }));
}
