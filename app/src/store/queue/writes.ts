import type {
  SaveAnswersRequest,
  StartPracticeRequest,
  SubmitAttemptRequest,
} from '@droplight/core/contract/attempts';
import type { QuestionReportRequest } from '@droplight/core/contract/reports';
import type { AreaCode } from '@droplight/core/rules/areas';
import type { TagDescription } from '@reduxjs/toolkit/query';
import type { HttpRequest } from '../../services/http';
import type { LearnerTag } from '../api/baseApi';

/** A change that waits on the phone until the server acknowledges it. Each is safe to repeat. */
export type QueuedWrite =
  | { kind: 'startAttempt'; id: string; request: StartPracticeRequest }
  | { kind: 'saveAnswers'; id: string; request: SaveAnswersRequest }
  | { kind: 'submitAttempt'; id: string; areaCode: AreaCode; request: SubmitAttemptRequest }
  | { kind: 'abandonAttempt'; id: string }
  | { kind: 'saveQuestion'; id: string; areaCode: AreaCode; isSaved: boolean }
  | { kind: 'reportQuestion'; id: string; questionId: string; request: QuestionReportRequest };

interface WritePlan {
  request: HttpRequest;
  invalidatedTags: TagDescription<LearnerTag>[];
}

/** A write replaces a queued one with the same key. */
export function getWriteKey({ kind, id }: Pick<QueuedWrite, 'kind' | 'id'>): string {
  return `${kind}:${id}`;
}

export function planWrite(write: QueuedWrite): WritePlan {
  switch (write.kind) {
    case 'startAttempt':
      return {
        request: { method: 'POST', url: '/attempts', data: write.request },
        invalidatedTags: [],
      };
    case 'saveAnswers':
      return {
        request: { method: 'PUT', url: `/attempts/${write.id}/answers`, data: write.request },
        invalidatedTags: [],
      };
    case 'submitAttempt':
      return {
        request: { method: 'POST', url: `/attempts/${write.id}/submit`, data: write.request },
        invalidatedTags: [
          'TestSummary',
          'Analysis',
          'Progress',
          { type: 'QuestionHistory', id: write.areaCode },
        ],
      };
    case 'abandonAttempt':
      return {
        request: { method: 'POST', url: `/attempts/${write.id}/abandon`, data: {} },
        invalidatedTags: ['TestSummary'],
      };
    case 'saveQuestion':
      return {
        request: {
          method: 'PUT',
          url: `/questions/${write.id}/saved`,
          data: { isSaved: write.isSaved },
        },
        invalidatedTags: [{ type: 'QuestionHistory', id: write.areaCode }],
      };
    case 'reportQuestion':
      return {
        request: {
          method: 'POST',
          url: `/questions/${write.questionId}/reports`,
          data: write.request,
        },
        invalidatedTags: [],
      };
  }
}
