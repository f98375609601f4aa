import { ApiError } from '../http/apiError.ts';

const MAX_TRIES = 10;

/** Repeats `operation` until it returns a value. It returns null when it lost an optimistic race. */
export async function retryOnConflict<Result>(
  operation: () => Promise<Result | null>,
): Promise<Result> {
  for (let tryCount = 0; tryCount < MAX_TRIES; tryCount += 1) {
    const result = await operation();
    if (result !== null) return result;
  }
  // A 429 keeps the request in the phone's queue.
  throw new ApiError(429, 'write_conflict', 'Too many changes at once. Try again.');
}
