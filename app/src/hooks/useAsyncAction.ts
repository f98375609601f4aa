import { useRef, useState } from 'react';
import { isRetryable, toRequestError, type RequestError } from '../services/requestError';

export interface AsyncAction<Args extends unknown[]> {
  /** Ignored while a previous call is pending, so a double tap acts once. */
  run: (...args: Args) => void;
  isPending: boolean;
  error: RequestError | null;
  /** True if `error` was a timeout, a network error or a server fault. */
  canRetry: boolean;
  clearError: () => void;
}

/** Tracks the pending and error state of a user action. */
export function useAsyncAction<Args extends unknown[]>(
  action: (...args: Args) => Promise<unknown>,
): AsyncAction<Args> {
  const isRunningRef = useRef(false);
  const [isPending, setIsPending] = useState(false);
  const [error, setError] = useState<RequestError | null>(null);

  async function run(...args: Args): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsPending(true);
    setError(null);
    try {
      await action(...args);
    } catch (cause) {
      setError(toRequestError(cause));
    } finally {
      isRunningRef.current = false;
      setIsPending(false);
    }
  }

  const canRetry = error !== null && error.status !== 401 && isRetryable(error);
  return { run, isPending, error, canRetry, clearError: () => setError(null) };
}
