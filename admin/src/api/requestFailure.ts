import type { Refusal } from '@droplight/core/contract/common';

/** A refusal by the server, or a network failure. `message` is shown to the editor. */
export class RequestFailure extends Error {
  readonly code: string;

  constructor({ code, message }: Refusal, options?: ErrorOptions) {
    super(message, options);
    this.code = code;
  }
}

export function hasFailureCode(error: unknown, ...codes: string[]): boolean {
  return error instanceof RequestFailure && codes.includes(error.code);
}
