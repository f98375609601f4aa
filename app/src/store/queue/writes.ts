import type {
  SaveAnswersRequest,
  StartPracticeRequest,
  SubmitAttemptRequest,
} from '@droplight/core/contract/attempts';
import type { ReviewEvent } from '@droplight/core/contract/flashcards';
import type { ProfileUpdate } from '@droplight/core/contract/profile';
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
  | { kind: 'reportQuestion'; id: string; questionId: string; request: QuestionReportRequest }
  | { kind: 'reviewCard'; id: string; event: ReviewEvent; correct: boolean }
  | { kind: 'changeSetting'; id: string; request: ProfileUpdate };

/** A write replaces a queued one with the same key. */
export function getWriteKey({ kind, id }: Pick<QueuedWrite, 'kind' | 'id'>): string {
  return `${kind}:${id}`;
}

/** Returns the request that sends `batch`: either one write, or any number of card reviews. */
export function createRequest(batch: QueuedWrite[]): HttpRequest {
  const [write] = batch;
  if (!write) throw new Error('createRequest requires a batch of at least 1 write');

  switch (write.kind) {
    case 'startAttempt':
      return { method: 'POST', url: '/attempts', data: write.request };
    case 'saveAnswers':
      return { method: 'PUT', url: `/attempts/${write.id}/answers`, data: write.request };
    case 'submitAttempt':
      return { method: 'POST', url: `/attempts/${write.id}/submit`, data: write.request };
    case 'abandonAttempt':
      return { method: 'POST', url: `/attempts/${write.id}/abandon`, data: {} };
    case 'saveQuestion':
      return {
        method: 'PUT',
        url: `/questions/${write.id}/saved`,
        data: { isSaved: write.isSaved },
      };
    case 'reportQuestion':
      return { method: 'POST', url: `/questions/${write.questionId}/reports`, data: write.request };
    case 'changeSetting':
      return { method: 'PATCH', url: '/profile', data: write.request };
    case 'reviewCard': {
      const events = batch.flatMap((review) => (review.kind === 'reviewCard' ? review.event : []));
      return { method: 'POST', url: '/reviews', data: { events } };
    }
  }
}

/** Returns the tags of the cached queries whose server data `write` changes. */
export function listAffectedTags(write: QueuedWrite): TagDescription<LearnerTag>[] {
  switch (write.kind) {
    case 'startAttempt':
    case 'saveAnswers':
    case 'reportQuestion':
      return [];
    case 'submitAttempt':
      return [
        'TestSummary',
        'Analysis',
        'Progress',
        { type: 'QuestionHistory', id: write.areaCode },
      ];
    case 'abandonAttempt':
      return ['TestSummary'];
    case 'saveQuestion':
      return [{ type: 'QuestionHistory', id: write.areaCode }];
    case 'changeSetting':
      return ['Profile', 'Progress', 'Challenge'];
    case 'reviewCard':
      return ['Analysis', 'Progress'];
  }
}
