import { useMemo, useState } from 'react';
import type { CachedQuery } from '@/services/events/cachedQuery';
import { useCachedQuery } from './useCachedQuery';
import type { ListenerResult } from './useListener';

const PAGE_SIZE = 30;

export interface PagedResult<Value> extends ListenerResult<Value[]> {
  loadMore: () => void;
}

/** A group's cached query whose limit grows by a page with each `loadMore`. */
export function usePagedQuery<Value>(
  getQuery: (groupId: string, maxCount: number) => CachedQuery<Value>,
  groupId: string,
): PagedResult<Value> {
  const [maxCount, setMaxCount] = useState(PAGE_SIZE);
  const result = useCachedQuery(useMemo(() => getQuery(groupId, maxCount), [getQuery, groupId, maxCount]));
  const loadedCount = result.data?.length ?? 0;
  return {
    ...result,
    loadMore: () => {
      if (loadedCount >= maxCount) setMaxCount(loadedCount + PAGE_SIZE);
    },
  };
}
