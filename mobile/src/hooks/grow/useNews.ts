import type { NewsItem } from '@ambo/core/grow/items';
import { useQuery } from '@tanstack/react-query';
import { readNewsPage, readNewsSources } from '@/services/grow/readFeeds';
import { useSession } from '../app/useSession';
import { useIsScreenActive } from '../app/useIsScreenActive';
import { FEED_STALE_TIME_MS, type PagedFeed, usePagedFeed } from './usePagedFeed';

/** A `source` of `null` selects every source. */
export function useNews(source: string | null): PagedFeed<NewsItem> {
  const { firestore } = useSession();
  return usePagedFeed({
    queryKey: ['news', source],
    readPage: (cursor) => readNewsPage(firestore, source, cursor),
  });
}

/** The sources that have news, by name. Those of the loaded stories are known before the rest. */
export function useNewsSources(): string[] {
  const { firestore } = useSession();
  const isScreenActive = useIsScreenActive();
  const { items = [] } = useNews(null);
  const { data = [] } = useQuery({
    queryKey: ['newsSources'],
    queryFn: () => readNewsSources(firestore),
    staleTime: FEED_STALE_TIME_MS,
    enabled: items.length > 0 && isScreenActive,
  });
  return [...new Set([...data, ...items.map(({ source }) => source)])].sort();
}
