import type { RequestError } from './requestError';

/** A failure of a service on the phone, with a `message` that can be shown to the learner. */
export class ServiceError extends Error implements RequestError {
  readonly status = null;
  readonly code: string;

  constructor(code: string, message: string, options?: ErrorOptions) {
    super(message, options);
    this.code = code;
  }
}
