import type { Group } from '@ambo/core/groups/group';
import type { UseQueryResult } from '@tanstack/react-query';
import { createContext, use } from 'react';
import { getGroupDetails } from '@/services/groups/groupCache';
import { useLocalQuery } from '../app/useLocalQuery';
import { useSession } from '../app/useSession';

/** The cached document of a group that the user is active in. The data is `null` until it arrives. */
export function useGroup(groupId: string): UseQueryResult<Group | null> {
  const { cache } = useSession();
  const details = getGroupDetails(groupId);
  return useLocalQuery({
    queryKey: ['group', groupId],
    queryFn: () => cache.get(details, groupId),
    sources: [details.path],
  });
}

interface CurrentGroup {
  group: Group;
  isLeader: boolean;
}

export const CurrentGroupContext = createContext<CurrentGroup | null>(null);

/** For screens under `group/[groupId]`, which mount only while the user is an active member. */
export function useCurrentGroup(): CurrentGroup {
  const currentGroup = use(CurrentGroupContext);
  if (!currentGroup) throw new Error('useCurrentGroup requires CurrentGroupContext');
  return currentGroup;
}
