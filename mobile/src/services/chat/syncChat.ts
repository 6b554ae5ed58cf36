import type { Session } from '../session/session';
import { getReadMarkerCache, type MessagePage, type ReadMarker } from './chatCache';
import { refreshOlderUnreadCount } from './chatSummary';
import { refreshMemberName } from './memberNames';
import { syncReadState } from './readState';
import { syncRecentPage } from './syncRecentPage';

/** Keeps what a group's chat needs offline in SQLite. Messages from before `joinedAt` count as read. */
export function syncChat(session: Session, groupId: string, joinedAt: number): () => void {
  const seenSenderIds = new Set<string>();
  let latestPage: MessagePage | undefined;

  async function refreshUnreadCount(): Promise<void> {
    if (latestPage) await refreshOlderUnreadCount(session, groupId, latestPage);
  }

  async function refreshSenderName(senderId: string | null): Promise<void> {
    if (!senderId || seenSenderIds.has(senderId)) return;
    seenSenderIds.add(senderId);
    await refreshMemberName(session, groupId, senderId);
  }

  async function handlePage(page: MessagePage): Promise<void> {
    latestPage = page;
    await Promise.all([
      refreshUnreadCount(),
      ...page.messages.map(({ senderId }) => refreshSenderName(senderId)),
    ]);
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
