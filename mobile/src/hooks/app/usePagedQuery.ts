import { useState } from 'react';
import type { CachedQuery } from '@/services/sync/cachedQuery';
import { useCachedQuery } from './useCachedQuery';
import type { ListenerResult } from './useListenerQuery';

const PAGE_SIZE = 30;

export interface PagedResult<Value> extends ListenerResult<Value[]> {
  /** `undefined` unless the result fills its limit. */
  loadMore: (() => void) | undefined;
}

/** A cached query whose limit grows by a page with each `loadMore`. */
export function usePagedQuery<Value>(getQuery: (maxCount: number) => CachedQuery<Value>): PagedResult<Value> {
  const [maxCount, setMaxCount] = useState(PAGE_SIZE);
  const result = useCachedQuery(getQuery(maxCount), maxCount);
  const loadedCount = result.data?.length ?? 0;
  return {
    ...result,
    loadMore: loadedCount >= maxCount ? () => setMaxCount(loadedCount + PAGE_SIZE) : undefined,
  };
}
