import { type QueryKey, useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Observer } from '@/services/sync/cachedQuery';
import { useIsOnline } from './useIsOnline';

/** The part of a query result that `QueryState` renders. */
export interface ListenerResult<Data> extends Pick<UseQueryResult<Data>, 'data' | 'error' | 'isPaused'> {
  refetch: () => Promise<unknown>;
}

/**
 * A query fed by one Firestore listener, which all readers of `queryKey` share. Its fetch lasts until
 * the last reader unmounts or the listener fails, so the promise of `refetch` must not be awaited.
 */
export function useListenerQuery<Data>(
  queryKey: QueryKey,
  subscribe: (observer: Observer<Data>) => () => void,
): ListenerResult<Data> {
  const isOnline = useIsOnline();
  const { data, error, refetch } = useQuery({
    queryKey,
    queryFn: ({ client, signal }) =>
      new Promise<Data>((_resolve, reject) => {
        const unsubscribe = subscribe({
          onChange: (value) => client.setQueryData(queryKey, value),
          onError: (listenerError) => {
            unsubscribe();
            reject(listenerError);
          },
        });
        signal.addEventListener('abort', unsubscribe);
      }),
    networkMode: 'always',
    // A failed listener never resumes by itself.
    refetchOnReconnect: true,
    gcTime: 0,
  });
  return { data, error, refetch, isPaused: !isOnline };
}
