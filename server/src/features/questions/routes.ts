import { areaQuerySchema, emptyReplySchema, idParamsSchema } from '@droplight/core/contract/common';
import {
  questionHistorySchema,
  questionListQuerySchema,
  questionListSchema,
  saveQuestionRequestSchema,
} from '@droplight/core/contract/questions';
import { questionReportRequestSchema } from '@droplight/core/contract/reports';
import { ApiError } from '../../http/apiError.ts';
import type { Feature } from '../../http/feature.ts';
import { getQuestionHistory } from './getQuestionHistory.ts';
import { reportQuestion } from './reportQuestion.ts';
import { setQuestionSaved } from './setQuestionSaved.ts';

export const questionsFeature: Feature = {
  registerLearnerRoutes(app, context) {
    const { db, content } = context;

    app.get(
      '/questions',
      { schema: { querystring: questionListQuerySchema, response: { 200: questionListSchema } } },
      async ({ query }) => {
        if (query.kind === 'full') {
          throw new ApiError(
            403,
            'question_locked',
            'Full-test questions come only with a full test.',
          );
        }
        const { area, practicePool } = await content.getBank(db, query.area);
        return { contentVersion: area.contentVersion, questions: practicePool };
      },
    );

    app.get(
      '/question-history',
      { schema: { querystring: areaQuerySchema, response: { 200: questionHistorySchema } } },
      async ({ session, query }) =>
        getQuestionHistory(db, session.profileId, await content.getBank(db, query.area)),
    );

    app.put(
      '/questions/:id/saved',
      {
        schema: {
          params: idParamsSchema,
          body: saveQuestionRequestSchema,
          response: { 200: emptyReplySchema },
        },
      },
      async ({ session, params, body }) => {
        await setQuestionSaved(context, session.profileId, params.id, body.isSaved);
        return {};
      },
    );

    app.post(
      '/questions/:id/reports',
      {
        schema: {
          params: idParamsSchema,
          body: questionReportRequestSchema,
          response: { 200: emptyReplySchema },
        },
      },
      async ({ session, params, body }) => {
        await reportQuestion(context, session.profileId, params.id, body);
        return {};
      },
    );
  },
};
