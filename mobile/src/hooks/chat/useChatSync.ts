import { useEffect } from 'react';
import { eraseOrphanedWrites } from '@/services/chat/chatOperations';
import { syncChat } from '@/services/chat/syncChat';
import { useSession } from '../app/useSession';
import { useActiveMemberships, useOwnMemberships } from '../groups/useMemberships';

export function useChatSync(): void {
  const session = useSession();
  const memberships = useActiveMemberships();
  const { data: ownMemberships } = useOwnMemberships();

  useEffect(() => {
    const unsubscribes = memberships.map(({ groupId, decidedAt, requestedAt }) =>
      syncChat(session, groupId, decidedAt ?? requestedAt),
    );
    return () => unsubscribes.forEach((unsubscribe) => unsubscribe());
  }, [memberships, session]);

  useEffect(() => {
    // Before the first sync, every group would look as if the user had left it.
    if (!ownMemberships) return;
    const groupIds = ownMemberships.filter(({ status }) => status === 'active').map(({ groupId }) => groupId);
    eraseOrphanedWrites(session, groupIds).catch(session.reportError);
  }, [ownMemberships, session]);
}
