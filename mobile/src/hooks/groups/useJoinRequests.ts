import type { Membership } from '@ambo/core/groups/membership';
import { getJoinRequests } from '@/services/groups/groupCache';
import { useLocalQuery } from '../app/useLocalQuery';
import { useSession } from '../app/useSession';

/** The pending requests of a group, oldest first. Empty unless `isLeader`. */
export function useJoinRequests(groupId: string, isLeader: boolean): Membership[] {
  const { cache } = useSession();
  const joinRequests = getJoinRequests(groupId);
  const { data: requests = [] } = useLocalQuery({
    queryKey: ['joinRequests', groupId],
    queryFn: async () =>
      (await cache.list(joinRequests)).sort((first, second) => first.requestedAt - second.requestedAt),
    sources: [joinRequests.path],
  });
  return isLeader ? requests : [];
}
