import { useAppDispatch } from '../store/hooks';
import { synchronizeData } from '../store/offline/synchronize';

/** Returns a pull-to-refresh handler that sends the queue and reloads the learner's data. */
export function useRefresh(): () => Promise<void> {
  const dispatch = useAppDispatch();
  return () => dispatch(synchronizeData());
}
