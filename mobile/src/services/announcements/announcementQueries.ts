import { type Announcement, announcementSchema } from '@ambo/core/announcements/announcement';
import { limit, orderBy, where } from 'firebase/firestore';
import type { CachedQuery, RemoteCollection } from '../sync/cachedQuery';

export function getAnnouncementCollection(groupId: string): RemoteCollection<Announcement> {
  return { path: `groups/${groupId}/announcements`, schema: announcementSchema };
}

/** Pinned announcements first, each part newest first. */
export function getAnnouncementsQuery(groupId: string, maxCount: number): CachedQuery<Announcement> {
  return {
    ...getAnnouncementCollection(groupId),
    key: 'all',
    constraints: [orderBy('pinned', 'desc'), orderBy('createdAt', 'desc'), limit(maxCount)],
  };
}

export function getNewestPinnedQuery(groupId: string): CachedQuery<Announcement> {
  return {
    ...getAnnouncementCollection(groupId),
    key: 'newestPinned',
    constraints: [where('pinned', '==', true), orderBy('createdAt', 'desc'), limit(1)],
  };
}
