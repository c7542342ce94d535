import { QueryClient } from '@tanstack/react-query';

/** All data is local: it needs no network, and changes only through mutations. */
export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // With gcTime 0, an editor never initializes its draft from a stale cached record.
      queries: {
        networkMode: 'always',
        retry: false,
        staleTime: Infinity,
        gcTime: 0,
      },
      // A pending mutation without observers is polled every gcTime, so 0 would busy-loop.
      mutations: { networkMode: 'always', gcTime: 1000 },
    },
  });
}
