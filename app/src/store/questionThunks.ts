import type { Question } from '@droplight/core/contract/questions';
import type { QuestionReportRequest } from '@droplight/core/contract/reports';
import { testsApi } from './api/testsApi';
import { generateId } from './deviceSlice';
import { enqueueWrite } from './queue/enqueueWrite';
import type { AppThunk } from './types';

export function setQuestionSaved(question: Question, isSaved: boolean): AppThunk<Promise<void>> {
  return (dispatch) => {
    const { id, areaCode } = question;
    dispatch(
      testsApi.util.updateQueryData('getQuestionHistory', areaCode, (history) => {
        history.savedIds = history.savedIds.filter((savedId) => savedId !== id);
        if (!isSaved) return;
        history.savedIds.push(id);
        if (question.pool !== 'practice') history.unlockedQuestions.push(question);
      }),
    );
    return dispatch(enqueueWrite({ kind: 'saveQuestion', id, areaCode, isSaved }));
  };
}

export function reportQuestion(
  question: Question,
  report: Omit<QuestionReportRequest, 'revisionId'>,
): AppThunk<Promise<void>> {
  return (dispatch) => {
    const request = { ...report, revisionId: question.revisionId };
    return dispatch(
      enqueueWrite({
        kind: 'reportQuestion',
        id: dispatch(generateId()),
        questionId: question.id,
        request,
      }),
    );
  };
}
