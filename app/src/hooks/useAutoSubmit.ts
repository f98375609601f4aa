import { useEffect } from 'react';
import { useNotice } from '../components/organisms';
import { formatAttemptTitle } from '../formatting/attempts';
import { submitExpiredAttempts } from '../store/attempts/finishThunks';
import { useAppDispatch, useAppSelector } from '../store/hooks';

const CHECK_INTERVAL_MS = 500;

/** Submits a full test when its time runs out, whichever screen is showing. */
export function useAutoSubmit(): void {
  const dispatch = useAppDispatch();
  const showNotice = useNotice();
  const hasTimedAttempt = useAppSelector((state) =>
    Object.values(state.attempts).some(({ kind }) => kind === 'full'),
  );

  useEffect(() => {
    if (!hasTimedAttempt) return;
    const timer = setInterval(() => {
      for (const attempt of dispatch(submitExpiredAttempts())) {
        showNotice({ kind: 'info', message: `Time's up on your ${formatAttemptTitle(attempt)}.` });
      }
    }, CHECK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [dispatch, hasTimedAttempt, showNotice]);
}
