import { QueryClient } from '@tanstack/react-query';
import { isUnanswered } from './errors';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: {
      /** False keeps a query off the device's disk. */
      persist?: boolean;
      /** True for what no write can change, such as a photo's bytes. */
      immutable?: boolean;
    };
  }
}

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      staleTime: 15_000,
      // What was read once must still be there when the signal goes.
      gcTime: Infinity,
      // If the server is out of reach, the retry waits until it is back.
      retry: (failures, error) => failures === 0 && isUnanswered(error),
    },
    mutations: { networkMode: 'always', gcTime: 0 },
  },
});

/** Marks every read as stale, and repeats those that a screen is using. */
export function refreshQueries(): Promise<void> {
  return queryClient.invalidateQueries({
    predicate: (query) => !query.meta?.immutable,
  });
}
