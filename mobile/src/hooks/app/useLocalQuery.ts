import { type QueryKey, useQuery, type UseQueryResult } from '@tanstack/react-query';

interface LocalQueryOptions<Data> {
  queryKey: QueryKey;
  queryFn: () => Promise<Data>;
  /** The cache and queue paths that `queryFn` reads. A write to any of them runs it again. */
  sources: string[];
}

/** A query over SQLite. It runs offline, and stays current until one of its sources changes. */
export function useLocalQuery<Data>({
  queryKey,
  queryFn,
  sources,
}: LocalQueryOptions<Data>): UseQueryResult<Data> {
  return useQuery({
    queryKey,
    queryFn,
    meta: { sources },
    networkMode: 'always',
    staleTime: Infinity,
    // An unmounted result would be shown once, stale, when its screen opens again.
    gcTime: 0,
  });
}
