import type { Refusal } from '@droplight/core/contract/common';
import { AxiosError, isAxiosError } from 'axios';

/** A failed request, with a `message` that can be shown to the learner. */
export interface RequestError extends Refusal {
  /** Null when no response arrived. */
  status: number | null;
}

const RETRYABLE_CLIENT_STATUSES = [401, 408, 429];

function isRefusal(value: unknown): value is Refusal {
  return typeof value === 'object' && value !== null && 'code' in value && 'message' in value;
}

/** Converts an axios failure, or passes through an error that was already converted. */
export function toRequestError(error: unknown): RequestError {
  if (!isAxiosError(error)) {
    if (isRefusal(error) && 'status' in error) return error as RequestError;
    return { status: null, code: 'unexpected_error', message: 'Something went wrong. Try again.' };
  }
  if (error.response) {
    const { status, data } = error.response;
    if (isRefusal(data)) return { status, code: data.code, message: data.message };
    return {
      status,
      code: 'unexpected_reply',
      message: "Droplight isn't answering. Try again shortly.",
    };
  }
  if (error.code === AxiosError.ECONNABORTED || error.code === AxiosError.ETIMEDOUT) {
    return {
      status: null,
      code: 'timeout',
      message: 'This is taking too long. Check your signal.',
    };
  }
  return {
    status: null,
    code: 'network_error',
    message: "Can't reach Droplight. Check your signal.",
  };
}

/** Returns false only if our server refused the request itself, so that repeating it cannot help. */
export function isRetryable({ status, code }: RequestError): boolean {
  return (
    status === null ||
    status >= 500 ||
    code === 'unexpected_reply' ||
    RETRYABLE_CLIENT_STATUSES.includes(status)
  );
}
