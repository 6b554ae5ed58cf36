import { useEffect } from 'react';
import { markAsRead, uploadReadState } from '@/services/chat/readState';
import { useSession } from '../app/useSession';
import { useIsScreenActive } from '../app/useIsScreenActive';

/** Marks messages as read while the chat is visible, and tells the server once, when it is left. */
export function useMarkAsRead(groupId: string, newestMessageAt: number | undefined): void {
  const session = useSession();
  const isVisible = useIsScreenActive();

  useEffect(() => {
    if (isVisible && newestMessageAt)
      markAsRead(session, groupId, newestMessageAt).catch(session.reportError);
  }, [groupId, isVisible, newestMessageAt, session]);

  useEffect(() => {
    if (!isVisible) return undefined;
    return () => void uploadReadState(session, groupId).catch(session.reportError);
  }, [groupId, isVisible, session]);
}
