import type { Announcement } from '@ambo/core/announcements/announcement';
import { useCachedItem, useCachedQuery } from '@/hooks/app/useCachedQuery';
import type { ListenerResult } from '@/hooks/app/useListenerQuery';
import { type PagedResult, usePagedQuery } from '@/hooks/app/usePagedQuery';
import {
  getAnnouncementCollection,
  getAnnouncementsQuery,
  getNewestPinnedQuery,
} from '@/services/announcements/announcementQueries';

export function useAnnouncements(groupId: string): PagedResult<Announcement> {
  return usePagedQuery((maxCount) => getAnnouncementsQuery(groupId, maxCount));
}

export function useAnnouncement(
  groupId: string,
  announcementId: string,
): ListenerResult<Announcement | null> {
  return useCachedItem(getAnnouncementCollection(groupId), announcementId);
}

export function useNewestPinnedAnnouncement(groupId: string): Announcement | undefined {
  return useCachedQuery(getNewestPinnedQuery(groupId)).data?.[0];
}
