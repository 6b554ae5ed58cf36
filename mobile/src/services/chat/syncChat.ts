import type { Session } from '../session/session';
import { getReadMarkerCache, type MessagePage, type ReadMarker } from './chatCache';
import { refreshOlderUnreadCount } from './chatSummary';
import { refreshMemberNames } from './memberNames';
import { syncReadState } from './readState';
import { syncRecentPage } from './syncRecentPage';

/** Keeps what a group's chat needs offline in SQLite. Messages from before `joinedAt` count as read. */
export function syncChat(session: Session, groupId: string, joinedAt: number): () => void {
  const seenSenderIds = new Set<string>();
  let latestPage: MessagePage | undefined;

  async function refreshUnreadCount(): Promise<void> {
    if (latestPage) await refreshOlderUnreadCount(session, groupId, latestPage);
  }

  async function refreshSenderNames({ messages }: MessagePage): Promise<void> {
    const senderIds = new Set(messages.flatMap(({ senderId }) => senderId ?? []));
    const newSenderIds = [...senderIds].filter((senderId) => !seenSenderIds.has(senderId));
    for (const senderId of newSenderIds) seenSenderIds.add(senderId);
    await refreshMemberNames(session, groupId, newSenderIds);
  }

  async function handlePage(page: MessagePage): Promise<void> {
    latestPage = page;
    await Promise.all([refreshUnreadCount(), refreshSenderNames(page)]);
  }

  session.cache
    .put<ReadMarker>(getReadMarkerCache(groupId), { source: 'membership', lastReadAt: joinedAt })
    .catch(session.reportError);
  const unsubscribes = [
    syncReadState(session, groupId, refreshUnreadCount),
    syncRecentPage(session, groupId, handlePage),
  ];
  return () => unsubscribes.forEach((unsubscribe) => unsubscribe());
}
