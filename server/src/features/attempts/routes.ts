import {
  attemptSchema,
  saveAnswersRequestSchema,
  startAttemptRequestSchema,
  submitAttemptRequestSchema,
  submittedAttemptSchema,
  testSummarySchema,
} from '@droplight/core/contract/attempts';
import { emptyReplySchema, idParamsSchema } from '@droplight/core/contract/common';
import { SECOND_MS } from '@droplight/core/rules/time';
import type { Feature } from '../../http/feature.ts';
import { getRequester } from '../../http/requester.ts';
import { abandonAttempt } from './abandonAttempt.ts';
import { closeExpiredAttempts } from './expireAttempts.ts';
import { getAttempt } from './getAttempt.ts';
import { getTestSummary } from './getTestSummary.ts';
import { saveAnswers } from './saveAnswers.ts';
import { sendAttempt } from './sendAttempt.ts';
import { startAttempt } from './startAttempt.ts';
import { submitAttempt } from './submitAttempt.ts';

export const attemptsFeature: Feature = {
  registerLearnerRoutes(app, context) {
    app.get(
      '/attempts/summary',
      { schema: { response: { 200: testSummarySchema } } },
      ({ session }) => getTestSummary(context, session.profileId),
    );

    app.post(
      '/attempts',
      {
        schema: { body: startAttemptRequestSchema, response: { 200: attemptSchema } },
      },
      async (request, reply) =>
        sendAttempt(reply, await startAttempt(context, getRequester(request), request.body)),
    );

    app.get(
      '/attempts/:id',
      { schema: { params: idParamsSchema, response: { 200: attemptSchema } } },
      ({ session, params }) => getAttempt(context, session.profileId, params.id),
    );

    app.put(
      '/attempts/:id/answers',
      {
        schema: {
          params: idParamsSchema,
          body: saveAnswersRequestSchema,
          response: { 200: emptyReplySchema },
        },
      },
      async ({ session, params, body }) => {
        await saveAnswers(context, session.profileId, params.id, body);
        return {};
      },
    );

    app.post(
      '/attempts/:id/submit',
      {
        schema: {
          params: idParamsSchema,
          body: submitAttemptRequestSchema,
          response: { 200: submittedAttemptSchema },
        },
      },
      async ({ session, params, body }, reply) =>
        sendAttempt(reply, await submitAttempt(context, session.profileId, params.id, body)),
    );

    app.post(
      '/attempts/:id/abandon',
      { schema: { params: idParamsSchema, response: { 200: emptyReplySchema } } },
      async ({ session, params }) => {
        await abandonAttempt(context, session.profileId, params.id);
        return {};
      },
    );
  },

  periodicTasks: [
    { name: 'closeExpiredAttempts', intervalMs: 5 * SECOND_MS, run: closeExpiredAttempts },
  ],
};
