import { getSearchKey } from '@ambo/core/groups/memberSearch';
import type { Membership } from '@ambo/core/groups/membership';
import { keepPreviousData, useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';
import { fetchMembers, type MemberCursor } from '@/services/groups/fetchMembers';
import { useSession } from '../app/useSession';
import { useGroup } from './useGroup';

const FIRST_PAGE_CURSOR: MemberCursor = null;

/** The active members with a word that starts with `searchText`, a page at a time. */
export function useMembers(groupId: string, searchText = ''): UseInfiniteQueryResult<Membership[]> {
  const session = useSession();
  const memberCount = useGroup(groupId).data?.memberCount;
  const searchKey = getSearchKey(searchText);
  return useInfiniteQuery({
    // `memberCount` is in the key so that the list reloads when someone joins or leaves.
    queryKey: ['groupMembers', groupId, searchKey, memberCount],
    queryFn: ({ pageParam }: { pageParam: MemberCursor }) =>
      fetchMembers(session, groupId, searchKey, pageParam),
    initialPageParam: FIRST_PAGE_CURSOR,
    getNextPageParam: ({ nextCursor }) => nextCursor,
    select: ({ pages }) => pages.flatMap(({ members }) => members),
    placeholderData: keepPreviousData,
    enabled: memberCount !== undefined,
    gcTime: 0,
  });
}
