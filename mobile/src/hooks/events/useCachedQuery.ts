import { useCallback } from 'react';
import { useLocalQuery } from '@/hooks/app/useLocalQuery';
import { useSession } from '@/hooks/app/useSession';
import {
  type CachedQuery,
  getResultCache,
  listenToItem,
  type Observer,
  type RemoteCollection,
  syncCachedQuery,
} from '@/services/events/cachedQuery';
import { type ListenerResult, useListener } from './useListener';

/** The stored result of `cachedQuery`, kept current while mounted. The argument must be memoized. */
export function useCachedQuery<Value>(cachedQuery: CachedQuery<Value>): ListenerResult<Value[]> {
  const session = useSession();
  const { path, key } = cachedQuery;
  const listener = useListener(
    useCallback(
      ({ onError }: Observer<never>) => syncCachedQuery(session, cachedQuery, onError),
      [session, cachedQuery],
    ),
  );
  const stored = useLocalQuery({
    queryKey: ['cachedQuery', path, key],
    queryFn: () => session.cache.get(getResultCache(cachedQuery), key),
    sources: [path],
  });
  return { ...listener, data: stored.data?.values, isPaused: listener.isPaused && !stored.isPending };
}

/**
 * One live document, or `null` if the server has none. Until the server answers, it is the copy in a
 * stored query result. `collection` must be memoized.
 */
export function useCachedItem<Value extends { id: string }>(
  collection: RemoteCollection<Value>,
  id: string,
): ListenerResult<Value | null> {
  const session = useSession();
  const listener = useListener(
    useCallback(
      (observer: Observer<Value | null>) => listenToItem(session, collection, id, observer),
      [session, collection, id],
    ),
  );
  const stored = useLocalQuery({
    queryKey: ['cachedItem', collection.path, id],
    queryFn: async () => {
      const results = await session.cache.list(getResultCache(collection));
      return results.flatMap(({ values }) => values).find((value) => value.id === id) ?? null;
    },
    sources: [collection.path],
  });
  if (listener.data !== undefined || listener.error) return listener;
  return { ...listener, data: stored.data ?? undefined, isPaused: listener.isPaused && !stored.isPending };
}
