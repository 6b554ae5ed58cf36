import type { Message } from '@ambo/core/chat/message';
import { getCountFromServer, limit, query, where } from 'firebase/firestore';
import type { Session } from '../session/session';
import {
  getOlderUnreadCache,
  getReadMarkerCache,
  getRecentPageCache,
  type MessagePage,
  SINGLETON_ID,
} from './chatCache';
import { convertToTimestamp, getMessageCollection } from './messageQueries';
import { readLastReadAt } from './readState';

/** A badge shows "99+" from here on. */
const MAX_UNREAD_COUNT = 100;

export interface ChatSummary {
  lastMessage: Message | null;
  unreadCount: number;
}

export function isFromBlockedUser({ senderId }: Message, blockedUserIds: string[]): boolean {
  return senderId !== null && blockedUserIds.includes(senderId);
}

export function isUnread(message: Message, uid: string, lastReadAt: number): boolean {
  return message.createdAt > lastReadAt && message.senderId !== uid && message.status === 'sent';
}

export function getChatSummarySources(groupId: string): string[] {
  return [getRecentPageCache, getReadMarkerCache, getOlderUnreadCache].map(
    (getCache) => getCache(groupId).path,
  );
}

export async function readChatSummary(
  session: Session,
  groupId: string,
  blockedUserIds: string[],
): Promise<ChatSummary> {
  const lastReadAt = await readLastReadAt(session, groupId);
  const olderUnread = await session.cache.get(getOlderUnreadCache(groupId), SINGLETON_ID);
  const page = await session.cache.get(getRecentPageCache(groupId), SINGLETON_ID);
  const messages = page?.messages.filter((message) => !isFromBlockedUser(message, blockedUserIds)) ?? [];
  const recentCount = messages.filter((message) => isUnread(message, session.uid, lastReadAt)).length;
  const olderCount = olderUnread?.lastReadAt === lastReadAt ? olderUnread.count : 0;
  return {
    lastMessage: messages[0] ?? null,
    unreadCount: Math.min(recentCount + olderCount, MAX_UNREAD_COUNT),
  };
}

/** Counts, on the server, the unread messages that are older than the recent `page`. */
export async function refreshOlderUnreadCount(
  session: Session,
  groupId: string,
  page: MessagePage,
): Promise<void> {
  const oldestMessage = page.messages.at(-1);
  if (!page.hasOlderMessages || !oldestMessage) return;
  const lastReadAt = await readLastReadAt(session, groupId);
  if (oldestMessage.createdAt <= lastReadAt) return;
  const stored = await session.cache.get(getOlderUnreadCache(groupId), SINGLETON_ID);
  if (stored?.lastReadAt === lastReadAt && stored.count === MAX_UNREAD_COUNT) return;

  const result = await getCountFromServer(
    query(
      getMessageCollection(session.firestore, groupId),
      where('createdAt', '>', convertToTimestamp(lastReadAt)),
      where('createdAt', '<', convertToTimestamp(oldestMessage.createdAt)),
      where('senderId', '!=', session.uid),
      limit(MAX_UNREAD_COUNT),
    ),
  );
  await session.cache.put(getOlderUnreadCache(groupId), { lastReadAt, count: result.data().count });
}
