import { ApiError } from './apiError.ts';

/** A token, purchase or notification is not authentic. Repeating the request cannot help. */
export class VerificationError extends Error {}

export interface VerificationRefusals {
  invalid: { statusCode: number; code: string; message: string };
  unreachable: { code: string; message: string };
}

/**
 * Runs a check that depends on Apple or Google. A `VerificationError` becomes `invalid`. Any other
 * failure becomes a 503, so that an outage is retried instead of being treated as a forgery.
 */
export async function runVerification<Result>(
  { invalid, unreachable }: VerificationRefusals,
  verify: () => Promise<Result>,
): Promise<Result> {
  try {
    return await verify();
  } catch (cause) {
    if (cause instanceof VerificationError) {
      throw new ApiError(invalid.statusCode, invalid.code, invalid.message, { cause });
    }
    throw new ApiError(503, unreachable.code, unreachable.message, { cause });
  }
}
