import type { Membership } from '@ambo/core/groups/membership';
import type { UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { ownMemberships, readOwnMemberships } from '@/services/groups/groupCache';
import { useLocalQuery } from '../app/useLocalQuery';
import { useSession } from '../app/useSession';

/** The user's active, pending and rejected memberships. The data is `null` until the first sync. */
export function useOwnMemberships(): UseQueryResult<Membership[] | null> {
  const session = useSession();
  return useLocalQuery({
    queryKey: ['ownMemberships', session.uid],
    queryFn: () => readOwnMemberships(session),
    sources: [ownMemberships.path],
  });
}

/** Empty while loading. The array keeps its identity until a membership changes. */
export function useActiveMemberships(): Membership[] {
  const { data: memberships } = useOwnMemberships();
  return useMemo(() => memberships?.filter(({ status }) => status === 'active') ?? [], [memberships]);
}
