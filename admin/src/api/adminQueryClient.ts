import { MutationCache, notifyManager, QueryCache, QueryClient } from '@tanstack/react-query';
import { hasFailureCode } from './requestFailure';

// The default scheduler is a timer, which lets a double click submit twice before `isPending` renders.
notifyManager.setScheduler(queueMicrotask);

export const SESSION_QUERY_KEY = ['/session'];

export const adminQueryClient: QueryClient = new QueryClient({
  defaultOptions: {
    // The default network mode pauses requests while offline, which would show no error.
    queries: { networkMode: 'always', retry: false },
    mutations: { networkMode: 'always' },
  },
  queryCache: new QueryCache({
    onError(error) {
      if (hasFailureCode(error, 'unauthorized')) {
        void adminQueryClient.invalidateQueries({ queryKey: SESSION_QUERY_KEY });
      }
    },
  }),
  mutationCache: new MutationCache({
    // A refusal also means that cached data is out of date: a stale version, or an ended session.
    async onSettled(_data, error) {
      if (!hasFailureCode(error, 'network_error')) await adminQueryClient.invalidateQueries();
    },
  }),
});
