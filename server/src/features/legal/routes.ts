import { join } from 'node:path';
import { emailCodeRequestSchema, verifyCodeRequestSchema } from '@droplight/core/contract/auth';
import formBody from '@fastify/formbody';
import staticFiles from '@fastify/static';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';
import type { ServerContext } from '../../context.ts';
import { ApiError } from '../../http/apiError.ts';
import type { App, Feature } from '../../http/feature.ts';
import { REPOSITORY_DIRECTORY } from '../../paths.ts';
import { sendEmailCode } from '../auth/emailCodes.ts';
import { deleteAccountWithCode } from './deleteAccountWithCode.ts';
import {
  ACCOUNT_DELETED_PAGE,
  ACCOUNT_NOT_FOUND_PAGE,
  createCodeFormPage,
  createEmailFormPage,
  type DeletionFormState,
} from './deletionPages.ts';
import { renderDocument, type Operator, type Page } from './layout.ts';
import { createPrivacyPage } from './privacyPage.ts';
import { createTermsPage } from './termsPage.ts';

const ASSET_DIRECTORIES = ['server/public', 'app/assets'].map((path) =>
  join(REPOSITORY_DIRECTORY, path),
);

// Per route and client address. Each submission hashes a code and may send an email.
const config = { rateLimit: { max: 60 } };
const response = { 200: { content: { 'text/html': { schema: z.string() } } } };
const submittedFormSchema = z.object({ email: z.string() }).catch({ email: '' });

/** Sets the headers of an HTML reply and returns its body. */
function renderReply(reply: FastifyReply, page: Page, operator: Operator): string {
  void reply.type('text/html; charset=utf-8').header('cache-control', 'no-store');
  return renderDocument(page, operator).markup;
}

function getFormErrorMessage(error: FastifyError): string {
  if (error instanceof ApiError) return error.message;
  return error.validation?.[0]?.message ?? 'Something went wrong. Try again.';
}

/** Returns an error handler that shows the submitted form again, with the error at its field. */
function createFormErrorHandler(
  createFormPage: (state: DeletionFormState) => Page,
  operator: Operator,
): (error: FastifyError, request: FastifyRequest, reply: FastifyReply) => void {
  return (error, request, reply) => {
    const statusCode = error.statusCode ?? 500;
    if (statusCode >= 500) request.log.error({ err: error }, 'Request failed');
    const { email } = submittedFormSchema.parse(request.body);
    const page = createFormPage({ email, errorMessage: getFormErrorMessage(error) });
    void reply.status(statusCode).send(renderReply(reply, page, operator));
  };
}

function registerDeletionRoutes(app: App, context: ServerContext): void {
  const { operator } = context;

  app.get('/delete-account', { schema: { response } }, (_request, reply) =>
    renderReply(reply, createEmailFormPage({ email: '', errorMessage: null }), operator),
  );

  app.post(
    '/delete-account',
    {
      config,
      schema: { body: emailCodeRequestSchema, response },
      errorHandler: createFormErrorHandler(createEmailFormPage, operator),
    },
    async ({ body: { email } }, reply) => {
      await sendEmailCode(context, email);
      return renderReply(reply, createCodeFormPage({ email, errorMessage: null }), operator);
    },
  );

  app.post(
    '/delete-account/confirm',
    {
      config,
      schema: { body: verifyCodeRequestSchema, response },
      errorHandler: createFormErrorHandler(createCodeFormPage, operator),
    },
    async ({ body }, reply) => {
      const wasDeleted = await deleteAccountWithCode(context, body);
      return renderReply(
        reply,
        wasDeleted ? ACCOUNT_DELETED_PAGE : ACCOUNT_NOT_FOUND_PAGE,
        operator,
      );
    },
  );
}

export const legalFeature: Feature = {
  async registerPublicRoutes(app, context) {
    const { operator } = context;
    await app.register(formBody);
    await app.register(staticFiles, { root: ASSET_DIRECTORIES, prefix: '/assets/', maxAge: '1h' });

    app.get('/privacy', { schema: { response } }, (_request, reply) =>
      renderReply(reply, createPrivacyPage(operator), operator),
    );
    app.get('/terms', { schema: { response } }, (_request, reply) =>
      renderReply(reply, createTermsPage(operator), operator),
    );
    registerDeletionRoutes(app, context);
  },
};
