import type { SubmittedAttempt } from '@droplight/core/contract/attempts';
import { markAnswers, scoreAnswers } from '@droplight/core/rules/marking';
import { getDeviceTimeZone } from '../../services/timeZone';
import { testsApi } from '../api/testsApi';
import { getServerNow } from '../deviceSlice';
import { enqueueWrite } from '../queue/enqueueWrite';
import type { AppThunk } from '../types';
import { attemptClosed, hasKey, listChangedAnswers, type LocalAttempt } from './attemptsSlice';
import { cacheResult } from './cacheResult';

export function isOutOfTime({ deadlineAt }: LocalAttempt, now: Date): boolean {
  return deadlineAt !== null && now >= new Date(deadlineAt);
}

function markPracticeTest(attempt: LocalAttempt, submittedAt: string): SubmittedAttempt {
  const questions = attempt.questions.filter(hasKey);
  const answers = markAnswers(questions, attempt.answers);
  const questionIds = questions.map(({ id }) => id);
  return {
    ...attempt,
    status: 'submitted',
    questions,
    questionIds,
    answers,
    submittedAt,
    scorePct: scoreAnswers(answers).scorePct,
  };
}

/** Also updates the cached summary, which would otherwise offer to resume the test until it reloads. */
function closeAttempt(id: string): AppThunk {
  return (dispatch) => {
    dispatch(
      testsApi.util.updateQueryData('getTestSummary', undefined, ({ areas }) => {
        const area = areas.find(({ openFullTest }) => openFullTest?.id === id);
        if (area) area.openFullTest = null;
      }),
    );
    dispatch(attemptClosed(id));
  };
}

export function submitAttempt(id: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const attempt = getState().attempts[id];
    if (!attempt) return;

    const now = getServerNow(getState());
    // The server dates an expired test at its deadline, and the local streak must agree.
    const submittedAt =
      attempt.deadlineAt && isOutOfTime(attempt, now) ? attempt.deadlineAt : now.toISOString();
    const request = {
      answers: listChangedAnswers(attempt),
      submittedAt,
      timeZone: getDeviceTimeZone(),
    };
    await dispatch(
      enqueueWrite({ kind: 'submitAttempt', id, areaCode: attempt.areaCode, request }),
    );
    if (attempt.kind !== 'full') dispatch(cacheResult(markPracticeTest(attempt, submittedAt)));
    dispatch(closeAttempt(id));
  };
}

/** Submits each attempt whose time has run out, and returns them. */
export function submitExpiredAttempts(): AppThunk<LocalAttempt[]> {
  return (dispatch, getState) => {
    const now = getServerNow(getState());
    const expired = Object.values(getState().attempts).filter((attempt) =>
      isOutOfTime(attempt, now),
    );
    for (const { id } of expired) void dispatch(submitAttempt(id));
    return expired;
  };
}

export function abandonAttempt(id: string): AppThunk {
  return (dispatch) => {
    void dispatch(enqueueWrite({ kind: 'abandonAttempt', id }));
    dispatch(closeAttempt(id));
  };
}
