import { randomUUID } from 'node:crypto';
import type { OpenAttempt } from '@droplight/core/contract/attempts';
import type { FlashcardList } from '@droplight/core/contract/flashcards';
import type { Question } from '@droplight/core/contract/questions';
import { getFirstRow } from '@droplight/server/database/client';
import { createReviewEvent } from '../seed/createReviewEvent.ts';
import type { RouteSample, SampleFixture, SampleRequest } from './types.ts';

const AREA_REQUEST = { query: { area: 'A6' } };

async function getPracticeQuestion({ server: { context } }: SampleFixture): Promise<Question> {
  return getFirstRow((await context.content.getBank(context.db, 'A6')).practicePool);
}

function openFullTest({ callRoute }: SampleFixture): Promise<OpenAttempt> {
  return callRoute('POST /attempts', { body: { areaCode: 'A6', kind: 'full' } });
}

async function prepareAttemptId(fixture: SampleFixture): Promise<SampleRequest> {
  return { params: { id: (await openFullTest(fixture)).id } };
}

async function prepareAnswers(fixture: SampleFixture): Promise<SampleRequest> {
  const { id, questionIds, startedAt } = await openFullTest(fixture);
  const answers = questionIds.map((questionId) => ({
    questionId,
    chosenIndex: 1,
    flagged: false,
    changedAt: startedAt,
  }));
  return {
    params: { id },
    body: { answers, currentIndex: 1, submittedAt: startedAt, timeZone: 'UTC' },
  };
}

export const STUDY_SAMPLES: RouteSample[] = [
  { route: 'GET /areas', access: 'learner' },
  { route: 'GET /questions', access: 'learner', prepare: () => AREA_REQUEST },
  { route: 'GET /question-history', access: 'learner', prepare: () => AREA_REQUEST },
  { route: 'GET /attempts/summary', access: 'learner' },
  { route: 'GET /analysis', access: 'learner' },
  { route: 'GET /progress', access: 'learner' },
  { route: 'GET /progress/history', access: 'learner' },
  { route: 'GET /flashcards', access: 'learner', prepare: () => AREA_REQUEST },
  { route: 'GET /reviews', access: 'learner' },
  {
    route: 'POST /reviews',
    access: 'learner',
    async prepare({ callRoute }) {
      const { flashcards } = await callRoute<FlashcardList>('GET /flashcards', AREA_REQUEST);
      return {
        body: {
          events: [
            createReviewEvent(getFirstRow(flashcards), { isCorrect: true, reviewedAt: new Date() }),
          ],
        },
      };
    },
  },
  {
    route: 'PUT /questions/:id/saved',
    access: 'learner',
    prepare: async (fixture) => ({
      params: { id: (await getPracticeQuestion(fixture)).id },
      body: { isSaved: true },
    }),
  },
  {
    route: 'POST /questions/:id/reports',
    access: 'learner',
    async prepare(fixture) {
      const { id, revisionId } = await getPracticeQuestion(fixture);
      return { params: { id }, body: { revisionId, reason: 'typo', comment: 'Second sentence' } };
    },
  },
  {
    route: 'POST /attempts',
    access: 'learner',
    async prepare(fixture) {
      const { areaCode, focusAreaId, revisionId } = await getPracticeQuestion(fixture);
      const target = { type: 'focus_area', focusAreaId };
      return {
        body: {
          id: randomUUID(),
          areaCode,
          kind: 'targeted',
          target,
          revisionIds: [revisionId],
          startedAt: new Date().toISOString(),
        },
      };
    },
  },
  { route: 'GET /attempts/:id', access: 'owner', prepare: prepareAttemptId },
  { route: 'PUT /attempts/:id/answers', access: 'owner', prepare: prepareAnswers },
  { route: 'POST /attempts/:id/submit', access: 'owner', prepare: prepareAnswers },
  { route: 'POST /attempts/:id/abandon', access: 'owner', prepare: prepareAttemptId },
];
