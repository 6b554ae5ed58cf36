import {
  type CachedQuery,
  getResultCache,
  listenToItem,
  type RemoteCollection,
  syncCachedQuery,
} from '@/services/sync/cachedQuery';
import { type ListenerResult, useListenerQuery } from './useListenerQuery';
import { useLocalQuery } from './useLocalQuery';
import { useSession } from './useSession';

/** The stored result of `cachedQuery`, kept current while mounted. A new `maxCount` restarts the listener. */
export function useCachedQuery<Value>(
  cachedQuery: CachedQuery<Value>,
  maxCount?: number,
): ListenerResult<Value[]> {
  const session = useSession();
  const { path, key } = cachedQuery;
  const listener = useListenerQuery(['queryListener', path, key, maxCount], ({ onError }) =>
    syncCachedQuery(session, cachedQuery, onError),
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
 * stored query result.
 */
export function useCachedItem<Value extends { id: string }>(
  collection: RemoteCollection<Value>,
  id: string,
): ListenerResult<Value | null> {
  const session = useSession();
  const listener = useListenerQuery<Value | null>(['itemListener', collection.path, id], (observer) =>
    listenToItem(session, collection, id, observer),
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
