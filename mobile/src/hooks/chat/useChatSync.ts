import { useEffect } from 'react';
import { syncChat } from '@/services/chat/syncChat';
import { useSession } from '../app/useSession';
import { useActiveMemberships } from '../groups/useMemberships';

export function useChatSync(): void {
  const session = useSession();
  const memberships = useActiveMemberships();

  useEffect(() => {
    const unsubscribes = memberships.map(({ groupId, decidedAt, requestedAt }) =>
      syncChat(session, groupId, decidedAt ?? requestedAt),
    );
    return () => unsubscribes.forEach((unsubscribe) => unsubscribe());
  }, [memberships, session]);
}
