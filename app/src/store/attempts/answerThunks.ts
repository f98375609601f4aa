import { getServerNow } from '../deviceSlice';
import { enqueueWrite } from '../queue/enqueueWrite';
import type { AppThunk } from '../types';
import {
  currentAnswerUpdated,
  listChangedAnswers,
  questionVisited,
  type AnswerDraft,
} from './attemptsSlice';
import { isOutOfTime } from './finishThunks';

/** Sends a full test's answers as they change, so that the server can close it at the deadline. */
function saveProgress(attemptId: string): AppThunk {
  return (dispatch, getState) => {
    const attempt = getState().attempts[attemptId];
    if (attempt?.kind !== 'full') return;
    const request = { answers: listChangedAnswers(attempt), currentIndex: attempt.currentIndex };
    void dispatch(enqueueWrite({ kind: 'saveAnswers', id: attemptId, request }));
  };
}

/** Does nothing after the deadline. */
export function updateCurrentAnswer(attemptId: string, update: Partial<AnswerDraft>): AppThunk {
  return (dispatch, getState) => {
    const attempt = getState().attempts[attemptId];
    const now = getServerNow(getState());
    if (!attempt || isOutOfTime(attempt, now)) return;

    // The server keeps the latest change, so `changedAt` must not go back if the offset does.
    const previousChangedAt = attempt.answers[attempt.currentIndex]?.changedAt ?? attempt.startedAt;
    const changedAt = new Date(
      Math.max(now.getTime(), Date.parse(previousChangedAt)),
    ).toISOString();
    dispatch(currentAnswerUpdated({ attemptId, update: { ...update, changedAt } }));
    dispatch(saveProgress(attemptId));
  };
}

export function goToQuestion(attemptId: string, index: number): AppThunk {
  return (dispatch) => {
    dispatch(questionVisited({ attemptId, index }));
    dispatch(saveProgress(attemptId));
  };
}
