import type { Announcement } from '@ambo/core/announcements/announcement';
import { useCallback, useMemo } from 'react';
import { useCachedItem, useCachedQuery } from '@/hooks/events/useCachedQuery';
import type { ListenerResult } from '@/hooks/events/useListener';
import { type PagedResult, usePagedQuery } from '@/hooks/events/usePagedQuery';
import {
  getAnnouncementCollection,
  getAnnouncementsQuery,
  getNewestPinnedQuery,
} from '@/services/announcements/announcementQueries';

export function useAnnouncements(groupId: string): PagedResult<Announcement> {
  return usePagedQuery(useCallback((maxCount) => getAnnouncementsQuery(groupId, maxCount), [groupId]));
}

export function useAnnouncement(
  groupId: string,
  announcementId: string,
): ListenerResult<Announcement | null> {
  return useCachedItem(
    useMemo(() => getAnnouncementCollection(groupId), [groupId]),
    announcementId,
  );
}

export function useNewestPinnedAnnouncement(groupId: string): Announcement | undefined {
  return useCachedQuery(useMemo(() => getNewestPinnedQuery(groupId), [groupId])).data?.[0];
}
