import type { VideoItem } from '@ambo/core/grow/items';
import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { readVideo, readVideoPage } from '@/services/grow/readFeeds';
import { useSession } from '../app/useSession';
import { type FeedData, type PagedFeed, usePagedFeed } from './usePagedFeed';

const VIDEOS_KEY = ['videos'];

export function useVideos(): PagedFeed<VideoItem> {
  const { firestore } = useSession();
  return usePagedFeed({
    queryKey: VIDEOS_KEY,
    readPage: (cursor) => readVideoPage(firestore, false, cursor),
  });
}

export function useShorts(): PagedFeed<VideoItem> {
  const { firestore } = useSession();
  return usePagedFeed({
    queryKey: ['shorts'],
    readPage: (cursor) => readVideoPage(firestore, true, cursor),
    // An automatic refetch could replace the Short that is playing.
    staleTime: Infinity,
  });
}

/** `null` if there is no such video. One that the list has loaded needs no request. */
export function useVideo(videoId: string): UseQueryResult<VideoItem | null> {
  const { firestore } = useSession();
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: ['video', videoId],
    queryFn: () => readVideo(firestore, videoId),
    initialData: () =>
      queryClient
        .getQueryData<FeedData<VideoItem>>(VIDEOS_KEY)
        ?.pages.flatMap(({ items }) => items)
        .find(({ id }) => id === videoId),
    staleTime: Infinity,
  });
}
