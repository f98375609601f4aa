import type { SubmittedAttempt } from '@droplight/core/contract/attempts';
import { markAnswers, scoreAnswers } from '@droplight/core/rules/marking';
import { getDeviceTimeZone } from '../../services/timeZone';
import { testsApi } from '../api/testsApi';
import { getServerNow } from '../deviceSlice';
import { enqueueWrite } from '../queue/enqueueWrite';
import type { AppThunk } from '../types';
import { attemptClosed, hasKey, listChangedAnswers, type LocalAttempt } from './attemptsSlice';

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

/** Applies a result to the cache at once. The server's data replaces it after the submit is sent. */
function cacheResult(result: SubmittedAttempt): AppThunk {
  return (dispatch) => {
    dispatch(
      testsApi.util.upsertQueryEntries([
        { endpointName: 'getAttempt', arg: result.id, value: result },
      ]),
    );
    dispatch(
      testsApi.util.updateQueryData('getQuestionHistory', result.areaCode, (history) => {
        history.missedIds = history.missedIds.filter((id) => !result.questionIds.includes(id));
        for (const { questionId, correct } of result.answers) {
          history.lastSeenAtById[questionId] = Date.parse(result.submittedAt);
          if (!correct) history.missedIds.push(questionId);
        }
      }),
    );
    if (result.kind !== 'warmup') return;
    dispatch(
      testsApi.util.updateQueryData('getTestSummary', undefined, ({ areas }) => {
        const area = areas.find(({ areaCode }) => areaCode === result.areaCode);
        if (area) area.bestWarmupScorePct = Math.max(area.bestWarmupScorePct ?? 0, result.scorePct);
      }),
    );
  };
}

export function submitAttempt(id: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const attempt = getState().attempts[id];
    if (!attempt) return;

    const submittedAt = getServerNow(getState()).toISOString();
    const request = {
      answers: listChangedAnswers(attempt),
      submittedAt,
      timeZone: getDeviceTimeZone(),
    };
    await dispatch(
      enqueueWrite({ kind: 'submitAttempt', id, areaCode: attempt.areaCode, request }),
    );
    if (attempt.kind !== 'full') dispatch(cacheResult(markPracticeTest(attempt, submittedAt)));
    dispatch(attemptClosed(id));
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
    dispatch(attemptClosed(id));
  };
}
