import { useEffect, useRef } from 'react';
import { eraseCachedGroup } from '@/services/groups/groupCache';
import { syncGroup, syncJoinRequests, syncOwnMemberships } from '@/services/groups/syncGroups';
import { useSession } from '../app/useSession';
import { useActiveMemberships } from './useMemberships';

export function useGroupsSync(): void {
  const session = useSession();
  const memberships = useActiveMemberships();
  const syncedGroupIds = useRef<string[]>([]);

  useEffect(() => syncOwnMemberships(session), [session]);

  useEffect(() => {
    const unsubscribes = memberships.flatMap(({ groupId, role }) => [
      syncGroup(session, groupId),
      ...(role === 'leader' ? [syncJoinRequests(session, groupId)] : []),
    ]);
    return () => unsubscribes.forEach((unsubscribe) => unsubscribe());
  }, [memberships, session]);

  // A group's listeners can write to the cache until they stop, so it is erased again after that.
  useEffect(() => {
    const groupIds = memberships.map(({ groupId }) => groupId);
    for (const groupId of syncedGroupIds.current) {
      if (!groupIds.includes(groupId)) eraseCachedGroup(session, groupId).catch(session.reportError);
    }
    syncedGroupIds.current = groupIds;
  }, [memberships, session]);
}
