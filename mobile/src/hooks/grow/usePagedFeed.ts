import { AppError } from '@ambo/core/common/errors';
import {
  type InfiniteData,
  onlineManager,
  useInfiniteQuery,
  useMutation,
  useQueryClient,
} from '@tanstack/react-query';
import { useMemo } from 'react';
import type { FeedPage, PageCursor } from '@/services/grow/readFeeds';
import { useIsScreenActive } from '../app/useIsScreenActive';

export const FEED_STALE_TIME_MS = 10 * 60_000;

export type FeedData<Item> = InfiniteData<FeedPage<Item>, PageCursor>;

export interface PagedFeed<Item> {
  /** Undefined until the first page has loaded. */
  items: Item[] | undefined;
  isError: boolean;
  isRefreshing: boolean;
  isLoadingNextPage: boolean;
  isNextPageError: boolean;
  refresh: () => void;
  loadNextPage: () => void;
}

interface PagedFeedOptions<Item> {
  queryKey: unknown[];
  readPage: (cursor: PageCursor) => Promise<FeedPage<Item>>;
  staleTime?: number;
}

export function usePagedFeed<Item>({
  queryKey,
  readPage,
  staleTime = FEED_STALE_TIME_MS,
}: PagedFeedOptions<Item>): PagedFeed<Item> {
  const queryClient = useQueryClient();
  const query = useInfiniteQuery<FeedPage<Item>, Error, FeedData<Item>, unknown[], PageCursor>({
    queryKey,
    queryFn: ({ pageParam }) => readPage(pageParam),
    initialPageParam: null,
    getNextPageParam: ({ nextCursor }) => nextCursor,
    staleTime,
    // A stale feed is read again when the user returns to it.
    enabled: useIsScreenActive(),
  });
  const items = useMemo(() => query.data?.pages.flatMap((page) => page.items), [query.data]);

  // A refetch would read every loaded page again. As a mutation, a failed refresh shows a toast.
  const refresh = useMutation({
    mutationFn: async () => {
      if (!onlineManager.isOnline()) throw new AppError('offline', 'A refresh requires a connection');
      return readPage(null);
    },
    onSuccess: async (page) => {
      await queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData<FeedData<Item>>(queryKey, { pages: [page], pageParams: [null] });
    },
  });

  return {
    items,
    isError: query.isError,
    isRefreshing: refresh.isPending,
    isLoadingNextPage: query.isFetchingNextPage,
    isNextPageError: query.isFetchNextPageError,
    refresh: () => refresh.mutate(),
    loadNextPage: () => {
      if (query.hasNextPage && !query.isFetching) void query.fetchNextPage();
    },
  };
}
