import { MutationCache, QueryClient } from '@tanstack/react-query';

/** `onMutationError` receives the error of every mutation that has no `onError` of its own. */
export function createQueryClient(onMutationError: (error: Error) => void): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // Most queries read SQLite, and the default network mode would pause them offline.
      queries: { networkMode: 'always', retry: false, refetchOnWindowFocus: false },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
    mutationCache: new MutationCache({
      onError(error, _variables, _context, mutation) {
        if (!mutation.options.onError) onMutationError(error);
      },
    }),
  });
}
