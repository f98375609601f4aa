import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { isDatabaseOutage } from '../database/errors.ts';
import { ApiError } from './apiError.ts';

function toApiError(error: FastifyError): ApiError {
  if (error instanceof ApiError) return error;

  const [issue] = error.validation ?? [];
  if (issue) {
    const field = issue.instancePath.slice(1).replaceAll('/', '.') || error.validationContext;
    return new ApiError(400, 'invalid_request', `${field}: ${issue.message}`);
  }
  if (error.statusCode === 413) return new ApiError(413, 'too_large', 'That request is too large.');
  if (error.statusCode && error.statusCode < 500) {
    return new ApiError(error.statusCode, 'invalid_request', error.message);
  }
  if (isDatabaseOutage(error)) {
    return new ApiError(
      503,
      'unavailable',
      'Droplight is unavailable right now. Try again shortly.',
    );
  }
  return new ApiError(500, 'internal_error', 'Something went wrong on our side. Try again.');
}

export function handleError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const { statusCode, code, message } = toApiError(error);
  if (statusCode >= 500) request.log.error({ err: error }, 'Request failed');
  void reply.status(statusCode).send({ code, message });
}

export function handleNotFound(): never {
  throw new ApiError(404, 'not_found', 'There is nothing at that address.');
}
