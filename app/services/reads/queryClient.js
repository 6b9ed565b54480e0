import { notifyManager, QueryClient } from '@tanstack/react-query';
import { MINUTE_MS } from '@batchslate/functions/domain/dates';

// By default each result waits for a timer, which costs a frame between dependent queries.
notifyManager.setScheduler(queueMicrotask);

// A listener lives as long as its cache entry, so going back to a screen reads nothing.
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      gcTime: 15 * MINUTE_MS,
      staleTime: Infinity,
      structuralSharing: false,
      retry: false,
      networkMode: 'always',
    },
  },
});
