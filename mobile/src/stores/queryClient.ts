import { AppError } from '@ambo/core/common/errors';
import { MutationCache, type Query, QueryCache, QueryClient } from '@tanstack/react-query';

declare module '@tanstack/react-query' {
  interface Register {
    /** `sources` are the cache and queue paths that the query function reads. */
    queryMeta: { sources?: string[] };
    /** A failed mutation shows a toast unless its screen shows the error itself. */
    mutationMeta: { isErrorHandled?: boolean };
  }
}

interface QueryClientOptions {
  showError: (error: unknown) => void;
  reportError: (error: unknown) => void;
}

export function createQueryClient({ showError, reportError }: QueryClientOptions): QueryClient {
  function reportUnexpectedError(error: Error): void {
    if (!(error instanceof AppError)) reportError(error);
  }

  return new QueryClient({
    defaultOptions: {
      queries: { retry: false },
      // A paused mutation would spin until the phone reconnects; this makes it fail at once.
      mutations: { networkMode: 'always' },
    },
    queryCache: new QueryCache({ onError: reportUnexpectedError }),
    mutationCache: new MutationCache({
      onError: (error, _variables, _result, mutation) => {
        reportUnexpectedError(error);
        if (!mutation.meta?.isErrorHandled) showError(error);
      },
    }),
  });
}

/** Runs every query that reads `path` again. */
export async function invalidateSource(queryClient: QueryClient, path: string): Promise<void> {
  const filters = { predicate: (query: Query) => query.meta?.sources?.includes(path) ?? false };
  // Invalidation alone would join a first read that began before the write.
  await queryClient.cancelQueries(filters);
  await queryClient.invalidateQueries(filters);
}
